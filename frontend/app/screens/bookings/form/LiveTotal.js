import { View } from 'react-native';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

const AMOUNTS = ['rate_per_plate', 'manual_total', 'extra_charges', 'discount'];

/** The total with its sum in one line, or what is still needed for one. */
export default function LiveTotal({
    reading: { price, errors }, // from readDraft
}) {
    const { t, format } = useLanguage();
    const { basis, headcount, perPlate, subtotal, extraCharges, discount, total } = price;

    function whatIsNeeded() {
        if (AMOUNTS.some((name) => errors[name])) return t('bookingForm.needs.amounts');
        if (perPlate !== null) return t('bookingForm.needs.headcount', { rate: perPlate });
        return headcount ? t('bookingForm.needs.price') : t('bookingForm.needs.both');
    }

    const sum = () =>
        [
            basis === 'manual' ? format.money(subtotal) : `${format.number(headcount)} × ${format.money(perPlate)}`,
            extraCharges > 0 && `+\u00a0${format.money(extraCharges)}`,
            discount > 0 && `−\u00a0${format.money(discount)}`,
        ]
            .filter(Boolean)
            .join(' ');
    const hasTotal = total !== null && !errors.discount;

    return (
        <View testID="live-total" aria-live="polite" className="shrink grow basis-40">
            <Words variant="small" tone="muted">
                {hasTotal ? sum() : whatIsNeeded()}
            </Words>
            {hasTotal && (
                <Words variant="title" tone="brand">
                    {t('bookingForm.total', { amount: total })}
                </Words>
            )}
        </View>
    );
}
