import { saveCustomer } from '../../../commands/customers.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import RecordFormPage from '../../../forms/RecordFormPage.js';

export default function CustomerFormPage({ navigation, route }) {
    const { t } = useLanguage();
    const id = route.params?.customerId;
    return (
        <RecordFormPage
            table="customer"
            id={id}
            title={id ? t('customers.edit') : t('customers.add')}
            inputs={[
                { name: 'name', label: t('common.name'), autoCapitalize: 'words' },
                { name: 'phone', label: t('common.phone') },
                { name: 'alt_phone', label: t('customers.altPhone') },
                { name: 'notes', label: t('customers.notes'), hint: t('customers.notesHint'), multiline: true },
            ]}
            save={saveCustomer}
            remove={null}
            onSaved={id ? null : (customerId) => navigation.replace('Customer', { customerId })}
        />
    );
}
