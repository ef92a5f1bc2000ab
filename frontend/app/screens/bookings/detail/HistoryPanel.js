import { storyOf } from '@catering/domain/rules/bookingLog.js';
import { useState } from 'react';
import ListRow from '../../../components/ListRow.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import historySentence from './historySentence.js';

const PAGE = 20;

export default function HistoryPanel({ booking }) {
    const kit = useLanguage();
    const { t, format } = kit;
    const records = useRecords();
    const [limit, setLimit] = useState(PAGE);
    const rows = storyOf(records, booking);
    if (rows.length === 0) return null;

    return (
        <Panel flush folds startsShut title={t('detail.history')} icon="history">
            {rows.slice(0, limit).map((row) => (
                <ListRow
                    key={row.id}
                    title={historySentence(kit, records, row)}
                    detail={[format.moment(row.created_at), row.note].filter(Boolean).join(' · ')}
                />
            ))}
            {rows.length > limit && (
                <PillButton
                    compact
                    variant="link"
                    title={t('detail.showOlder')}
                    onPress={() => setLimit(limit + PAGE)}
                />
            )}
        </Panel>
    );
}
