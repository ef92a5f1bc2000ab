import { savePackage } from '../../../frontend/app/commands/menu.js';
import { saveRecord } from '../../../frontend/app/commands/records.js';

/** What each package holds. A price may rise by up to 9, so it always tells whose it is. */
export const PACKAGES = {
    Silver: { price: 250, dishes: ['Dal', 'Puri'], sweets: 0 },
    Gold: { price: 600, dishes: ['Dal', 'Paneer', 'Basundi'], sweets: 0 },
    Choice: { price: 400, dishes: ['Puri'], sweets: 2 },
};

const DISHES = { Mains: ['Dal', 'Puri', 'Paneer'], Sweets: ['Basundi', 'Jalebi', 'Modak'] };

/** The menu, a recipe, the godown's shelves and the staff, entered on one phone. */
export async function openBusiness({ run }) {
    const ids = {};
    const save = async (table, name, fields) => (ids[name] = await run(saveRecord({ table, fields })));
    for (const [category, dishes] of Object.entries(DISHES)) {
        const category_id = await save('category', category, { name_en: category });
        for (const name_en of dishes) await save('menu_item', name_en, { category_id, name_en, price_per_plate: 40.5 });
    }
    for (const [name, { price, dishes, sweets }] of Object.entries(PACKAGES)) {
        const choices = sweets > 0 ? [{ category_id: ids.Sweets, count: sweets }] : [];
        const dishIds = dishes.map((dish) => ids[dish]);
        await run(savePackage({ fields: { name, price_per_plate: price }, dishIds, choices }));
    }
    for (const name_en of ['Toor', 'Oil']) await save('ingredient', name_en, { name_en, unit: 'kg' });
    await save('recipe_line', 'recipe', { menu_item_id: ids.Dal, ingredient_id: ids.Toor, qty_per_100: 3 });
    for (const name of ['Ramu', 'Sita']) await save('staff', name, { name });
}
