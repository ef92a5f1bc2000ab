import { bookingTextsIn, searchWithReferences } from '@catering/domain/rules/findBookings.js';
import { useCallback } from 'react';
import Panel from '../../../components/Panel.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import HeaderPill from '../../../pages/HeaderPill.js';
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
    const find = useCallback(
        (query) => searchWithReferences(dues.entries, query, textsOf, (entry) => entry.booking),
        [dues.entries, textsOf],
    );

    return (
        <ListPage
            spaced
            title={t('dues.title')}
            actions={
                <HeaderPill
                    icon="plus"
                    title={t('oldBalance.title')}
                    label={t('oldBalance.add')}
                    onPress={() => navigation.navigate('OldBalance')}
                />
            }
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
            search={{ textsOf, find, placeholder: t('bookings.searchHint') }}
            empty={nothingDue(t, navigation)}
            renderRow={(entry) => <DueCard entry={entry} />}
        />
    );
}
