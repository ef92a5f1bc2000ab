import assert from 'node:assert/strict';
import { test } from 'node:test';
import { column, dishesIn } from '../testing/sketches.js';
import { mendNames } from './mendNames.js';
import { menuFrom } from './menuFrom.js';

const DISHES = [
    ['Paneer Masala', 'पनीर मसाला', 180],
    ['Paneer Butter Masala', 'पनीर बटर मसाला', 210],
    ['Paneer Tikka Masala', 'पनीर टिक्का मसाला', 220],
    ['Curd Rice', 'दही भात', 90],
    ['Chef’s Pride', 'आजची खास', 250],
    ['Shev Bhaji', 'शेव भाजी', 110],
    ['Dal Fry', 'डाळ फ्राय', 120],
    ['Jeera Rice', 'जिरा राईस', 100],
];
const ALL = DISHES.map((dish) => dish.join(' = '));
const [ENGLISH, MARATHI, PRICES] = [0, 1, 2].map((at) => DISHES.map((dish) => String(dish[at])));

const read = (...columns) => dishesIn(menuFrom({ pieces: columns.flat(), marks: [] }));

test('names and prices stay together however their columns drift', () => {
    for (const pitch of [34, 37, 40, 43, 47]) {
        for (const top of [180, 200, 222]) {
            const drifting = { pitch, top };
            assert.deepEqual(read(column(MARATHI, 0), column(ENGLISH, 300, drifting), column(PRICES, 700)), ALL);
            assert.deepEqual(
                read(column(ENGLISH, 0), column(MARATHI, 300, drifting), column(PRICES, 700, drifting)),
                ALL,
            );
            assert.deepEqual(read(column(MARATHI, 0), column(PRICES, 300), column(ENGLISH, 450, drifting)), ALL);
        }
    }
});

test('prices that a curled page lifts by most of a row keep their dishes', () => {
    assert.deepEqual(
        read(column(ENGLISH, 0), column(PRICES, 700, { top: 170 })),
        DISHES.map(([name, , price]) => `${name} = ${price}`),
    );
});

test('where each name has its own price, the English one counts', () => {
    const misread = column(['९८०', '290/', '२९०', '९०', '४२५०', '900/', '१९०', '००'], 300, { pitch: 42 });
    assert.deepEqual(read(column(MARATHI, 0, { pitch: 42 }), misread, column(ENGLISH, 450), column(PRICES, 800)), ALL);
});

test('names pair across the small print between them, though the columns drift by whole entries', () => {
    const list = (names, contents, left, pitch) => [
        ...column(names, left, { pitch }).map((piece) => ({ ...piece, colour: [210, 30, 30] })),
        ...column(
            names.map(() => contents[0]),
            left,
            { pitch, top: 230 },
        ),
        ...column(
            names.map(() => contents[1]),
            left,
            { pitch, top: 260 },
        ),
    ];
    const marathi = list(MARATHI, ['रस्सा, भाकरी, सोलकढी', 'अमर्यादित'], 0, 120);
    const english = list(ENGLISH, ['Rassa, Bhakri, Solkadhi', 'Unlimited'], 450, 95);
    const isTranslated = (dish) => dish.startsWith('Chef');
    const dishes = read(marathi, english, column(PRICES, 800, { pitch: 95 }));
    for (const dish of ALL.filter((one) => !isTranslated(one))) assert.ok(dishes.includes(dish), dish);
});

test('a 1 that was found apart from its price is put back', () => {
    const prices = [...column(['1'], 700), ...column(['10.00'], 718), ...column(['90.00'], 718, { top: 240 })];
    assert.deepEqual(read(column(['Masala Dosa', 'Dahi Vada'], 0), prices), ['Masala Dosa = 110', 'Dahi Vada = 90']);
});

test('a name that was not read shifts no other, and is offered from its twin', () => {
    const holed = MARATHI.map((name) => (name === 'शेव भाजी' ? '' : name));
    assert.deepEqual(read(column(ENGLISH, 0), column(holed, 300, { pitch: 43 }), column(PRICES, 700)), ALL);
});

