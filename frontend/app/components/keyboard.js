import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';

const ROOM_FOR_ERROR = 48;

/** A page's body and footer: the footer rides on the keyboard, and the field being typed in stays above both. */
export function KeyboardRoom({
    scrollProps, // null for a body that is a list of its own
    footer,
    bottomInset,
    children,
}) {
    const [footerHeight, setFooterHeight] = useState(0);
    return (
        <>
            {scrollProps ? (
                <KeyboardAwareScrollView
                    keyboardShouldPersistTaps="handled"
                    bottomOffset={footerHeight + ROOM_FOR_ERROR}
                    {...scrollProps}
                >
                    {children}
                </KeyboardAwareScrollView>
            ) : (
                children
            )}
            {footer && (
                <KeyboardStickyView offset={{ opened: bottomInset }}>
                    <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</View>
                </KeyboardStickyView>
            )}
        </>
    );
}

/** How much of the screen the keyboard covers. */
export const useKeyboardHeight = () => useKeyboardState((keyboard) => keyboard.height);

export const useIsKeyboardOpen = () => useKeyboardState((keyboard) => keyboard.isVisible);
