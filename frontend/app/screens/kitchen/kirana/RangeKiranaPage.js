import { confirmedBetween } from '@catering/domain/rules/kirana.js';
import { addDays } from '@catering/domain/values/day.js';
import { useMemo } from 'react';
import Notice from '../../../components/Notice.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import DayRange from '../../../parts/DayRange.js';
import { dayIn } from '../../../pages/linkParameters.js';
import KiranaList from './KiranaList.js';

const REST_OF_A_WEEK = 6;

export default function RangeKiranaPage({ route, navigation }) {
    const { t } = useLanguage();
    const records = useRecords();
    const today = useToday();
    const from = dayIn(route.params?.from) ?? today;
    const to = dayIn(route.params?.to) ?? addDays(from, REST_OF_A_WEEK);
    const bookings = useMemo(() => confirmedBetween(records, from, to), [records, from, to]);
    const plates = bookings.reduce((sum, { headcount }) => sum + headcount, 0);
    const events = `${t('kirana.events', { count: bookings.length })} · ${t('bookings.plates', { count: plates })}`;

    return (
        <KiranaList bookings={bookings} days={t('kirana.range', { from, to })}>
            <DayRange optional={false} from={from} to={to} onChange={navigation.setParams} />
            <Notice icon="calendar" text={bookings.length > 0 ? events : t('kirana.noEvents')} />
        </KiranaList>
    );
}
