import { balanceOf, functionsOf } from '@catering/domain/rules/occasion.js';
import { paymentsOn } from '@catering/domain/rules/payments.js';
import { useState } from 'react';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import CustomerPaymentRow from '../bill/CustomerPaymentRow.js';
import RefundPrompt from '../payments/RefundPrompt.js';

export default function PaymentsPanel({ booking }) {
    const { t } = useLanguage();
    const records = useRecords();
    const [isRefunding, setRefunding] = useState(false);
    const payments = paymentsOn(records, functionsOf(records, booking));
    const { paid, refundDue } = balanceOf(records, booking);
    if (payments.length === 0) return null;

    return (
        <Panel flush title={t('papers.payments')} icon="credit-card">
            {payments.map((payment) => (
                <CustomerPaymentRow key={payment.id} payment={payment} />
            ))}
            {paid > 0 && refundDue === 0 && (
                <PillButton
                    compact
                    variant="link"
                    title={t('payments.recordRefund')}
                    onPress={() => setRefunding(true)}
                />
            )}
            {isRefunding && <RefundPrompt booking={booking} onClose={() => setRefunding(false)} />}
        </Panel>
    );
}
