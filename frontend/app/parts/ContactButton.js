import { readPhone } from '@catering/domain/values/phone.js';
import { useFeedback } from '../components/feedback.js';
import PillButton from '../components/PillButton.js';
import { useLanguage } from '../i18n/useLanguage.js';
import { canPickContact, pickContact } from '../services/contacts';

/** Takes a name and a number from the phone's contacts. Where the platform has no picker it is not there. */
export default function ContactButton({
    onPick, // given `{ name, phone }`; a number that cannot be read comes as it was saved, for the field to refuse
}) {
    const { t, format, errorText } = useLanguage();
    const { ask, choose } = useFeedback();

    const explain = (error) => void ask({ title: t('common.notDone'), text: errorText(error) });

    async function pick() {
        const contact = await pickContact().catch(explain);
        if (!contact) return;
        const { name, numbers } = contact;
        const phones = [...new Set(numbers.map(readPhone).filter(Boolean))];
        const options = phones.map((value) => ({ value, title: format.phone(value), variant: 'outlined' }));
        const phone =
            phones.length > 1
                ? await choose({ title: t('customers.whichNumber'), text: name, options })
                : (phones[0] ?? numbers[0] ?? '');
        if (phone !== null) onPick({ name, phone });
    }

    if (!canPickContact) return null;
    return <PillButton compact variant="link" icon="people" title={t('customers.fromContacts')} onPress={pick} />;
}
