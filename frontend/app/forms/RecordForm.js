import { useFeedback } from '../components/feedback.js';
import Panel from '../components/Panel.js';
import { useLanguage } from '../i18n/useLanguage.js';
import FormField from './FormField.js';
import FormPage from './FormPage.js';
import RemoveButtons from './RemoveButtons.js';
import useGoBack from '../pages/useGoBack.js';
import useRecordForm from './useRecordForm.js';

/** A page of one record's fields. Further props are useRecordForm's. */
export default function RecordForm({
    table,
    record,
    title,
    inputs, // FormField props, in order
    renderMore = null, // form => further panels
    remove = undefined, // a command in place of deleteRecord; null where the record cannot be deleted
    onSaved = null, // id => where to go, instead of back
    onDeleted = null, // where to go, instead of back
    ...formOptions
}) {
    const { t } = useLanguage();
    const { toast } = useFeedback();
    const goBack = useGoBack();
    const form = useRecordForm({
        table,
        record,
        inputs,
        draftKey: `${table}/${record?.id ?? JSON.stringify(formOptions.initial ?? {})}`,
        ...formOptions,
        onSaved(id) {
            toast(t('common.saved'));
            (onSaved ?? goBack)(id);
        },
    });

    return (
        <FormPage form={form} title={title}>
            <Panel>
                {inputs.map((input) => (
                    <FormField key={input.name} form={form} {...input} />
                ))}
            </Panel>
            {renderMore?.(form)}
            {record && remove !== null && (
                <RemoveButtons table={table} record={record} remove={remove} onDeleted={onDeleted ?? goBack} />
            )}
        </FormPage>
    );
}
