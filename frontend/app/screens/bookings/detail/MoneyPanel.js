import { balanceOf, functionsOf, payableOn } from '@catering/domain/rules/occasion.js';
import { latestReceipt } from '@catering/domain/rules/payments.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import ButtonRow from '../../../components/ButtonRow.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import RefundPrompt from '../payments/RefundPrompt.js';
import BalanceLines from '../bill/BalanceLines.js';

export default function MoneyPanel({ booking }) {
    const { t } = useLanguage();
    const navigation = useNavigation();
    const records = useRecords();
    const today = useToday();
    const [isRefunding, setRefunding] = useState(false);
    const { stage, functions, due, refundDue } = balanceOf(records, booking);
    // Money for an occasion goes on a function that still stands.
    const payee = booking.status === 'cancelled' ? functions[0] : booking;
    const isSettled = !payee || payableOn(records, payee) === 0;
    // The customer who has just paid is waiting for it.
    const hasFreshReceipt = latestReceipt(records, functionsOf(records, booking))?.date === today;
    const paperButton = (kind) => (
        <PillButton
            compact
            variant="outlined"
            className="grow"
            title={t(`detail.send.${kind}`)}
            onPress={() => navigation.navigate('Paper', { bookingId: booking.id, kind })}
        />
    );

    return (
        <Panel>
            <BalanceLines balance={balanceOf(records, booking)} />
            {refundDue > 0 && <PillButton title={t('payments.recordRefund')} onPress={() => setRefunding(true)} />}
            {payee && refundDue === 0 && (
                <PillButton
                    icon="plus"
                    variant={isSettled ? 'outlined' : 'filled'}
                    title={t('payments.record')}
                    onPress={() => navigation.navigate('NewPayment', { bookingId: payee.id })}
                />
            )}
            <ButtonRow>
                {hasFreshReceipt && paperButton('receipt')}
                {stage !== 'cancelled' && booking.status !== 'completed' && paperButton('quotation')}
                {stage !== 'quoted' && paperButton('statement')}
                {booking.status === 'completed' && due > 0 && paperButton('reminder')}
            </ButtonRow>
            {isRefunding && <RefundPrompt booking={booking} onClose={() => setRefunding(false)} />}
        </Panel>
    );
}
