import { bookingTextsIn } from '@catering/domain/rules/findBookings.js';
import { useCallback } from 'react';
import Panel from '../../../components/Panel.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import ListPage from '../../../pages/ListPage.js';
import DueCard from './DueCard.js';
import DuesSum from './DuesSum.js';
import nothingDue from './nothingDue.js';
import useDues from './useDues.js';

const keyOf = (entry) => entry.booking.id;

export default function DuesPage({ navigation }) {
    const { t } = useLanguage();
    const records = useRecords();
    const dues = useDues();
    const textsOf = useCallback((entry) => entry.functions.flatMap(bookingTextsIn(records)), [records]);
    const isOwed = dues.entries.length > 0;

    return (
        <ListPage
            spaced
            title={t('dues.title')}
            rows={dues.entries}
            keyOf={keyOf}
            firstRows={4}
            tabs={
                isOwed && (
                    <Panel flush>
                        <DuesSum dues={dues} />
                    </Panel>
                )
            }
            search={{ textsOf, placeholder: t('bookings.searchHint') }}
            empty={nothingDue(t, navigation)}
            renderRow={(entry) => <DueCard entry={entry} />}
        />
    );
}
