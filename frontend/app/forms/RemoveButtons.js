import ButtonRow from '../components/ButtonRow.js';
import PillButton from '../components/PillButton.js';
import { useLanguage } from '../i18n/useLanguage.js';
import useRemoval from './useRemoval.js';

export default function RemoveButtons({
    table,
    record,
    remove = undefined, // a command in place of deleteRecord
    onDeleted, // also called once the record is archived or restored
}) {
    const { t } = useLanguage();
    const { askToDelete, toggleArchived } = useRemoval({ table, remove, onDone: onDeleted });

    return (
        <ButtonRow>
            {'archived' in record && (
                <PillButton
                    variant="outlined"
                    icon="archive"
                    title={record.archived ? t('common.restore') : t('common.archive')}
                    onPress={() => toggleArchived(record)}
                    className="grow"
                />
            )}
            <PillButton
                variant="danger"
                icon="trash"
                title={t('common.delete')}
                onPress={() => askToDelete(record)}
                className="grow"
            />
        </ButtonRow>
    );
}
