import { useRecords } from '../store/hooks.js';
import MissingPage from '../pages/MissingPage.js';
import RecordForm from './RecordForm.js';

/** The page that adds, edits, archives and deletes one record. Further props are RecordForm's. */
export default function RecordFormPage({
    table,
    id = undefined, // absent for a new record
    ...formProps
}) {
    const records = useRecords();
    const record = id && records.get(table, id);
    if (id && !record) return <MissingPage />;
    return <RecordForm key={id} table={table} record={record} {...formProps} />;
}
