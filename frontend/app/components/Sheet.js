import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLanguage } from '../i18n/useLanguage.js';
import { BACKDROP } from '../theme/palette.js';
import Overlay from './Overlay.js';
import RoundButton from './RoundButton.js';
import Words from './Words.js';

const HEIGHT = ['92%'];
const QUICKLY = { duration: 160 };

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
    const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);

    useEffect(() => {
        Keyboard.dismiss();
        return Keyboard.dismiss;
    }, []);

    useEffect(() => {
        if (Platform.OS !== 'android') return undefined;
        return BackHandler.addEventListener('hardwareBackPress', () => {
            onClose();
            return true;
        }).remove;
    }, [onClose]);

    return (
        <Overlay>
            <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
                <Pressable
                    aria-hidden
                    tabIndex={-1}
                    onPress={onClose}
                    style={[StyleSheet.absoluteFill, { backgroundColor: BACKDROP }]}
                />
                <BottomSheet
                    snapPoints={HEIGHT}
                    topInset={insets.top}
                    animationConfigs={QUICKLY}
                    enableDynamicSizing={false}
                    enableContentPanningGesture={false}
                    enableOverDrag={false}
                    enablePanDownToClose
                    onClose={onClose}
                    accessible={false}
                    accessibilityRole={null}
                    accessibilityLabel={null}
                    backgroundComponent={null}
                    handleComponent={SheetHandle}
                >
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
                </BottomSheet>
            </View>
        </Overlay>
    );
}

function SheetHandle() {
    return (
        <View className="items-center rounded-t-2xl bg-tint py-2">
            <View className="h-1 w-10 rounded-full bg-outline" />
        </View>
    );
}
