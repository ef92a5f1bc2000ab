import { categoriesInOrder, packageItemId } from '@catering/domain/rules/menu.js';
import { command } from './command.js';

/** A new category goes to the end of the menu. */
export const saveCategory = command(({ records, change, newId }, { id = newId(), fields }) => {
    const lastSort = categoriesInOrder(records).at(-1)?.sort ?? 0;
    change.put('category', id, records.stored('category', id) ? fields : { sort: lastSort + 1, ...fields });
    return id;
});

export const moveCategoryUp = command(({ records, change }, id) => {
    const ids = categoriesInOrder(records).map((category) => category.id);
    const place = ids.indexOf(id);
    if (place < 1) return;
    [ids[place - 1], ids[place]] = [ids[place], ids[place - 1]];
    ids.forEach((categoryId, index) => change.put('category', categoryId, { sort: index + 1 }));
});

export const savePackage = command(({ records, change, newId }, { id = newId(), fields, dishIds }) => {
    change.put('package', id, fields);
    const rows = records.where('package_item', 'package_id', id);
    for (const row of rows) {
        if (!dishIds.includes(row.menu_item_id)) change.remove('package_item', row.id);
    }
    for (const dishId of dishIds) {
        if (rows.some((row) => row.menu_item_id === dishId)) continue;
        change.put('package_item', packageItemId(id, dishId), { package_id: id, menu_item_id: dishId });
    }
    return id;
});
