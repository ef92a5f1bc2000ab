import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLanguage } from '../i18n/useLanguage.js';
import { BACKDROP } from '../theme/palette.js';
import { Box, PressBox } from './elements';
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
            <Box role="dialog" aria-modal aria-label={title} className="absolute inset-0">
                <PressBox
                    aria-hidden
                    tabIndex={-1}
                    onPress={onClose}
                    className="absolute inset-0"
                    style={{ backgroundColor: BACKDROP }}
                />
                <SheetSlider onClose={onClose}>
                    <Box className="flex-1 bg-canvas" style={{ paddingBottom: keyboardHeight || insets.bottom }}>
                        <Box className="flex-row items-center bg-tint pb-1 pl-5 pr-2">
                            <Words role="heading" variant="heading" tone="brand" className="flex-1">
                                {title}
                            </Words>
                            <RoundButton variant="bare" icon="x" label={t('common.close')} onPress={onClose} />
                        </Box>
                        <Box className="flex-1">{children}</Box>
                        {footer && <Box className="gap-2 border-t border-highlight bg-surface px-5 py-3">{footer}</Box>}
                    </Box>
                </SheetSlider>
            </Box>
        </Overlay>
    );
}
