import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MOST_DISHES, readPastedList } from './readPastedList.js';

const label = ({ name_en, name_mr, price_per_plate }) =>
    [name_en, name_mr, price_per_plate].filter(Boolean).join(' = ');

function read(...lines) {
    const { categories, unread } = readPastedList(lines.join('\n'), 'Other');
    return [
        ...categories.map(({ name, items }) => `${name}: ${items.map(label).join('; ')}`),
        ...unread.map(({ line, reason }) => `${line} ${reason}`),
    ];
}

const eachReads = (cases, wrap = (expected) => `Other: ${expected}`) =>
    assert.deepEqual(
        Object.keys(cases).map((line) => [line, read(line).join()]),
        Object.entries(cases).map(([line, expected]) => [line, wrap(expected)]),
    );

test('a price is read however it is written', () => {
    const ways = `Poha 30|Poha - 30|Poha-30|Poha: ₹30|Poha=30/-|Poha ..... Rs. 30|Poha…Rs30|Poha – ३०/-|Poha 30 Rs|Poha @ 30|Poha, 30
        |Poha (₹30)|Poha (30)|Poha ₹ 30.00|Poha INR 30|Poha 30 per plate|Poha ₹30/plate|Poha रु. ३०|Poha ३० रु.|Poha 30/- each|₹30 Poha
        |Poha\t30|Poha\u00a0-\u200b 30|Poha rate 30|Poha - Rs. 30/- only|Poha 30.|Poha ３０|*Poha* - 30|Poha 🍛 30|Poha;30`;
    eachReads(Object.fromEntries(ways.split(/\s*\|/).map((line) => [line, 'Poha = 30'])));
    eachReads({
        'Royal thali ₹1,250': 'Royal thali = 1250',
        'Thali 1,250.50': 'Thali = 1250.5',
        'Poha - 0': 'Poha',
        'Gold ₹2025': 'Gold = 2025',
    });
});

test('bullets, numbering and a chat’s stamp are left out', () => {
    const leads = [
        '1. ',
        '1.',
        '12) ',
        '(3) ',
        '२) ',
        '४. ',
        '1- ',
        'a) ',
        'iv. ',
        '• ',
        '- ',
        '* ',
        '👉 ',
        '1️⃣ ',
        '1.\t',
    ];
    const stamps = ['[10/01/27, 2:30 pm] Asha Tai: ', '10/01/2027, 14:30 - Asha: ', '[14:30, 10/01/2027] Asha: 1) '];
    eachReads(Object.fromEntries([...leads, ...stamps].map((lead) => [`${lead}श्रीखंड - ₹६०/-`, 'श्रीखंड = 60'])));
    assert.deepEqual(read('1 Poha 30', '2 Upma 35', '7 Up 40'), ['Other: Poha = 30; Upma = 35; 7 Up = 40']);
});

test('a number that belongs to the name stays in it', () =>
    eachReads({
        'Paneer 65 ... Rs. 190': 'Paneer 65 = 190',
        'Paneer 65 190/-': 'Paneer 65 = 190',
        'चिकन ६५ २२०': 'चिकन ६५ = 220',
        'Gobi 65': 'Gobi 65',
        'Paneer - 65': 'Paneer = 65',
        'Paneer 65/-': 'Paneer = 65',
        'Paneer 65 / पनीर ६५ - 190': 'Paneer 65 = पनीर ६५ = 190',
        'Gulab jamun (2 pcs) 40': 'Gulab jamun (2 pcs) = 40',
        'Gulab jamun 2 pcs': 'Gulab jamun 2 pcs',
        'Water 500 ml - 10': 'Water 500 ml = 10',
        'Thali 12 - 250': 'Thali 12 = 250',
        'Thali 2': 'Thali 2',
        'Thali 12 / थाळी 12 - 250': 'Thali 12 = थाळी 12 = 250',
        'V. Manchurian 130': 'V. Manchurian = 130',
        'मिसळ पाव (Misal pav) ८०': 'Misal pav = मिसळ पाव = 80',
        '"Special" thali 200': '"Special" thali = 200',
    }));

test('a line in doubt is shown with its cause, and never guessed', () =>
    eachReads(
        {
            'Pulao 70/120': 'several_prices',
            'Pulao 70 120': 'several_prices',
            'Pulao 70-120': 'several_prices',
            'Pulao half 70 full 120': 'several_prices',
            'Pulao ₹70 / ₹120': 'several_prices',
            'Pulao\t70\t120': 'several_prices',
            'Shrikhand ₹400/kg': 'not_per_plate',
            'श्रीखंड ४०० रु. किलो': 'not_per_plate',
            'Thali - 1.250': 'unclear_price',
            'Thali ₹60,50': 'unclear_price',
            'Thali - -60': 'unclear_price',
            'Thali - 2OO': 'unclear_price',
            'Thali ₹200 with sweet': 'unclear_price',
            'Parcel charges 10': 'not_a_dish',
            'Poha 30 Upma 35': 'several_prices',
            'Poha Upma Idli Dosa Vada Sheera Misal Samosa Dhokla Kachori Tea': 'not_a_dish',
            '₹120': 'no_name',
            [`Thali${'i'.repeat(200)} 90`]: 'too_long',
        },
        (reason) => `1 ${reason}`,
    ));

