import { Box } from '../../../components/elements';
import FactRow from '../../../components/FactRow.js';
import Words from '../../../components/Words.js';
import { billWords } from '../../../i18n/billWords.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

/** How a total comes about, and which price is in force. */
export default function PriceLines({
    bill, // as billOf gives it
}) {
    const kit = useLanguage();
    const { t, format } = kit;

    return (
        <Box className="gap-1">
            {billWords(kit, bill).map(({ kind, ...words }, at) => (
                <PriceLine key={at} {...words} basis={kind === 'food' ? t(`price.basis.${bill.basis}`) : null} />
            ))}
            <Box className="mt-1 border-t border-highlight pt-1">
                <FactRow weight="total" tone="brand" label={t('price.total')} value={format.money(bill.total)} />
            </Box>
        </Box>
    );
}

function PriceLine({ label, detail, value, basis }) {
    return (
        <Box>
            <FactRow label={label} value={value} />
            {[detail, basis].filter(Boolean).map((text) => (
                <Words key={text} variant="small" tone="muted">
                    {text}
                </Words>
            ))}
        </Box>
    );
}
