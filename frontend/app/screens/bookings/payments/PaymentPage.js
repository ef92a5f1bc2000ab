import { customerOf } from '@catering/domain/rules/customers.js';
import { useState } from 'react';
import ButtonRow from '../../../components/ButtonRow.js';
import FactRow from '../../../components/FactRow.js';
import ListRow from '../../../components/ListRow.js';
import Notice from '../../../components/Notice.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import MissingPage from '../../../pages/MissingPage.js';
import Page from '../../../pages/Page.js';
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

    return (
        <Page title={isRefund ? t('payments.refund') : t('payments.payment')}>
            {!!payment.voided_at && (
                <Notice tone="danger" title={t('customers.payment.voided')} text={payment.void_reason} />
            )}
            <Panel>
                <FactRow
                    weight="total"
                    tone={payment.voided_at ? 'muted' : 'brand'}
                    label={isRefund ? t('papers.amountRefunded') : t('papers.amountReceived')}
                    value={format.money(Math.abs(payment.amount))}
                />
                <FactRow label={t('common.date')} value={format.day(payment.date)} />
                <FactRow label={t('payments.mode')} value={t(`mode.${payment.mode}`)} />
                {!!payment.note && <Notice icon="note" text={payment.note} />}
            </Panel>
            <Panel flush>
                <ListRow
                    title={customerOf(records, booking)?.name}
                    detail={`${format.eventName(booking)} · ${format.day(booking.event_date)}`}
                    onPress={() => navigation.popTo('Booking', { bookingId: booking.id })}
                />
            </Panel>
            {!payment.voided_at && (
                <>
                    <PillButton
                        icon="share-android"
                        title={t('detail.send.receipt')}
                        onPress={() =>
                            navigation.navigate('Paper', {
                                bookingId: booking.id,
                                kind: 'receipt',
                                paymentId: payment.id,
                            })
                        }
                    />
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
            {open === 'correct' && <CorrectPrompt payment={payment} onClose={close} />}
            {open === 'void' && <VoidPrompt payment={payment} onClose={close} />}
        </Page>
    );
}
