import { balanceOf } from '@catering/domain/rules/occasion.js';
import { requirementOf, usesStockByDefault } from '@catering/domain/rules/requirements.js';
import { assignmentsOf } from '@catering/domain/rules/staffing.js';
import { useState } from 'react';
import { completeBooking } from '../../../commands/bookingStatus.js';
import FactRow from '../../../components/FactRow.js';
import TickField from '../../../components/fields/TickField.js';
import Prompt from '../../../components/Prompt.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import useAskingIfNegative from '../../kitchen/godown/useAskingIfNegative.js';
import NeededList from '../../kitchen/kirana/NeededList.js';
import useAction from '../../../pages/useAction.js';
import BalanceLines from '../bill/BalanceLines.js';

export default function CompletePrompt({ booking, onClose }) {
    const { t, format } = useLanguage();
    const act = useAction();
    const asking = useAskingIfNegative();
    const records = useRecords();
    const [usesStock, setUsesStock] = useState(usesStockByDefault(booking, useToday()));
    const paidCrew = assignmentsOf(records, booking.id).filter(({ pay }) => pay > 0);
    const { lines } = requirementOf(records, [booking]);

    async function complete() {
        if (await act(asking(completeBooking)({ id: booking.id, usesStock }), t('common.saved'))) onClose();
    }

    return (
        <Prompt
            title={t('detail.completeTitle')}
            text={t('detail.completeText', { count: booking.headcount })}
            actions={[{ title: t('detail.move.complete'), onPress: complete }]}
            onClose={onClose}
        >
            <BalanceLines balance={balanceOf(records, booking)} />
            {paidCrew.length > 0 && (
                <Words variant="label" tone="brand">
                    {t('staff.willPost')}
                </Words>
            )}
            {paidCrew.map(({ id, staff_id, pay }) => (
                <FactRow key={id} label={records.stored('staff', staff_id).name} value={format.money(pay)} />
            ))}
            {lines.length > 0 && <TickField label={t('kirana.useStock')} value={usesStock} onChange={setUsesStock} />}
            {usesStock && <NeededList lines={lines} />}
        </Prompt>
    );
}