test('the business’s name and its charges are no dishes', () => {
    const title = [...column(['Sai Biryani House'], 250, { top: 40 }), ...column(['शुद्ध चवदार जेवण'], 260, { top: 110 })];
    const charges = [
        ['Parcel Extra', 'पार्सल', '10'],
        ['Packing', 'पॅकिंग', '5'],
    ];
    const columns = [ENGLISH, MARATHI, PRICES].map((texts, at) =>
        column([...texts, ...charges.map((row) => row[at])], at * 350),
    );
    assert.deepEqual(read(title, ...columns), ALL);
});

test('the 65 of a name and a picture read as a number are not the price', () => {
    const names = column(['Paneer', 'Pnir', 'Dal Fry', 'Jeera Rice'], 0);
    const strays = [...column(['65'], 82), ...column(['65'], 58, { top: 240 }), ...column(['92'], 100, { top: 280 })];
    assert.deepEqual(read(names, strays, column(['190/-', '170/-', '110/-', '1'], 700)), [
        'Paneer 65 = 190',
        'Pnir 65 = 170',
        'Dal Fry = 110',
        'Jeera Rice',
    ]);
});

test('each name and the vocabulary mend the other, and what was read surely stays as printed', () => {
    // A ~ marks a word that was hard to read.
    for (const [read, mended] of [
        ['Tandoor Roti | तंदूर ~गेती', 'Tandoor Roti | तंदूर रोटी'],
        ['Cheese Garlic Naan | ~चौजगालिंक ~लान', 'Cheese Garlic Naan | चीज गार्लिक नान'],
        ['Mushroom Masala | मशरूम मसाला ~(६१', 'Mushroom Masala | मशरूम मसाला'],
        ['Paneer 65 | ~पबीर', 'Paneer 65 | पनीर 65'],
        ['Pan eer Tikka | पनीर टिक्का', 'Paneer Tikka | पनीर टिक्का'],
        ['Mushrocm Soup | मशरूम सूप', 'Mushroom Soup | मशरूम सूप'],
        ['Dal Fry (Butter) | दाल ~फाय (बटर)', 'Dal Fry (Butter) | दाल फ्राय (बटर)'],
        [' | ~कोल्हापुटी मिसळ', ' | कोल्हापुरी मिसळ'],
        [' | ~झनीर टिक्का ~पदाला', ' | पनीर टिक्का मसाला'],
        ['Batata Bhaji | बटाटा भजी', 'Batata Bhaji | बटाटा भजी'],
        ['Garlic Soup | लसूण सूप', 'Garlic Soup | लसूण सूप'],
        ['Yesar Wadi | येसर वडी', 'Yesar Wadi | येसर वडी'],
        ['Hot Tea | चहा', 'Hot Tea | चहा'],
    ]) {
        const [name_en, name_mr] = read.replaceAll('~', '').split(' | ');
        const names = mendNames({ name_en, name_mr }, read.match(/(?<=~)\S+/g) ?? []);
        assert.equal(`${names.name_en ?? ''} | ${names.name_mr}`, mended);
    }
});

test('green and red marks count, and red bullets do not', () => {
    const pieces = [
        ...column(['Crispy', 'Lollipop', 'Spring Roll', 'Fried Rice'], 40),
        ...column(PRICES.slice(0, 4), 700),
    ];
    const vegBy = (shape, ...colours) => {
        const marks = colours.map((veg, at) => ({ veg, shape, left: 10, right: 28, y: 200 + at * 40, size: 18 }));
        return menuFrom({ pieces, marks })[0].items.map((item) => (item.veg_unsure ? null : item.veg));
    };
    assert.deepEqual(vegBy('square', false, true, true, false), [false, true, true, false]);
    assert.deepEqual(vegBy('dot', false, true, true, false), [false, true, true, false]);
    assert.deepEqual(vegBy('dot', false, false, false, false), [true, null, true, true]);
});
