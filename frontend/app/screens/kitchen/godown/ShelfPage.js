import { customerOf } from '@catering/domain/rules/customers.js';
import { isCount, shelfOf, stockHistory } from '@catering/domain/rules/stock.js';
import { useMemo, useState } from 'react';
import { deleteMove } from '../../../commands/stock.js';
import FactRow from '../../../components/FactRow.js';
import ListRow from '../../../components/ListRow.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import RoundButton from '../../../components/RoundButton.js';
import Tag from '../../../components/Tag.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import ListPage from '../../../pages/ListPage.js';
import MissingPage from '../../../pages/MissingPage.js';
import useRemoval from '../../../forms/useRemoval.js';
import MovePrompt from './MovePrompt.js';
import ReorderPrompt from './ReorderPrompt.js';
import useAskingIfNegative from './useAskingIfNegative.js';

export default function ShelfPage({ route }) {
    const { t, format } = useLanguage();
    const { ingredientId } = route.params;
    const records = useRecords();
    const [open, setOpen] = useState(null);
    const { askToDelete } = useRemoval({ table: 'stock_move', remove: useAskingIfNegative()(deleteMove) });
    const moves = useMemo(() => stockHistory(records, ingredientId), [records, ingredientId]);
    const ingredient = records.get('ingredient', ingredientId);
    if (!ingredient) return <MissingPage />;
    const { qty, reorderLevel, isLow } = shelfOf(records, ingredient);
    const inUnit = (amount) => format.quantity(amount, ingredient.unit);
    const close = () => setOpen(null);

    function moveRow(move) {
        const booking = records.get('booking', move.booking_id);
        const adds = move.qty > 0 && !isCount(move);
        return (
            <ListRow
                title={isCount(move) ? t('godown.count') : t(`godown.move.${move.type}`)}
                detail={[format.day(move.date), booking && customerOf(records, booking).name]
                    .filter(Boolean)
                    .join(' · ')}
                value={isCount(move) ? `= ${inUnit(move.counted)}` : `${adds ? '+' : ''}${inUnit(move.qty)}`}
                valueTone={adds ? 'success' : 'ink'}
                action={
                    <RoundButton
                        variant="bare"
                        icon="trash"
                        label={t('common.delete')}
                        onPress={() => askToDelete(move)}
                    />
                }
            />
        );
    }

    const header = (
        <Panel>
            <FactRow weight="total" tone={isLow ? 'danger' : 'brand'} label={t('godown.inStock')} value={inUnit(qty)} />
            {isLow && <Tag tone="danger" icon="alert" title={t('godown.low')} />}
            <FactRow label={t('godown.reorderLevel')} value={inUnit(reorderLevel)} />
            <PillButton
                compact
                variant="outlined"
                icon="pencil"
                title={t('godown.setReorder')}
                onPress={() => setOpen('level')}
            />
        </Panel>
    );

    return (
        <>
            <ListPage
                title={format.name(ingredient)}
                header={header}
                rows={moves}
                empty={{ icon: 'log', title: t('godown.noMoves') }}
                add={{ title: t('godown.addMove'), onPress: () => setOpen('move') }}
                renderRow={moveRow}
            />
            {open === 'move' && <MovePrompt ingredient={ingredient} onClose={close} />}
            {open === 'level' && <ReorderPrompt ingredient={ingredient} level={reorderLevel} onClose={close} />}
        </>
    );
}
