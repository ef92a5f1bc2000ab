import { useLanguage } from '../../../i18n/useLanguage.js';
import useAskingFirst from '../../../pages/useAskingFirst.js';

export default function useAskingIfOver() {
    const { t, errorText } = useLanguage();
    return useAskingFirst({
        code: 'more_than_balance',
        flag: 'overpay',
        questionOf: (refusal) => ({
            title: t('payments.overTitle'),
            text: errorText(refusal),
            confirmTitle: t('payments.takeAnyway'),
        }),
    });
}
