import { categoriesInOrder } from '@catering/domain/rules/menu.js';
import { inItsScript, namesIn } from '@catering/domain/rules/menuImport/names.js';
import { nameFinder, nameKey, namesOf } from '@catering/domain/values/sameName.js';
import { command } from './command.js';

/** `name => id`: the category of that name, in either script or both, which is made when it is missing. */
function categoryMaker({ records, change, newId }) {
    const categories = categoriesInOrder(records);
    const knownAs = nameFinder(categories);
    const made = new Map();
    let sort = categories.at(-1)?.sort ?? 0;
    return (name) => {
        const names = namesIn(name);
        const keys = namesOf(names).map(nameKey);
        const found = (knownAs({ name }) ?? knownAs(names))?.id ?? keys.map((key) => made.get(key)).find(Boolean);
        if (found) return found;
        const id = newId();
        change.put('category', id, { ...names, sort: ++sort });
        for (const key of keys) made.set(key, id);
        return id;
    };
}

/** A dish with a `name` in either script and perhaps an `other_name`, under `category_id` or else the category called `category_name`. → id */
export const addDish = command((context, { name, other_name, price_per_plate, veg, category_id, category_name }) => {
    const id = context.newId();
    const category = category_id ?? categoryMaker(context)(category_name);
    const names = { name_en: other_name, name_mr: other_name, ...inItsScript(name) };
    context.change.put('menu_item', id, { ...names, price_per_plate, veg, category_id: category });
    return id;
});

/** `[{ category, name_en?, name_mr?, price_per_plate?, veg }]`, each under the category of that name. */
export const addDishes = command((context, dishes) => {
    const categoryNamed = categoryMaker(context);
    for (const { category, name_en, name_mr, price_per_plate, veg } of dishes) {
        context.change.put('menu_item', context.newId(), {
            name_en,
            name_mr,
            price_per_plate,
            veg,
            category_id: categoryNamed(category),
        });
    }
});
