import { useDispatch } from 'react-redux';
import { useFeedback } from '../components/feedback.js';
import { useLanguage } from '../i18n/useLanguage.js';

/** For commands run from a button: `act(command, doneText?)` tells the owner of a refusal, and resolves to whether it worked. */
export default function useAction() {
    const dispatch = useDispatch();
    const { t, errorText } = useLanguage();
    const { toast, ask } = useFeedback();

    return async (command, doneText) => {
        try {
            await dispatch(command);
        } catch (error) {
            if (!error.declined) await ask({ title: t('common.notDone'), text: errorText(error) });
            return false;
        }
        if (doneText) toast(doneText);
        return true;
    };
}
