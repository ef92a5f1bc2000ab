import { derivedId } from '../records/derivedId.js';
import { menuByCategory } from './bookingMenu.js';
import { ascending } from './sorting.js';

export const packageItemId = (packageId, dishId) => derivedId('package_item', packageId, dishId);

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
