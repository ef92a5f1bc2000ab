import { useLanguage } from '../../../i18n/useLanguage.js';
import useAskingFirst from '../../../pages/useAskingFirst.js';

/** As `useAskingFirst`, for the two questions of a payment: is it entered twice, and is it more than the balance? */
export default function useAskingAboutPayment() {
    const { t, errorText } = useLanguage();
    const titled = (title) => (refusal) => ({
        title,
        text: errorText(refusal),
        confirmTitle: t('payments.takeAnyway'),
    });
    const ifRepeated = useAskingFirst({
        code: 'same_payment',
        flag: 'repeats',
        questionOf: titled(t('payments.sameTitle')),
    });
    const ifOver = useAskingFirst({
        code: 'more_than_balance',
        flag: 'overpay',
        questionOf: titled(t('payments.overTitle')),
    });
    // The command asks in this order, so the first answer is still in its input at the second question.
    return (command) => ifRepeated(ifOver(command));
}
