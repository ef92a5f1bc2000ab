import Refusal from '@catering/domain/records/Refusal.js';
import { command } from './command.js';
import { writeSuggested } from './recipes.js';

/** `[{ ingredient_id, qty, fresh? }]`, bought today. A quantity of 0 leaves its line out; `fresh` is as for `saveRecipe`. */
export const recordPurchases = command((context, lines) => {
    const bought = lines.filter(({ qty }) => qty > 0);
    if (bought.length === 0) throw new Refusal('quantity_needed', { field: lines[0].ingredient_id });
    for (const line of bought) {
        const [ingredient_id, qty] = line.fresh
            ? writeSuggested(context, line.fresh, line.qty)
            : [line.ingredient_id, line.qty];
        context.change.put('stock_move', context.newId(), {
            ingredient_id,
            qty,
            type: 'purchase',
            date: context.today,
        });
    }
});
