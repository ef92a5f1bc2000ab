import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import useAskingFirst from '../../../pages/useAskingFirst.js';

export default function useAskingIfNegative() {
    const { t, format } = useLanguage();
    const records = useRecords();

    function lineOf({ ingredient_id, after }) {
        const ingredient = records.stored('ingredient', ingredient_id);
        return `${format.name(ingredient)}: ${format.quantity(after, ingredient.unit)}`;
    }

    return useAskingFirst({
        code: 'stock_goes_negative',
        flag: 'allowNegative',
        questionOf: ({ values }) => ({
            title: t('godown.negativeTitle'),
            text: [t('godown.negativeText'), '', ...values.short.map(lineOf)].join('\n'),
            confirmTitle: t('godown.goOn'),
        }),
    });
}
