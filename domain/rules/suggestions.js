import { subtractQuantity, sumQuantity } from '../values/quantity.js';
import { alikeFinder, nameFinder } from '../values/sameName.js';
import { convert, converts } from '../values/units.js';
import { godownOf } from './stock.js';

const namesIn = ({ name_en, name_mr }) => ({ ...(name_en && { name_en }), ...(name_mr && { name_mr }) });

/** The payload of an `ingredients` job. */
export const recipeRequest = namesIn;

/**
 * A suggested recipe's lines in the owner's own ingredients and units, as `saveRecipe` takes them. Pieces cannot be
 * turned into a weight, so such a line's quantity is null, for the owner to fill in.
 */
export function inOwnIngredients(records, suggested, newId) {
    const ownOf = nameFinder(records.all('ingredient'));
    const lines = new Map();
    for (const line of suggested) {
        const { unit, qty_per_100 } = line;
        const own = ownOf(line);
        const ingredient_id = own?.id ?? newId();
        if (!own) {
            lines.set(ingredient_id, { ingredient_id, qty_per_100, fresh: { ...namesIn(line), unit } });
            continue;
        }
        const earlier = lines.get(ingredient_id)?.qty_per_100 ?? 0;
        const total = converts(unit, own.unit) ? sumQuantity([earlier, convert(qty_per_100, unit, own.unit)]) : null;
        lines.set(ingredient_id, { ingredient_id, qty_per_100: total });
    }
    return [...lines.values()];
}

/** The payload of a `kirana` job for a `kiranaOf`. Spare stock goes too, so that the estimates can draw on it. */
export function kiranaRequest(records, { toBuy, covered, missing }) {
    const needs = new Map([...toBuy, ...covered].map((line) => [line.ingredient.id, line]));
    return {
        missing: missing.map(({ dish, plates }) => ({ id: dish.id, ...namesIn(dish), plates })),
        lines: godownOf(records).map(({ ingredient, qty }) => {
            const { needed = 0, shortfall = 0 } = needs.get(ingredient.id) ?? {};
            const spare = Math.max(0, subtractQuantity(qty, needed));
            return { id: ingredient.id, ...namesIn(ingredient), unit: ingredient.unit, qty: shortfall, spare };
        }),
    };
}

/**
 * A read menu as one list of `{ id, category, ...item, isKnown, alike, isTicked }`. Dishes already on the menu start
 * unticked. `alike` is a dish of the menu whose name only sounds the same, for the owner to judge.
 */
export function menuCandidates(records, categories) {
    const knownAs = nameFinder(records.all('menu_item'));
    const alikeOf = alikeFinder(records.all('menu_item'));
    const items = categories.flatMap(({ name, items: inside }) => inside.map((item) => ({ ...item, category: name })));
    return items.map((item, at) => {
        const isKnown = !!knownAs(item);
        return { id: String(at), ...item, isKnown, alike: (!isKnown && alikeOf(item)) || null, isTicked: !isKnown };
    });
}
