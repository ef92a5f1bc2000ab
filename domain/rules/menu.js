import { derivedId } from '../records/derivedId.js';
import { TABLES } from '../records/tables.js';
import { hasDevanagari } from '../values/plainText.js';
import { menuByCategory } from './bookingMenu.js';
import { ascending } from './sorting.js';

export const packageItemId = (packageId, dishId) => derivedId('package_item', packageId, dishId);

export const packageChoiceId = (packageId, categoryId) => derivedId('package_choice', packageId, categoryId);

export const categoriesInOrder = (records) =>
    [...records.all('category')].sort(
        ascending(
            (category) => category.sort,
            (category) => category.created_at,
            (category) => category.id,
        ),
    );

/** Dishes as `[{ category, dishes }]`, in the menu's order. */
export const dishesByCategory = (records, dishes) =>
    menuByCategory(
        records,
        dishes.map(({ id }) => ({ menu_item_id: id })),
    ).map((group) => ({
        category: group.category,
        dishes: group.dishes.map(({ item }) => item),
    }));

const NAMED_TABLES = ['category', 'package', 'menu_item', 'ingredient'];

/** For a record with only one of its two names: `{ name, lacks }`, the language by the name's script, whichever field holds it. */
export function onlyNameOf(table, record) {
    const [name, other] = TABLES[table].names.map((field) => record[field]?.trim()).filter(Boolean);
    return name && !other && /\p{L}/u.test(name) ? { name, lacks: hasDevanagari(name) ? 'en' : 'mr' } : null;
}

/** `[{ table, id, name, lacks }]` for what the menu offers in one language only, or for just those among `ids`. */
export const missingNamesOf = (records, ids) =>
    NAMED_TABLES.flatMap((table) =>
        records
            .all(table)
            .filter((record) => (ids ? ids.includes(record.id) : !record.archived))
            .map((record) => ({ table, id: record.id, ...onlyNameOf(table, record) }))
            .filter(({ name }) => name),
    );