test('a message from a chat', () => {
    assert.deepEqual(
        read(
            '🙏 Sahyadri Caterers - Menu 2027',
            '',
            '*Starters*',
            '1. Paneer 65 ... Rs. 190',
            '2. Kothimbir vadi',
            '-----',
            'गोड पदार्थ',
            '१) जिलेबी - ३०',
            '',
            '२) श्रीखंड - ₹६०/-',
            'Rice',
            'Jeera rice 90',
            'Masale bhat',
            'Curd rice 80',
            '',
            'From our village',
            'Pithla 70',
            'Drinks: Solkadhi 20, Taak 15',
            'Call 98220 12345',
        ),
        [
            'Starters: Paneer 65 = 190; Kothimbir vadi',
            'गोड पदार्थ: जिलेबी = 30; श्रीखंड = 60',
            'Rice: Jeera rice = 90; Masale bhat; Curd rice = 80',
            'From our village: Pithla = 70',
            'Drinks: Solkadhi = 20; Taak = 15',
            '19 not_a_dish',
        ],
    );
});

test('a list with no prices, and one with each price on its own line', () => {
    assert.deepEqual(
        read('Poha', 'Upma', '', 'Breads', 'Puri, Chapati, Bhakri', 'Our favourites', '- Modak', '- Kharvas'),
        ['Other: Poha; Upma', 'Breads: Puri; Chapati; Bhakri', 'Our favourites: Modak; Kharvas'],
    );
    assert.deepEqual(read('Snacks', 'Poha', '₹30', 'Sheera', '₹35'), ['Snacks: Poha = 30; Sheera = 35']);
});

test('a spreadsheet’s cells, in any order and with any delimiter, under titles and a header row', () => {
    const table = [
        ['Sahyadri rate list', '', '', '', ''],
        ['', '', '', '', ''],
        ['Sr. No.', 'Rate (₹)', 'Dish', 'मराठी नाव', 'Category'],
        ['1', '"1,250.00"', 'Thali 70', 'थाळी', 'Meals'],
        ['2', '', '"Dal, rice"', '', ''],
        ['', '', '', '', ''],
        ['3', '६०', '', 'श्रीखंड', 'Sweets'],
        ['4', 'ask', 'Modak', '', 'Sweets'],
    ];
    for (const delimiter of '\t,;|') {
        assert.deepEqual(read(...table.map((cells) => `${cells.join(delimiter)}\r`)), [
            'Meals: Thali 70 = थाळी = 1250; Dal, rice',
            'Sweets: श्रीखंड = 60',
            '8 unclear_price',
        ]);
    }
});

test('cells with no header row', () => {
    assert.deepEqual(read('```csv', 'Diwali 2027', 'Poha\t,30', 'Upma,35', '```'), ['Other: Poha = 30; Upma = 35']);
    assert.deepEqual(read('Sweets\t\t', '1\tJalebi\t30', '2\tBasundi\t50'), ['Sweets: Jalebi = 30; Basundi = 50']);
    assert.deepEqual(read('Sweets\tJalebi\tजिलेबी\t30', 'Sweets\tBasundi\tबासुंदी\t50', 'Snacks\tPoha\tपोहे\t25'), [
        'Sweets: Jalebi = जिलेबी = 30; Basundi = बासुंदी = 50',
        'Snacks: Poha = पोहे = 25',
    ]);
});

test('the veg mark comes from a column, a dot or a wider heading', () => {
    const marks = (text) =>
        readPastedList(text, 'Other').categories.flatMap(({ items }) =>
            items.map((item) => (item.veg_unsure ? null : item.veg)),
        );
    assert.deepEqual(marks('Dish\tPrice\tVeg\nLollipop\t90\tYes\nCrispy\t90\tNo\nTikka\t90\t'), [true, false, null]);
    assert.deepEqual(marks('Lollipop\t90\tVeg\nCrispy\t90\tNon-veg'), [true, false]);
    assert.deepEqual(marks('🟢 Lollipop 90\n🔴 Crispy 90'), [true, false]);
    assert.deepEqual(marks('VEG\nStarters\nCrispy 90\nNON-VEG\nStarters\nLollipop 90\nSoups\nManchow 80'), [
        true,
        false,
        false,
    ]);
});

test('a long list is read whole, and a longer one or an empty one is refused', () => {
    const listOf = (count) =>
        Array.from({ length: count }, (_, at) => `${at + 1}. Dish ${at + 1} - ₹${at + 5}`).join('\n');
    const { items } = readPastedList(listOf(MOST_DISHES), 'Other').categories[0];
    assert.ok(items.every((item, at) => label(item) === `Dish ${at + 1} = ${at + 5}`) && items.length === MOST_DISHES);
    for (const text of [listOf(MOST_DISHES + 1), listOf(9000), 'x'.repeat(1e6)]) {
        assert.throws(() => readPastedList(text, 'Other'), { code: 'list_too_long', values: { max: 1500 } });
    }
    assert.throws(() => readPastedList(' \n---\n', 'Other'), { code: 'no_dishes_in_list' });
});
