import { deleteRecord, saveRecord } from '../commands/records.js';
import { planDelete } from '@catering/domain/records/deletePlan.js';
import { useFeedback } from '../components/feedback.js';
import { useLanguage } from '../i18n/useLanguage.js';
import { useRecords } from '../store/hooks.js';
import useAction from '../pages/useAction.js';

/** Deleting and archiving. A blocked deletion says what links to the record, and offers archiving where that exists. */
export default function useRemoval({ table, remove = deleteRecord, onDone }) {
    const { t, format } = useLanguage();
    const { ask } = useFeedback();
    const act = useAction();
    const records = useRecords();

    async function toggleArchived({ id, archived }) {
        const doneText = archived ? t('common.restored') : t('common.archived');
        if (await act(saveRecord({ table, id, fields: { archived: !archived } }), doneText)) onDone?.();
    }

    async function explainBlock(record, blockers) {
        const links = format.list(blockers.map(({ table: linked, count }) => t(`tableCount.${linked}`, { count })));
        const offer =
            record.archived === false
                ? { text: t('common.linkedToArchive', { links }), confirmTitle: t('common.archive') }
                : { text: t('common.linkedTo', { links }) };
        if (await ask({ title: t('common.cannotDelete'), ...offer })) await toggleArchived(record);
    }

    async function askToDelete(record) {
        const { links } = planDelete(records, table, record.id);
        if (links.length) return explainBlock(record, links);
        const question = {
            title: t('common.deleteTitle'),
            text: t('common.deleteText'),
            confirmTitle: t('common.delete'),
        };
        const agreed = await ask({ ...question, variant: 'danger' });
        if (agreed && (await act(remove({ table, id: record.id }), t('common.deleted')))) onDone?.();
    }

    return { askToDelete, toggleArchived };
}
