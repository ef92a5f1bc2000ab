import { LANGUAGES } from '@catering/domain/records/choices.js';
import { saveCustomer } from '../../../commands/customers.js';
import RecordFormPage from '../../../forms/RecordFormPage.js';
import { languageKit } from '../../../i18n/languageKit.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import ContactButton from '../../../parts/ContactButton.js';
import { fillFromContact, nameAndPhone } from './inputs.js';
import MergePanel from './MergePanel.js';

export default function CustomerFormPage({ navigation, route }) {
    const { t } = useLanguage();
    const id = route.params?.customerId;
    const languages = [
        { value: '', title: t('customers.appLanguage') },
        ...LANGUAGES.map((language) => ({
            value: language,
            title: languageKit({ language }).t('common.languageName'),
        })),
    ];
    return (
        <RecordFormPage
            table="customer"
            id={id}
            title={id ? t('customers.edit') : t('customers.add')}
            inputs={[
                ...nameAndPhone(t),
                { name: 'alt_phone', label: t('customers.altPhone') },
                { name: 'notes', label: t('customers.notes'), hint: t('customers.notesHint'), multiline: true },
            ]}
            folded={{
                title: t('customers.forPapers'),
                inputs: [
                    { name: 'address', label: t('customers.address'), multiline: true },
                    { name: 'gstin', label: t('papers.gstin'), autoCapitalize: 'characters', autoCorrect: false },
                    { name: 'language', label: t('customers.language'), options: languages },
                ],
            }}
            renderFirst={(form) => !id && <ContactButton onPick={fillFromContact(form)} />}
            renderMore={() => id && <MergePanel customerId={id} />}
            save={saveCustomer}
            remove={null}
            onSaved={id ? null : (customerId) => navigation.replace('Customer', { customerId })}
        />
    );
}
