import { derivedId } from '#domain/records/derivedId.js';
import { translationId } from '#domain/rules/translations.js';
import { CATEGORIES, PACKAGES } from './catalogue/menu.js';
import { STAFF, VENDORS } from './catalogue/suppliers.js';

function addSuppliers({ add, nextPhone }) {
    const ingredients = new Map();
    const vendors = VENDORS.map(({ name, supplies, share, ingredients: goods }) => {
        const { id } = add('vendor', { name, supplies, phone: nextPhone() });
        for (const [name_en, name_mr, unit, reorder_level] of goods) {
            const ingredient_id = add('ingredient', { name_en, name_mr, unit, default_vendor_id: id }).id;
            ingredients.set(name_en, ingredient_id);
            if (!reorder_level) continue;
            add('stock_item', { id: derivedId('stock_item', ingredient_id), ingredient_id, reorder_level });
        }
        return { id, share };
    });
    return { vendors, ingredients };
}

function addMenu({ add }, ingredients) {
    const courses = CATEGORIES.map(({ names, veg = true, dishes }, sort) => {
        const category_id = add('category', { name_en: names[0], name_mr: names[1], sort }).id;
        return dishes.map(([name_en, name_mr, price_per_plate, recipe]) => {
            const dish = add('menu_item', { category_id, name_en, name_mr, veg, price_per_plate });
            for (const [name, qty_per_100] of Object.entries(recipe)) {
                const ingredient_id = ingredients.get(name);
                const id = derivedId('recipe_line', dish.id, ingredient_id);
                add('recipe_line', { id, menu_item_id: dish.id, ingredient_id, qty_per_100 });
            }
            return dish;
        });
    });
    const packages = PACKAGES.map(({ names, price, suits, dishes: dishNames }) => {
        const { id } = add('package', { name: names[0], name_mr: names[1], price_per_plate: price });
        const dishes = courses.flat().filter((dish) => dishNames.includes(dish.name_en));
        for (const dish of dishes) {
            add('package_item', { id: derivedId('package_item', id, dish.id), package_id: id, menu_item_id: dish.id });
        }
        return { id, price, suits, dishes };
    });
    return { vegCourses: courses.filter(([dish]) => dish.veg), packages };
}

/** What the caterer had before the first booking: settings, vendors, ingredients, the menu and staff. */
export function addBusiness(notebook) {
    const { add, nextPhone } = notebook;
    add('settings', {
        business_name: 'Ruchkar Caterers',
        business_phone: nextPhone(),
        business_address: '12 Tulsi Lane, Kothrud, Pune 411038',
        terms: 'The date is held once the advance is paid. Please give the final headcount three days ahead.',
        business_name_mr: 'रुचकर केटरर्स',
        business_address_mr: '12 तुळशी गल्ली, कोथरूड, पुणे 411038',
        terms_mr: 'आगाऊ रक्कम मिळाल्यावर तारीख राखून ठेवली जाते. अंतिम संख्या तीन दिवस आधी कळवावी.',
        // No bank has this handle, so the demo's QR code can pay nobody.
        upi_id: 'ruchkar@example',
        fssai: '11500000000001',
    });
    const typed = 'Shubham Hall, Kothrud';
    add('translation', { id: translationId(typed), typed, other: 'शुभम हॉल, कोथरूड' });
    const { vendors, ingredients } = addSuppliers(notebook);
    const staff = STAFF.map(([name, role, daily_rate, active]) =>
        add('staff', { name, role, daily_rate, active, phone: nextPhone() }),
    );
    return { vendors, staff: staff.filter(({ active }) => active), ...addMenu(notebook, ingredients) };
}
