import { pick } from '@catering/domain/values/collections.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFeedback } from '../components/feedback.js';
import Panel from '../components/Panel.js';
import { useLanguage } from '../i18n/useLanguage.js';
import FormField from './FormField.js';
import FormPage from './FormPage.js';
import { NAMESAKE_SCREENS } from './namesakeScreens.js';
import RemoveButtons from './RemoveButtons.js';
import useGoBack from '../pages/useGoBack.js';
import useRecordForm from './useRecordForm.js';

/** A page of one record's fields. Further props are those of OneRecord and useRecordForm. */
export default function RecordForm({
    anotherKeeps = null, // offers "Save and add another" on a new record; the next one starts with these fields' values
    ...props
}) {
    const [{ round, kept }, setNext] = useState({ round: 0, kept: null });
    const startAnother = (values) => setNext({ round: round + 1, kept: pick(values, anotherKeeps) });
    return (
        <OneRecord key={round} {...props} kept={kept} onAnother={anotherKeeps && !props.record ? startAnother : null} />
    );
}

function OneRecord({
    table,
    record,
    title,
    inputs, // FormField props, in order
    folded = null, // { title, inputs }: those that few owners need, in a panel that is shut while they are blank
    renderFirst = null, // form => what stands above the fields
    renderMore = null, // form => further panels
    remove = undefined, // a command in place of deleteRecord; null where the record cannot be deleted
    onSaved = null, // id => where to go, instead of back
    onDeleted = null, // where to go, instead of back
    kept,
    onAnother,
    ...formOptions
}) {
    const { t } = useLanguage();
    const { toast } = useFeedback();
    const goBack = useGoBack();
    const navigation = useNavigation();
    const form = useRecordForm({
        table,
        record,
        inputs: [...inputs, ...(folded?.inputs ?? [])],
        draftKey: `${table}/${record?.id ?? JSON.stringify(formOptions.initial ?? {})}`,
        ...formOptions,
        initial: { ...formOptions.initial, ...kept },
        onSaved(id, { another, values, existing }) {
            if (!existing) toast(t('common.saved'));
            if (another) onAnother(values);
            else if (existing) navigation.replace(...NAMESAKE_SCREENS[table](id));
            else (onSaved ?? goBack)(id);
        },
    });

    const fieldsOf = (some) => some.map((input) => <FormField key={input.name} form={form} {...input} />);

    return (
        <FormPage form={form} title={title} offersAnother={!!onAnother}>
            <Panel>
                {renderFirst?.(form)}
                {fieldsOf(inputs)}
            </Panel>
            {folded && (
                <Panel folds title={folded.title} startsShut={folded.inputs.every(({ name }) => !form.getValues(name))}>
                    {fieldsOf(folded.inputs)}
                </Panel>
            )}
            {renderMore?.(form)}
            {record && remove !== null && (
                <RemoveButtons table={table} record={record} remove={remove} onDeleted={onDeleted ?? goBack} />
            )}
        </FormPage>
    );
}
