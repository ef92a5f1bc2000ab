import { derivedId } from '../records/derivedId.js';
import { cached } from '../values/caches.js';
import { otherName } from '../values/food/otherName.js';
import { neededQuantity, roundUpTo, subtractQuantity, sumQuantity } from '../values/quantity.js';
import { nameFinder, nameKey, namesOf } from '../values/sameName.js';
import { convert, converts, convertStuff } from '../values/units.js';

// What the AI suggests is "stuff": `{ name_en, name_mr, other_names, unit, grams }`, which the owner may not have yet.

// For what the recipe base does not list.
const USUAL_PACKS = { kg: 0.25, g: 50, L: 0.5, ml: 100, pcs: 1 };

export const namesIn = ({ name_en, name_mr }) => ({ ...(name_en && { name_en }), ...(name_mr && { name_mr }) });

/** An ingredient with a name in the other script too, so that "Tel" is known to be तेल. */
export function inBothScripts(ingredient) {
    const [name, second] = namesOf(ingredient);
    return second ? ingredient : { ...ingredient, other_names: [otherName(name, 'ingredient')] };
}

const finderAmong = cached((ingredients) => {
    const [byName, byOtherScript] = [ingredients, ingredients.map(inBothScripts)].map((list) => nameFinder(list));
    return (stuff) => (byName(stuff) ?? byOtherScript(stuff))?.id;
});

/** The owner's own ingredient for stuff, under any of its names. */
export const ownIngredient = (records, stuff) =>
    records.get('ingredient', finderAmong(records.all('ingredient'))(stuff));

/** The id that stuff gets when it is saved: the same from any proposal and on any phone, so that it is made once. */
export function freshIngredientId(records, stuff) {
    for (let turn = 0; ; turn++) {
        const id = derivedId('ingredient', nameKey(namesOf(stuff)[0]), turn);
        if (!records.stored('ingredient', id)) return id;
    }
}

/** The payload of an `ingredients` job. */
export const recipeRequest = (dish) => ({ ...namesIn(dish), veg: dish.veg });

/**
 * A suggested recipe's lines in the owner's own ingredients and units, as `saveRecipe` takes them. Where the units do
 * not convert, the quantity is null for the owner to fill in, and `suggested` is `{ qty, unit }`.
 */
export function inOwnIngredients(records, suggested) {
    const lines = new Map();
    for (const { qty_per_100: qty, ...stuff } of suggested) {
        const own = ownIngredient(records, stuff);
        const ingredient_id = own?.id ?? freshIngredientId(records, stuff);
        const converted = convertStuff(qty, stuff, (own ?? stuff).unit);
        const figures =
            converted === null
                ? { qty_per_100: null, suggested: { qty, unit: stuff.unit } }
                : { qty_per_100: sumQuantity([lines.get(ingredient_id)?.qty_per_100 ?? 0, converted]) };
        lines.set(ingredient_id, { ingredient_id, ...figures, ...(!own && { fresh: stuff }) });
    }
    return [...lines.values()];
}

/** The payload of a `kirana` job for a `kiranaOf`. Spare stock goes too, so that the estimates can draw on it. */
export const kiranaRequest = ({ shelves, missing }) => ({
    missing: missing.map(({ dish, plates }) => ({ id: dish.id, ...recipeRequest(dish), plates: Math.ceil(plates) })),
    lines: shelves.map(({ ingredient, shortfall, spare }) => ({
        id: ingredient.id,
        ...namesIn(ingredient),
        unit: ingredient.unit,
        qty: shortfall,
        spare,
    })),
});

/** What a `kirana` job's estimates were made for. They hold while this text stays the same. */
export const whatIsAsked = ({ counted, missing }) =>
    [...counted.map(({ id }) => id), ...missing.map(({ dish, plates }) => `${dish.id} ${plates}`).sort()].join();

/** An estimate in another unit, rounded as a requirement is, or null where it does not convert. */
export function estimateIn(unit, qty, stuff) {
    const converted = convertStuff(qty, stuff, unit);
    return converted && neededQuantity([{ qtyPer100: converted, plates: 100 }], unit);
}

/** The least that a shop sells of stuff, in a unit. */
export const packIn = (unit, stuff) =>
    stuff && converts(stuff.unit, unit) ? convert(stuff.pack, stuff.unit, unit) : USUAL_PACKS[unit];

/** The exact shortfall and what spare stock leaves of the estimate, in whole packs. */
export const amountToBuy = ({ shortfall, spare, estimated, pack }) =>
    roundUpTo(sumQuantity([shortfall, Math.max(0, subtractQuantity(estimated, spare))]), pack);

/**
 * A `kirana` job's lines against the list as it is now, so that a purchase since is allowed for. `changes` holds the
 * owner's own amounts by ingredient id; 0 drops a line.
 * `[{ ingredient, fresh?, shortfall, estimated, unconverted?, buy }]`; `unconverted` is an estimate's `{ qty, unit }`.
 */
export function suggestedList(records, { shelves }, answered, changes = {}) {
    const lines = new Map(
        shelves.map((shelf) => [shelf.ingredient.id, { ...shelf, estimated: 0, pack: packIn(shelf.ingredient.unit) }]),
    );
    for (const stuff of answered) {
        const own = stuff.id ? records.get('ingredient', stuff.id) : ownIngredient(records, stuff);
        if (stuff.id && !own) continue;
        const ingredient = own ?? { ...namesIn(stuff), unit: stuff.unit, id: freshIngredientId(records, stuff) };
        const line = lines.get(ingredient.id) ?? { ingredient, fresh: stuff, shortfall: 0, spare: 0, estimated: 0 };
        const estimated = estimateIn(ingredient.unit, stuff.estimated, stuff);
        lines.set(ingredient.id, {
            ...line,
            pack: packIn(ingredient.unit, stuff),
            estimated: sumQuantity([line.estimated, estimated ?? 0]),
            unconverted: estimated === null ? { qty: stuff.estimated, unit: stuff.unit } : null,
        });
    }
    return [...lines]
        .map(([id, line]) =>
            id in changes ? { ...line, buy: changes[id], unconverted: null } : { ...line, buy: amountToBuy(line) },
        )
        .filter(({ buy, unconverted }) => buy > 0 || unconverted);
}
