import { quantity, required } from '@catering/domain/records/fields.js';
import { recordPurchases } from '../../../commands/purchases.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import FormField from '../../../forms/FormField.js';
import FormPrompt from '../../../forms/FormPrompt.js';
import usePromptForm from '../../../forms/usePromptForm.js';

const BOUGHT = required(quantity());

/** Shops sell round amounts, so each shortfall can be changed to what was really bought. */
export default function BoughtPrompt({ lines, onBought, onClose }) {
    const { t, format } = useLanguage();
    const byIngredient = (valueOf) => Object.fromEntries(lines.map((line) => [line.ingredient.id, valueOf(line)]));
    const form = usePromptForm({
        fields: byIngredient(() => BOUGHT),
        record: byIngredient((line) => (line.buy ?? line.shortfall) || null),
        commandOf: (bought) =>
            recordPurchases(
                lines.map(({ ingredient: { id }, fresh }) => ({ ingredient_id: id, qty: bought[id], fresh })),
            ),
        onClose() {
            onBought();
            onClose();
        },
    });

    return (
        <FormPrompt form={form} title={t('kirana.boughtTitle')} saveTitle={t('kirana.addToGodown')} onClose={onClose}>
            {lines.map(({ ingredient }) => (
                <FormField
                    key={ingredient.id}
                    form={form}
                    name={ingredient.id}
                    label={format.name(ingredient)}
                    suffix={format.unit(ingredient.unit)}
                />
            ))}
        </FormPrompt>
    );
}
