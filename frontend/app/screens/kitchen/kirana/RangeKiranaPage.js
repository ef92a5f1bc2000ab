import { platesOf } from '@catering/domain/rules/bill.js';
import { confirmedBetween, kiranaOf } from '@catering/domain/rules/kirana.js';
import { addDays } from '@catering/domain/values/day.js';
import { useMemo } from 'react';
import Notice from '../../../components/Notice.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { dayIn } from '../../../pages/linkParameters.js';
import DayRange from '../../../parts/DayRange.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import KiranaList from './KiranaList.js';

const REST_OF_A_WEEK = 6;

export default function RangeKiranaPage({ route, navigation }) {
    const { t } = useLanguage();
    const records = useRecords();
    const today = useToday();
    const from = dayIn(route.params?.from) ?? today;
    const to = dayIn(route.params?.to) ?? addDays(from, REST_OF_A_WEEK);
    const bookings = useMemo(() => confirmedBetween(records, from, to), [records, from, to]);
    const kirana = useMemo(() => kiranaOf(records, bookings), [records, bookings]);
    const { counted } = kirana;
    const plates = counted.reduce((sum, booking) => sum + platesOf(records, booking), 0);
    const labourOnly = bookings.filter((booking) => booking.party_brings_kirana).length;
    const facts = [
        bookings.length === 0 && t('kirana.noEvents'),
        counted.length > 0 && t('kirana.events', { count: counted.length }),
        plates > 0 && t('bookings.plates', { count: plates }),
        labourOnly > 0 && t('kirana.labourOnlyLeftOut', { count: labourOnly }),
    ];

    return (
        <KiranaList kirana={kirana} which={{ id: 'range', from, to }} days={{ from, to }}>
            <DayRange optional={false} from={from} to={to} onChange={navigation.setParams} />
            <Notice icon="calendar" text={facts.filter(Boolean).join(' · ')} />
        </KiranaList>
    );
}
