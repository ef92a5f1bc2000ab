import { functionsOf } from '@catering/domain/rules/occasion.js';
import { adjustmentsOn, paymentsOn } from '@catering/domain/rules/payments.js';
import { newestEntryFirst } from '@catering/domain/rules/sorting.js';
import Panel from '../../../components/Panel.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import CustomerPaymentRow from '../bill/CustomerPaymentRow.js';
import AdjustmentRow from '../payments/AdjustmentRow.js';

export default function PaymentsPanel({ booking }) {
    const { t } = useLanguage();
    const records = useRecords();
    const functions = functionsOf(records, booking);
    const entries = [...paymentsOn(records, functions), ...adjustmentsOn(records, functions)].sort(newestEntryFirst);
    if (entries.length === 0) return null;

    return (
        <Panel flush title={t('payments.title')} icon="credit-card">
            {entries.map((entry) =>
                entry.kind ? (
                    <AdjustmentRow key={entry.id} adjustment={entry} />
                ) : (
                    <CustomerPaymentRow key={entry.id} payment={entry} />
                ),
            )}
        </Panel>
    );
}
