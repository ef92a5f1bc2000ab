import { useDispatch } from 'react-redux';
import { useFeedback } from '../../components/feedback.js';
import { useLanguage } from '../../i18n/useLanguage.js';

/** `run(command, input)` asks before taking more than the balance. It rejects as the command does if the owner says no. */
export default function useAskingIfOver() {
    const dispatch = useDispatch();
    const { t, errorText } = useLanguage();
    const { ask } = useFeedback();

    return async (commandOf, input) => {
        try {
            return await dispatch(commandOf(input));
        } catch (error) {
            if (error.code !== 'more_than_balance') throw error;
            if (
                !(await ask({
                    title: t('payments.overTitle'),
                    text: errorText(error),
                    confirmTitle: t('payments.takeAnyway'),
                }))
            )
                throw error;
            return dispatch(commandOf({ ...input, overpay: true }));
        }
    };
}
