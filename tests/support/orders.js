import { randomUUID } from 'node:crypto';
import { dishesOf } from '#domain/rules/bill.js';

const PRICES = {
    Mains: { Dal: 30, Rice: 20, Paneer: 90, Bhaji: 40, Kofta: 80, Biryani: 150 },
    Sweets: { Jalebi: 40, Basundi: 70, Modak: 25 },
};
const PACKAGES = {
    Silver: { price: 250, dishes: ['Dal', 'Rice', 'Bhaji'] },
    Gold: { price: 600, dishes: ['Rice', 'Paneer', 'Basundi'] },
    Pearl: { price: 250, dishes: ['Dal', 'Kofta'], choices: { Sweets: 1 } },
    Thali: { price: 300, dishes: ['Dal', 'Jalebi'] },
    Pick: { price: 400, dishes: ['Rice'], choices: { Mains: 2, Sweets: 1 } },
};

const named = [...Object.keys(PRICES), ...Object.values(PRICES).flatMap(Object.keys), ...Object.keys(PACKAGES)];

/** The id of each category, dish and package of MENU, by its name. */
export const ID = Object.fromEntries(named.map((name) => [name, randomUUID()]));

const ofPackages = (rowsOf) =>
    Object.entries(PACKAGES).flatMap(([name, terms]) =>
        rowsOf(terms).map((row) => ({ id: randomUUID(), package_id: ID[name], ...row })),
    );

export const MENU = {
    category: Object.keys(PRICES).map((name_en, sort) => ({ id: ID[name_en], name_en, sort })),
    menu_item: Object.entries(PRICES).flatMap(([category, dishes]) =>
        Object.entries(dishes).map(([name_en, price_per_plate]) => ({
            id: ID[name_en],
            category_id: ID[category],
            name_en,
            price_per_plate,
            veg: name_en !== 'Biryani',
        })),
    ),
    package: Object.entries(PACKAGES).map(([name, { price }]) => ({ id: ID[name], name, price_per_plate: price })),
    package_item: ofPackages(({ dishes }) => dishes.map((dish) => ({ menu_item_id: ID[dish] }))),
    package_choice: ofPackages(({ choices = {} }) =>
        Object.entries(choices).map(([category, count]) => ({ category_id: ID[category], count })),
    ),
};

/** A booking's dishes by name, in alphabetical order. */
export const dishNamesOf = (records, booking) =>
    dishesOf(records, booking)
        .map((dish) => records.get('menu_item', dish.menu_item_id).name_en)
        .sort();
