import { customerOf } from '@catering/domain/rules/customers.js';
import { dutiesOf } from '@catering/domain/rules/staffing.js';
import { statusOf } from '@catering/domain/rules/status.js';
import { useMemo } from 'react';
import FactRow from '../../../components/FactRow.js';
import ListRow from '../../../components/ListRow.js';
import Panel from '../../../components/Panel.js';
import RoundButton from '../../../components/RoundButton.js';
import StatusTag from '../../../components/StatusTag.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import PhoneLine from '../../../parts/PhoneLine.js';
import ListPage from '../../../pages/ListPage.js';
import MissingPage from '../../../pages/MissingPage.js';

const keyOf = ({ assignment }) => assignment.id;

export default function StaffPage({ route, navigation }) {
    const { t, format } = useLanguage();
    const { staffId } = route.params;
    const records = useRecords();
    const member = records.get('staff', staffId);
    const duties = useMemo(() => dutiesOf(records, staffId), [records, staffId]);
    if (!member) return <MissingPage />;

    const toBookings = {
        title: t('staff.toBookings'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Bookings' }),
    };

    return (
        <ListPage
            title={member.name}
            actions={
                <RoundButton
                    icon="pencil"
                    label={t('staff.edit')}
                    onPress={() => navigation.navigate('EditStaff', { staffId })}
                />
            }
            header={
                <Panel>
                    {member.phone && <PhoneLine phone={member.phone} />}
                    {!!member.role && <FactRow label={t('staff.role')} value={format.offered(member.role)} />}
                    <FactRow label={t('staff.dailyRate')} value={format.money(member.daily_rate)} />
                </Panel>
            }
            rows={duties}
            keyOf={keyOf}
            empty={{ icon: 'calendar', title: t('staff.noEvents'), hint: t('staff.noEventsHint'), action: toBookings }}
            renderRow={({ assignment, booking }) => (
                <ListRow
                    title={format.day(booking.event_date)}
                    detail={[customerOf(records, booking).name, format.offered(assignment.duty)]
                        .filter(Boolean)
                        .join(' · ')}
                    value={format.money(assignment.pay)}
                    onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
                >
                    <StatusTag status={statusOf(records, booking)} />
                </ListRow>
            )}
        />
    );
}
