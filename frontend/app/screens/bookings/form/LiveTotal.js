import { AMOUNT_FIELDS } from '@catering/domain/rules/readDraft.js';
import { Box } from '../../../components/elements';
import { useIsKeyboardOpen } from '../../../components/keyboard';
import Words from '../../../components/Words.js';
import { billInBrief } from '../../../i18n/billWords.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

const SHORT_SUM = 30;

/** The total with its sum in one line, or what is still needed for one. */
export default function LiveTotal({
    reading: { price, errors }, // from readDraft
}) {
    const kit = useLanguage();
    const { t } = kit;
    const isTyping = useIsKeyboardOpen();
    const { headcount, perPlate, total } = price;

    function whatIsNeeded() {
        if (AMOUNT_FIELDS.some((name) => errors[name])) return t('bookingForm.needs.amounts');
        if (perPlate !== null) return t('bookingForm.needs.headcount', { rate: perPlate });
        return headcount ? t('bookingForm.needs.price') : t('bookingForm.needs.both');
    }

    const hasTotal = total !== null && !errors.discount;
    const caption = hasTotal ? billInBrief(kit, price) : whatIsNeeded();
    // A sum of several lines would leave the field no room above the keyboard.
    const showsCaption = !hasTotal || !isTyping || caption.length <= SHORT_SUM;

    return (
        <Box testID="live-total" aria-live="polite" className="shrink grow basis-40">
            {showsCaption && (
                <Words variant="small" tone="muted">
                    {caption}
                </Words>
            )}
            {hasTotal && (
                <Words variant="title" tone="brand">
                    {t('bookingForm.total', { amount: total })}
                </Words>
            )}
        </Box>
    );
}
