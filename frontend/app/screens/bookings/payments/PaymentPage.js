import { customerOf } from '@catering/domain/rules/customers.js';
import { adjustmentsWith, partsOf, sumsOfAdjustments, wholeAmountOf } from '@catering/domain/rules/payments.js';
import { byEventTime } from '@catering/domain/rules/sorting.js';
import { useState } from 'react';
import { voidPayment } from '../../../commands/paymentCorrections.js';
import ButtonRow from '../../../components/ButtonRow.js';
import FactRow from '../../../components/FactRow.js';
import ListRow from '../../../components/ListRow.js';
import Notice from '../../../components/Notice.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import MissingPage from '../../../pages/MissingPage.js';
import Page from '../../../pages/Page.js';
import { useRecords } from '../../../store/hooks.js';
import CorrectPrompt from './CorrectPrompt.js';
import VoidPrompt from './VoidPrompt.js';

export default function PaymentPage({ route, navigation }) {
    const { t, format } = useLanguage();
    const records = useRecords();
    const [open, setOpen] = useState(null);
    const payment = records.get('customer_payment', route.params.customerPaymentId);
    const booking = payment && records.get('booking', payment.booking_id);
    if (!booking) return <MissingPage />;
    const close = () => setOpen(null);
    const isRefund = payment.amount < 0;
    const { tds, letGo } = sumsOfAdjustments(adjustmentsWith(records, payment));
    const parts = partsOf(records, payment)
        .map((part) => ({ part, paidOn: records.stored('booking', part.booking_id) }))
        .sort((a, b) => byEventTime(a.paidOn, b.paidOn));
    const sendReceipt = () =>
        navigation.navigate('Paper', { bookingId: booking.id, kind: 'receipt', paymentId: payment.id });

    return (
        <Page title={isRefund ? t('payments.refund') : t('payments.payment')}>
            {!!payment.voided_at && (
                <Notice tone="danger" title={t('customers.payment.voided')} text={payment.void_reason} />
            )}
            <Panel title={customerOf(records, booking)?.name} icon="person">
                <FactRow
                    weight="total"
                    tone={payment.voided_at ? 'muted' : 'brand'}
                    label={isRefund ? t('payments.amountRefunded') : t('payments.amountReceived')}
                    value={format.money(Math.abs(wholeAmountOf(records, payment)))}
                />
                {tds > 0 && <FactRow label={t('balance.tds')} value={format.money(tds)} />}
                {letGo > 0 && <FactRow label={t('balance.letGo')} value={format.money(letGo)} />}
                <FactRow label={t('common.date')} value={format.day(payment.date)} />
                <FactRow label={t('payments.mode')} value={t(`mode.${payment.mode}`)} />
                {!!payment.note && <Notice icon="note" title={t('payments.note')} text={payment.note} />}
            </Panel>
            {!payment.voided_at && (
                <>
                    <PillButton icon="share-android" title={t('detail.send.receipt')} onPress={sendReceipt} />
                    <ButtonRow>
                        <PillButton
                            compact
                            className="grow"
                            variant="outlined"
                            title={t('payments.correct')}
                            onPress={() => setOpen('correct')}
                        />
                        <PillButton
                            compact
                            className="grow"
                            variant="danger"
                            title={t('payments.void')}
                            onPress={() => setOpen('void')}
                        />
                    </ButtonRow>
                </>
            )}
            <Panel flush>
                {parts.map(({ part, paidOn }) => (
                    <ListRow
                        key={part.id}
                        title={format.eventName(paidOn)}
                        detail={format.day(paidOn.event_date)}
                        value={parts.length > 1 ? format.money(part.amount) : null}
                        onPress={() => navigation.popTo('Booking', { bookingId: paidOn.id })}
                    />
                ))}
            </Panel>
            {open === 'correct' && <CorrectPrompt payment={payment} onClose={close} />}
            {open === 'void' && (
                <VoidPrompt
                    about={parts.length > 1 || tds > 0 || letGo > 0 ? t('payments.voidsAll') : null}
                    commandOf={(reason) => voidPayment({ id: payment.id, reason })}
                    onClose={close}
                />
            )}
        </Page>
    );
}
