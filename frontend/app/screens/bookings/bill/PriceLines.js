import { memo } from 'react';
import { View } from 'react-native';
import FactRow from '../../../components/FactRow.js';
import Words from '../../../components/Words.js';
import { rowWords } from '../../../i18n/billWords.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

/** How a total comes about, and which price is in force. */
export default function PriceLines({
    bill, // as billOf gives it
}) {
    const { t, format } = useLanguage();

    return (
        <View className="gap-1">
            {bill.rows.map((row) => (
                <PriceLine key={row.line?.id ?? row.kind} {...row} />
            ))}
            <View className="mt-1 border-t border-highlight pt-1">
                <FactRow weight="total" tone="brand" label={t('price.total')} value={format.money(bill.total)} />
            </View>
        </View>
    );
}

// The form works its bill out afresh at every key, and only a row that differs is worded again.
const PriceLine = memo(function PriceLine(row) {
    const kit = useLanguage();
    const { label, detail, value } = rowWords(kit, row);
    const basis = row.kind === 'food' && kit.t(`price.basis.${row.basis}`);
    return (
        <View>
            <FactRow label={label} value={value} />
            {[detail, basis].filter(Boolean).map((text) => (
                <Words key={text} variant="small" tone="muted">
                    {text}
                </Words>
            ))}
        </View>
    );
});
