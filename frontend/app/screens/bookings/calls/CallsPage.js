import { closedCalls, openCalls } from '@catering/domain/rules/calls.js';
import { bookingTextsIn } from '@catering/domain/rules/findBookings.js';
import { enquiriesToFollowUp } from '@catering/domain/rules/schedule.js';
import ListHeading from '../../../components/ListHeading.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import ListPage from '../../../pages/ListPage.js';
import withHeadings from '../../../pages/withHeadings.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import EnquiryCard from './EnquiryCard.js';
import NoteCard from './NoteCard.js';

const isEnquiry = (row) => 'event_date' in row;

export default function CallsPage({ navigation }) {
    const { t, format } = useLanguage();
    const records = useRecords();
    const today = useToday();
    const { due, later } = openCalls(records, today);
    const groups = { due, enquiries: enquiriesToFollowUp(records, today), later, closed: closedCalls(records) };
    const among = Object.values(groups).flat();
    const textsOf = (row) => (isEnquiry(row) ? bookingTextsIn(records)(row) : [row.name, row.phone, row.note]);

    function renderRow(row) {
        if (row.count) return <ListHeading title={t(`calls.group.${row.id}`)} detail={format.number(row.count)} />;
        return isEnquiry(row) ? <EnquiryCard booking={row} /> : <NoteCard note={row} />;
    }

    return (
        <ListPage
            spaced
            title={t('calls.title')}
            rows={withHeadings(groups)}
            search={{ among, textsOf, placeholder: t('customers.searchHint') }}
            empty={{ icon: 'comment', title: t('calls.none'), hint: t('calls.noneHint') }}
            add={{ title: t('calls.add'), onPress: () => navigation.navigate('NewCallNote') }}
            renderRow={renderRow}
        />
    );
}
