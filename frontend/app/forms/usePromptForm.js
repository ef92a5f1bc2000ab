import { useDispatch } from 'react-redux';
import { useFeedback } from '../components/feedback.js';
import { useLanguage } from '../i18n/useLanguage.js';
import useTypedForm from './useTypedForm.js';

/** A dialog's form that runs one command, made by `commandOf(values)`, and then closes. */
export default function usePromptForm({ commandOf, onClose, ...options }) {
    const dispatch = useDispatch();
    const { t } = useLanguage();
    const { toast } = useFeedback();
    return useTypedForm({
        ...options,
        async onSave(values) {
            await dispatch(commandOf(values));
            toast(t('common.saved'));
            onClose();
        },
    });
}
