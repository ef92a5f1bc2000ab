import { Keyboard, useWindowDimensions } from 'react-native';
import { useEffect } from 'react';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLanguage } from '../i18n/useLanguage.js';
import { BACKDROP } from '../theme/palette.js';
import ButtonRow from './ButtonRow.js';
import { Box, ScrollBox } from './elements';
import { useKeyboardHeight } from './keyboard';
import Overlay from './Overlay.js';
import PillButton from './PillButton.js';
import Words from './Words.js';

const PAPER_THEME = { colors: { backdrop: BACKDROP } };
const MARGIN = 16;

/** A dialog, open for as long as it is rendered. Its children cannot use the navigation hooks. */
export default function Prompt({
    title,
    text = null,
    actions = [], // PillButton props; the way out is added before them
    onClose,
    closeTitle = null, // "Back" unless given
    children = null,
}) {
    const { t } = useLanguage();
    const keyboardHeight = useKeyboardHeight();
    const { top, bottom } = useSafeAreaInsets();
    // In points: on iOS Paper gives this to an inner view, where a percentage would be of the dialog's own height.
    const maxHeight = useWindowDimensions().height - top - bottom - keyboardHeight - 2 * MARGIN;
    useEffect(() => Keyboard.dismiss, []);

    return (
        <Overlay>
            <Modal
                visible
                theme={PAPER_THEME}
                onDismiss={onClose}
                overlayAccessibilityLabel={t('common.closeDialog')}
                style={{ paddingBottom: keyboardHeight }}
                contentContainerStyle={{ marginHorizontal: MARGIN, maxHeight, boxShadow: 'none' }}
            >
                <Box
                    role="dialog"
                    aria-modal
                    aria-label={title}
                    className="w-full max-w-md shrink self-center overflow-hidden rounded-xl border border-highlight bg-surface"
                >
                    <Words role="heading" variant="heading" tone="brand" className="!shrink-0 bg-tint px-4 py-3">
                        {title}
                    </Words>
                    <ScrollBox keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 py-3">
                        {text && <Words>{text}</Words>}
                        {children}
                    </ScrollBox>
                    <Box className="px-4 pb-4 pt-1">
                        <ButtonRow>
                            <PillButton
                                variant="outlined"
                                title={closeTitle ?? t('common.back')}
                                onPress={onClose}
                                className="grow"
                            />
                            {actions.map((action) => (
                                <PillButton key={action.title} className="grow" {...action} />
                            ))}
                        </ButtonRow>
                    </Box>
                </Box>
            </Modal>
        </Overlay>
    );
}
