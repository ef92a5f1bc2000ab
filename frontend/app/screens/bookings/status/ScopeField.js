import ChoiceField from '../../../components/fields/ChoiceField.js';
import FormField from '../../../forms/FormField.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

/** The form's `all`: this function, or every one that can make the step. Nothing, where it is the only one. */
export default function ScopeField({ form, booking, functions }) {
    const { t, format } = useLanguage();
    if (functions.length < 2) return null;
    const options = [
        { value: true, title: t('detail.scope.all', { number: functions.length }) },
        { value: false, title: t('detail.scope.one', { name: format.eventName(booking) }) },
    ];
    return (
        <FormField
            form={form}
            name="all"
            as={ChoiceField}
            label={t('detail.scope.label')}
            hint={format.list(functions.map(format.eventName))}
            options={options}
        />
    );
}
