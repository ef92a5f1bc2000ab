import { atTodaysPrices } from '@catering/domain/rules/bookingMenu.js';
import { useMemo } from 'react';
import { updateToTodaysPrices } from '../../../commands/bookingDishes.js';
import { useFeedback } from '../../../components/feedback.js';
import Notice from '../../../components/Notice.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import PriceLines from '../bill/PriceLines.js';
import useAction from '../../../pages/useAction.js';

export default function AgreedPricePanel({ booking }) {
    const { t, format } = useLanguage();
    const { ask } = useFeedback();
    const act = useAction();
    const records = useRecords();
    const { differs, before, after, added, dropped, choicesDiffer } = useMemo(
        () => atTodaysPrices(records, booking),
        [records, booking],
    );
    const isOpen = booking.status === 'enquiry' || booking.status === 'confirmed';
    const dishLines = (ids, key, side) =>
        ids.map((id) => t(key, { [side]: format.name(records.stored('menu_item', id)) }));

    async function update() {
        const text = [
            before.total === after.total
                ? t('detail.totalStays', { total: before.total })
                : t('detail.totalChanges', { from: before.total, to: after.total }),
            ...dishLines(added, 'history.dish_added', 'to'),
            ...dishLines(dropped, 'history.dish_dropped', 'from'),
            choicesDiffer && t('bookingForm.choicesChange'),
        ]
            .filter(Boolean)
            .join('\n');
        if (await ask({ title: t('detail.updatePrices'), text, confirmTitle: t('detail.update') }))
            await act(updateToTodaysPrices({ id: booking.id }), t('common.saved'));
    }

    return (
        <Panel title={t('detail.price')} icon="tag">
            <PriceLines bill={before} />
            {differs && isOpen && (
                <Notice text={t('detail.pricesDiffer')}>
                    <PillButton compact variant="outlined" title={t('detail.updatePrices')} onPress={update} />
                </Notice>
            )}
        </Panel>
    );
}
