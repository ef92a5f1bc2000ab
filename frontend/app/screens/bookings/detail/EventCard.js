import { billOf, platesOf } from '@catering/domain/rules/bill.js';
import { customerOf } from '@catering/domain/rules/customers.js';
import { bookingReference } from '@catering/domain/rules/occasion.js';
import { statusOf } from '@catering/domain/rules/status.js';
import { useNavigation } from '@react-navigation/native';
import { Box } from '../../../components/elements';
import ListRow from '../../../components/ListRow.js';
import Panel from '../../../components/Panel.js';
import StatusTag from '../../../components/StatusTag.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import CallButton from '../../../parts/CallButton.js';
import { useRecords } from '../../../store/hooks.js';

/** Who, when, how many and where. */
export default function EventCard({ booking }) {
    const { t, format } = useLanguage();
    const navigation = useNavigation();
    const records = useRecords();
    const customer = customerOf(records, booking);

    return (
        <Panel flush>
            {customer && (
                <ListRow
                    title={customer.name}
                    onPress={() => navigation.navigate('Customer', { customerId: customer.id })}
                    action={<CallButton phone={customer.phone} label={t('customers.call', { name: customer.name })} />}
                >
                    <Box className="flex-row flex-wrap gap-x-3">
                        <Words variant="small" tone="muted">
                            {format.phone(customer.phone)}
                        </Words>
                        <Words variant="small" tone="muted">
                            {bookingReference(booking)}
                        </Words>
                    </Box>
                </ListRow>
            )}
            <Box className="px-4 py-2">
                {booking.old_balance ? (
                    <Words>{t('oldBalance.since', { day: booking.event_date })}</Words>
                ) : (
                    <EventFacts booking={booking} />
                )}
            </Box>
        </Panel>
    );
}

function EventFacts({ booking }) {
    const { t, format } = useLanguage();
    const records = useRecords();
    const plates = platesOf(records, booking);
    const { served, headcount } = billOf(records, booking);
    const size = [format.time(booking.start_time), plates > 0 && t('bookings.plates', { count: plates })];

    return (
        <>
            <Words variant="strong">{format.fullDay(booking.event_date)}</Words>
            <Box className="flex-row flex-wrap items-center justify-between gap-x-2">
                <Words>{size.filter(Boolean).join(' · ')}</Words>
                <StatusTag status={statusOf(records, booking)} />
            </Box>
            {served !== null && (
                <Words variant="small" tone="muted">
                    {t('detail.agreedAndServed', { agreed: headcount, served })}
                </Words>
            )}
            {!!booking.venue && <Words tone="muted">{format.offered(booking.venue)}</Words>}
            {booking.party_brings_kirana && <Words tone="brand">{t('history.party_brings_kirana')}</Words>}
            {booking.status === 'cancelled' && !!booking.cancel_reason && (
                <Words tone="danger">{t('detail.cancelledFor', { reason: booking.cancel_reason })}</Words>
            )}
        </>
    );
}
