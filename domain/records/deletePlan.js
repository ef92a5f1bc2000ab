import { LINKS_TO } from './tables.js';

// What goes with a record when it is deleted.
const OWNED = {
    booking: { booking_item: 'booking_id', booking_line: 'booking_id', staff_assignment: 'booking_id' },
    menu_item: { recipe_line: 'menu_item_id' },
    package: { package_item: 'package_id', package_choice: 'package_id' },
    ingredient: { stock_item: 'ingredient_id' },
};

/** The live records that link to one, as `[{ table, count }]`. */
export function linksTo(records, table, id) {
    return LINKS_TO[table]
        .map((link) => ({ table: link.table, count: records.where(link.table, link.field, id).length }))
        .filter(({ count }) => count > 0);
}

/** What deleting a record would remove, `[{ table, id }]` with itself last, and the `links` that block it. */
export function planDelete(records, table, id) {
    const owned = OWNED[table] ?? {};
    const parts = Object.entries(owned).flatMap(([part, field]) =>
        records.where(part, field, id).map((row) => ({ table: part, id: row.id })),
    );
    return {
        removes: [...parts, { table, id }],
        links: linksTo(records, table, id).filter((link) => !owned[link.table]),
    };
}
