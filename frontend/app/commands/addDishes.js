import { categoriesInOrder } from '@catering/domain/rules/menu.js';
import { command } from './command.js';

const nameFields = (name) => (/[\u0900-\u097f]/.test(name) ? { name_mr: name } : { name_en: name });

function categoryNamed({ change, newId }, name) {
    const categories = categoriesInOrder(change.records);
    const isSame = (other) => other?.toLowerCase() === name.toLowerCase();
    const known = categories.find((category) => isSame(category.name_en) || isSame(category.name_mr));
    if (known) return known.id;
    const id = newId();
    change.put('category', id, { ...nameFields(name), sort: (categories.at(-1)?.sort ?? 0) + 1 });
    return id;
}

/** A dish with one name, in either script, under `category_id` or else the category called `category_name`. → id */
export const addDish = command((context, { name, price_per_plate, veg, category_id, category_name }) => {
    const id = context.newId();
    const category = category_id ?? categoryNamed(context, category_name);
    context.change.put('menu_item', id, { ...nameFields(name), price_per_plate, veg, category_id: category });
    return id;
});

/** `[{ category, name_en?, name_mr?, price_per_plate?, veg }]`, each under the category of that name. */
export const addDishes = command((context, dishes) => {
    const categoryIds = new Map();
    for (const { category, name_en, name_mr, price_per_plate, veg } of dishes) {
        if (!categoryIds.has(category)) categoryIds.set(category, categoryNamed(context, category));
        context.change.put('menu_item', context.newId(), {
            name_en,
            name_mr,
            price_per_plate,
            veg,
            category_id: categoryIds.get(category),
        });
    }
});
