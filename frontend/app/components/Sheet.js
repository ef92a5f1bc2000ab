import { useEffect } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLanguage } from '../i18n/useLanguage.js';
import { BACKDROP } from '../theme/palette.js';
import { useKeyboardHeight } from './keyboard';
import Overlay from './Overlay.js';
import RoundButton from './RoundButton.js';
import SheetSlider from './SheetSlider';
import useHardwareBack from './useHardwareBack.js';
import Words from './Words.js';

/**
 * A tall bottom sheet, open for as long as it is rendered. Its children cannot use the navigation hooks, and
 * should keep their own typing state. Only the handle drags it, so plain lists scroll inside it.
 */
export default function Sheet({
    title,
    onClose,
    footer = null, // stays below the content
    children,
}) {
    const { t } = useLanguage();
    const insets = useSafeAreaInsets();
    const keyboardHeight = useKeyboardHeight();

    useEffect(() => {
        Keyboard.dismiss();
        return Keyboard.dismiss;
    }, []);

    useHardwareBack(onClose);

    return (
        <Overlay>
            <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
                <Pressable
                    aria-hidden
                    tabIndex={-1}
                    onPress={onClose}
                    style={[StyleSheet.absoluteFill, { backgroundColor: BACKDROP }]}
                />
                <SheetSlider onClose={onClose}>
                    <View className="flex-1 bg-canvas" style={{ paddingBottom: keyboardHeight || insets.bottom }}>
                        <View className="flex-row items-center bg-tint pb-1 pl-5 pr-2">
                            <Words role="heading" variant="heading" tone="brand" className="flex-1">
                                {title}
                            </Words>
                            <RoundButton variant="bare" icon="x" label={t('common.close')} onPress={onClose} />
                        </View>
                        <View className="flex-1">{children}</View>
                        {footer && (
                            <View className="gap-2 border-t border-highlight bg-surface px-5 py-3">{footer}</View>
                        )}
                    </View>
                </SheetSlider>
            </View>
        </Overlay>
    );
}
