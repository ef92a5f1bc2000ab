import { atListedPrices, repeatDifferences } from '@catering/domain/rules/bookAgain.js';
import Notice from '../../../components/Notice.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';

/** Where "Book again" differs from today's prices, and what it did not carry over. */
export default function RepeatNotice({
    form,
    draft: { package_id, added_ids, dropped_ids, lines, discount, copied },
    price: { basis, perPlate },
}) {
    const { t, format } = useLanguage();
    const records = useRecords();
    // Only these parts of the draft, so that a key elsewhere reworks nothing.
    const repeat = { package_id, added_ids, dropped_ids, lines, discount, copied };
    const found = repeatDifferences(records, repeat, { basis, perPlate });
    if (!found) return null;

    const { plate, retired } = found;
    const prices = [
        plate && (plate.from === null ? t('again.plateToday', { to: plate.to }) : t('again.plate', plate)),
        ...found.lines.map(({ names, from, to }) => t('again.line', { name: format.name(names), from, to })),
    ].filter(Boolean);
    const sentences = [
        ...prices,
        retired.length > 0 && t('again.retired', { names: format.list(retired.map(format.name)) }),
        found.discount > 0 && t('again.discount', { amount: found.discount }),
    ];

    return (
        <Notice tone="info" title={t('again.title')} text={sentences.filter(Boolean).join('\n')}>
            {prices.length > 0 && (
                <PillButton
                    compact
                    variant="outlined"
                    title={t('again.useToday')}
                    onPress={() => form.edit((typed) => atListedPrices(records, typed))}
                    className="self-start"
                />
            )}
        </Notice>
    );
}
