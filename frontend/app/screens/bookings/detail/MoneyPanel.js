import { nextInstalmentOf } from '@catering/domain/rules/instalment.js';
import { moneyStepsOf } from '@catering/domain/rules/moneySteps.js';
import { balanceOf } from '@catering/domain/rules/occasion.js';
import { useNavigation } from '@react-navigation/native';
import ButtonRow from '../../../components/ButtonRow.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import BalanceLines from '../bill/BalanceLines.js';
import InstalmentTag from '../bill/InstalmentTag.js';

export default function MoneyPanel({
    booking,
    onOpen, // opens one of the page's dialogs
}) {
    const { t } = useLanguage();
    const navigation = useNavigation();
    const records = useRecords();
    const balance = balanceOf(records, booking);
    const { payee, isSettled, receipt, papers } = moneyStepsOf(records, booking, useToday());
    const paperButton = (kind, params) => (
        <PillButton
            key={kind}
            compact
            variant="outlined"
            className="grow"
            title={t(`detail.send.${kind}`)}
            onPress={() => navigation.navigate('Paper', { bookingId: booking.id, kind, ...params })}
        />
    );

    return (
        <Panel>
            <BalanceLines balance={balance} />
            <InstalmentTag instalment={nextInstalmentOf(records, booking, balance)} />
            {balance.refundDue > 0 && (
                <PillButton title={t('payments.recordRefund')} onPress={() => onOpen('refund')} />
            )}
            {payee && (
                <PillButton
                    icon="plus"
                    variant={isSettled ? 'outlined' : 'filled'}
                    title={t('payments.record')}
                    onPress={() => navigation.navigate('NewPayment', { bookingId: payee.id })}
                />
            )}
            <ButtonRow>
                {receipt && paperButton('receipt', { paymentId: receipt.id })}
                {papers.map((kind) => paperButton(kind))}
            </ButtonRow>
        </Panel>
    );
}
