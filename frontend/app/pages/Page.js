import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAwareScrollView, KeyboardStickyView } from '../components/keyboard';
import PageHeader from './PageHeader.js';
import useIsTab from './useIsTab.js';

const ROOM_FOR_ERROR = 48;

/** The frame of every screen: safe areas, header, a body that stays clear of the keyboard, and a pinned footer. */
export default function Page({
    title,
    actions = null, // RoundButtons at the header's end
    footer = null, // stays in view, above the keyboard
    scrolls = true, // false for a body that is a list of its own
    scrollProps = null,
    children,
}) {
    const insets = useSafeAreaInsets();
    const bottom = useIsTab() ? 0 : insets.bottom;
    const [footerHeight, setFooterHeight] = useState(0);

    return (
        <View className="flex-1 bg-canvas" style={{ paddingTop: insets.top, paddingBottom: bottom }}>
            <View className="w-full max-w-2xl flex-1 self-center">
                <PageHeader title={title} actions={actions} />
                {scrolls ? (
                    <KeyboardAwareScrollView
                        keyboardShouldPersistTaps="handled"
                        bottomOffset={footerHeight + ROOM_FOR_ERROR}
                        {...scrollProps}
                    >
                        <View className="gap-4 px-5 pb-6 pt-2">{children}</View>
                    </KeyboardAwareScrollView>
                ) : (
                    <View className="flex-1">{children}</View>
                )}
                {footer && (
                    <KeyboardStickyView offset={{ opened: bottom }}>
                        <View
                            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
                            className="gap-2 border-t border-highlight bg-surface px-5 py-2"
                        >
                            {footer}
                        </View>
                    </KeyboardStickyView>
                )}
            </View>
        </View>
    );
}
