import { View } from 'react-native';
import FactRow from '../../../components/FactRow.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

/** How a total comes about, and which price is in force. */
export default function PriceLines({
    price, // as priceOf gives it
    extraNote = null, // what the extra charges are for
}) {
    const { t, format } = useLanguage();
    const { basis, headcount, perPlate, subtotal, extraCharges, discount, total } = price;
    const isManual = basis === 'manual';
    const basisName = t(`price.basis.${basis}`);
    const caption = (text) => (
        <Words variant="small" tone="muted">
            {text}
        </Words>
    );

    return (
        <View className="gap-1">
            <View>
                <FactRow
                    label={isManual ? basisName : t('price.plates', { count: headcount, rate: perPlate })}
                    value={format.money(subtotal)}
                />
                {!isManual && caption(basisName)}
            </View>
            {extraCharges > 0 && (
                <View>
                    <FactRow label={t('price.extra')} value={`+ ${format.money(extraCharges)}`} />
                    {!!extraNote && caption(extraNote)}
                </View>
            )}
            {discount > 0 && <FactRow label={t('price.discount')} value={`− ${format.money(discount)}`} />}
            <View className="mt-1 border-t border-highlight pt-1">
                <FactRow weight="total" tone="brand" label={t('price.total')} value={format.money(total)} />
            </View>
        </View>
    );
}
