import { whyNot } from '@catering/domain/rules/statusChanges.js';
import { Box } from '../../../components/elements';
import Glyph from '../../../components/Glyph.js';
import Prompt from '../../../components/Prompt.js';
import Tappable from '../../../components/Tappable.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords, useToday } from '../../../store/hooks.js';

/** The rare and the risky actions. */
export default function BookingMenu({
    booking,
    actions, // from useBookingActions
    onClose,
}) {
    const { t, errorText } = useLanguage();
    const code = whyNot(useRecords(), booking, 'complete', useToday());

    return (
        <Prompt title={t('detail.moreActions')} onClose={onClose}>
            <Box>
                {actions.map(({ title, icon, isRisky, onPress }) => (
                    <Tappable
                        key={title}
                        className="min-h-12 flex-row items-center gap-3 border-b border-tint py-1"
                        onPress={() => {
                            onClose();
                            onPress();
                        }}
                    >
                        <Glyph name={icon} tone={isRisky ? 'danger' : 'brand'} />
                        <Words variant="strong" tone={isRisky ? 'danger' : 'ink'} className="min-w-0 flex-1">
                            {title}
                        </Words>
                    </Tappable>
                ))}
            </Box>
            {code === 'not_passed_yet' && (
                <Words variant="small" tone="muted">
                    {errorText({ code })}
                </Words>
            )}
        </Prompt>
    );
}
