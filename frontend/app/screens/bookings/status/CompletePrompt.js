import { TABLES } from '@catering/domain/records/tables.js';
import { billOf, linesOf } from '@catering/domain/rules/bill.js';
import { hasGuestLines } from '@catering/domain/rules/bookingLines.js';
import { balanceOf } from '@catering/domain/rules/occasion.js';
import { usesStockByDefault } from '@catering/domain/rules/requirements.js';
import { paidAssignments } from '@catering/domain/rules/wages.js';
import { completeBooking } from '../../../commands/bookingStatus.js';
import FactRow from '../../../components/FactRow.js';
import Words from '../../../components/Words.js';
import FormField from '../../../forms/FormField.js';
import FormPrompt from '../../../forms/FormPrompt.js';
import usePromptForm from '../../../forms/usePromptForm.js';
import useReadValues from '../../../forms/useReadValues.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import useAskingIfNegative from '../../kitchen/godown/useAskingIfNegative.js';
import StockUseField from '../../kitchen/kirana/StockUseField.js';
import BalanceLines from '../bill/BalanceLines.js';

const FIELDS = { plates_served: TABLES.booking.fields.plates_served };

export default function CompletePrompt({ booking, onClose }) {
    const { t, format } = useLanguage();
    const asking = useAskingIfNegative();
    const form = usePromptForm({
        fields: FIELDS,
        record: { plates_served: booking.plates_served ?? booking.headcount },
        extras: { usesStock: usesStockByDefault(booking, useToday()) },
        commandOf: (values) => asking(completeBooking)({ ...values, id: booking.id }),
        onClose,
    });
    // The figures are those of the account as completing would leave it.
    const completed = { ...booking, status: 'completed', plates_served: useReadValues(form).plates_served ?? null };
    const records = useRecords().patched(new Map([['booking', new Map([[booking.id, completed]])]]));
    const [before, after] = [booking, completed].map((one) => billOf(records, one));
    const paidCrew = paidAssignments(records, completed);
    const hints = [
        t(before.basis === 'manual' ? 'detail.servedUnderFixedTotal' : 'detail.servedHint', {
            agreed: booking.headcount,
        }),
        hasGuestLines(linesOf(records, booking)) && t('detail.servedWithoutLines'),
    ];

    return (
        <FormPrompt
            form={form}
            title={t('detail.completeTitle')}
            saveTitle={t('detail.move.complete')}
            onClose={onClose}
        >
            {before.plates > 0 && (
                <FormField
                    form={form}
                    name="plates_served"
                    label={t('detail.platesServed')}
                    hint={hints.filter(Boolean).join(' ')}
                />
            )}
            <Words variant="strong" tone="brand">
                {before.total === after.total
                    ? t('detail.servedTotalStays', { total: before.total })
                    : t('detail.servedTotalChanges', { from: before.total, to: after.total })}
            </Words>
            <BalanceLines balance={balanceOf(records, completed)} />
            {paidCrew.length > 0 && (
                <Words variant="label" tone="brand">
                    {t('staff.willPost')}
                </Words>
            )}
            {paidCrew.map(({ id, staff_id, pay }) => (
                <FactRow key={id} label={records.stored('staff', staff_id).name} value={format.money(pay)} />
            ))}
            <FormField form={form} name="usesStock" as={StockUseField} booking={completed} />
        </FormPrompt>
    );
}
