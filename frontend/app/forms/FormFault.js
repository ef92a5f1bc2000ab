import { useFormState } from 'react-hook-form';
import Notice from '../components/Notice.js';
import { useLanguage } from '../i18n/useLanguage.js';

/** Why a save failed, when no one field is the cause. */
export default function FormFault({ form }) {
    const { errorText } = useLanguage();
    const { errors } = useFormState({ control: form.control });
    return errors.root ? <Notice tone="danger" text={errorText(errors.root)} /> : null;
}
