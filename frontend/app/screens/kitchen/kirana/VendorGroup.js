import ListRow from '../../../components/ListRow.js';
import Panel from '../../../components/Panel.js';
import RoundButton from '../../../components/RoundButton.js';
import Tag from '../../../components/Tag.js';
import { kiranaPaper } from '../../../documents/kirana.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { shareText } from '../../../services/sharing';
import { useRecords } from '../../../store/hooks.js';
import useHandOver from '../../../pages/useHandOver.js';

/** One shop's part of the kirana list, which can be sent to that shop alone. */
export default function VendorGroup({ title, lines, days, tickedIds, onToggle }) {
    const kit = useLanguage();
    const { t } = kit;
    const records = useRecords();
    const handOver = useHandOver();
    const share = () => handOver(() => shareText(kiranaPaper({ records, kit, list: { days, toBuy: lines } }).text));

    return (
        <Panel
            flush
            title={title}
            action={
                <RoundButton
                    variant="bare"
                    icon="share-android"
                    label={t('kirana.shareWith', { name: title })}
                    onPress={share}
                />
            }
        >
            {lines.map((line) => (
                <KiranaLine
                    key={line.ingredient.id}
                    line={line}
                    isTicked={tickedIds.includes(line.ingredient.id)}
                    onToggle={onToggle}
                />
            ))}
        </Panel>
    );
}

function KiranaLine({ line: { ingredient, needed, inStock, left, shortfall }, isTicked, onToggle }) {
    const { t, format } = useLanguage();
    const inUnit = (amount) => format.quantity(amount, ingredient.unit);
    const figures = { needed: inUnit(needed), inStock: inUnit(inStock), left: inUnit(left) };
    return (
        <ListRow
            title={format.name(ingredient)}
            detail={left === inStock ? t('kirana.lineDetail', figures) : t('kirana.lineAfterEarlier', figures)}
            value={inUnit(shortfall)}
            checked={isTicked}
            onPress={() => onToggle(ingredient.id)}
        >
            {inStock < 0 && <Tag tone="danger" icon="alert" title={t('kirana.belowZero')} />}
        </ListRow>
    );
}
