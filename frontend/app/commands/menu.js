import { TABLES } from '@catering/domain/records/tables.js';
import { categoriesInOrder, onlyNameOf, packageChoiceId, packageItemId } from '@catering/domain/rules/menu.js';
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

/** Makes `wanted` a package's rows of one table, told apart by `link`. Only what differs is written, so another phone's rows stay. */
function writeParts({ records, change }, { table, link, idOf }, package_id, wanted) {
    const rows = records.where(table, 'package_id', package_id);
    const kept = wanted.map((fields) => {
        const id = rows.find((row) => row[link] === fields[link])?.id ?? idOf(package_id, fields[link]);
        change.put(table, id, { package_id, ...fields });
        return id;
    });
    for (const { id } of rows) if (!kept.includes(id)) change.remove(table, id);
}

const DISHES = { table: 'package_item', link: 'menu_item_id', idOf: packageItemId };
const CHOICES = { table: 'package_choice', link: 'category_id', idOf: packageChoiceId };

/** `{ id?, fields, dishIds, choices? }`, the choices as `[{ category_id, count }]`. */
export const savePackage = command((context, { id = context.newId(), fields, dishIds, choices }) => {
    context.change.put('package', id, fields);
    const dishes = dishIds.map((menu_item_id) => ({ menu_item_id }));
    writeParts(context, DISHES, id, dishes);
    if (choices) writeParts(context, CHOICES, id, choices);
    return id;
});

/** `[{ table, id, other }]` gives each record its second name, unless it has one by now. */
export const addOtherNames = command(({ records, change }, names) => {
    for (const { table, id, other } of names) {
        const record = records.get(table, id);
        const only = record && onlyNameOf(table, record);
        if (!only) continue;
        const [english, marathi] = TABLES[table].names;
        const isEnglish = only.lacks === 'en';
        change.put(table, id, { [english]: isEnglish ? other : only.name, [marathi]: isEnglish ? only.name : other });
    }
});
