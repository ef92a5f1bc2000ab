import { findRecipe } from './findRecipe.js';
import { INGREDIENTS } from './ingredients.js';

// Amounts that a cook would write: whole pieces and grams, and kilograms to 10 g, or to 100 g from 2 kg.
function tidy(qty, unit) {
    const steps = unit === 'kg' || unit === 'L' ? (qty < 2 ? 100 : 10) : 1;
    return Math.max(1, Math.round(qty * steps)) / steps;
}

/** A recipe per 100 plates for `{ name_en, name_mr, veg? }`, heaviest line first, or nothing for an unknown dish. */
export function proposeRecipe(item) {
    const recipe = findRecipe(item);
    if (!recipe) return undefined;
    const totals = new Map();
    for (const { key, qty } of recipe.parts) {
        const ingredient = INGREDIENTS.get(key);
        totals.set(ingredient, (totals.get(ingredient) ?? 0) + qty);
    }
    const lines = [...totals]
        .sort(([a, qtyA], [b, qtyB]) => qtyB * b.grams - qtyA * a.grams)
        .map(([{ name_en, name_mr, other_names, unit, grams }, qty]) => ({
            name_en,
            name_mr,
            other_names,
            unit,
            grams,
            qty_per_100: tidy(qty, unit),
        }));
    const basis = (field) => recipe.dishes.map((dish) => dish[field]).join(' + ');
    return { based_on: basis('name_en'), based_on_mr: basis('name_mr'), estimate: recipe.estimate, lines };
}
