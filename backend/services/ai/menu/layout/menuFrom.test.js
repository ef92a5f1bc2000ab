import assert from 'node:assert/strict';
import { test } from 'node:test';
import { label, sketched } from '../testing/sketches.js';
import { menuFrom } from './menuFrom.js';

function assertMenu(sketch, expected) {
    const categories = menuFrom(sketched(sketch));
    assert.deepEqual(Object.fromEntries(categories.map(({ name, items }) => [name, items.map(label)])), expected);
}

test('keeps each column with its own headings and prices', () =>
    assertMenu(
        `
        #Tiffin                    #Coolers
        Misal Pav      80          Solkadhi       40
        Kande Pohe     35          Piyush         50
        Upma           30
        Sheera         45          #To Finish
        Vada Pav       20          Basundi        70`,
        {
            Tiffin: ['Misal Pav = 80', 'Kande Pohe = 35', 'Upma = 30', 'Sheera = 45', 'Vada Pav = 20'],
            Coolers: ['Solkadhi = 40', 'Piyush = 50'],
            'To Finish': ['Basundi = 70'],
        },
    ));

test('spreads a heading over the unpriced columns under it', () =>
    assertMenu(
        `
        #गोड पदार्थ
        श्रीखंड         बासुंदी
        जिलेबी         मोदक`,
        { 'गोड पदार्थ': ['श्रीखंड', 'जिलेबी', 'बासुंदी', 'मोदक'] },
    ));

test('leaves out the name, address, descriptions and terms', () =>
    assertMenu(
        `
        #Spice Garden
        Taste of Tradition
        Tilak Road, Pune 411030
        #Mains
        Dal Tadka                                  120
        ~Yellow lentils tempered with cumin
        Jeera Rice                                 90
        ~A house favourite
        Veg Kolhapuri                              150
        ~Coconut, Red Chilli
        Call 98220 12345
        GST extra`,
        { Mains: ['Dal Tadka = 120', 'Jeera Rice = 90', 'Veg Kolhapuri = 150'] },
    ));

test('takes the first of several prices, and neither serial numbers nor column labels', () =>
    assertMenu(
        `
        No.   Item             Half   Full
        11    Veg Pulao        70     120      14    Dal Fry      60
        12    Egg Biryani      90     160      15    Kadhi
        13    Curd Rice               80       16    Pithla       55`,
        { Other: ['Veg Pulao = 70', 'Egg Biryani = 90', 'Curd Rice = 80', 'Dal Fry = 60', 'Kadhi', 'Pithla = 55'] },
    ));

test('a second price under the first goes to no other dish', () =>
    assertMenu(
        `
        Dal Fry       90      Chicken Curry      299
        Dal Tadka     110     Chicken Dehati     599/
        Jeera Rice    100                        349
        Veg Pulao     140     Murg Musallam      699/
        Curd Rice     80                         399
        Khichdi       120     Mutton Curry       359`,
        {
            Other: [
                ...[
                    'Dal Fry = 90',
                    'Dal Tadka = 110',
                    'Jeera Rice = 100',
                    'Veg Pulao = 140',
                    'Curd Rice = 80',
                    'Khichdi = 120',
                ],
                ...['Chicken Curry = 299', 'Chicken Dehati = 599', 'Murg Musallam = 699', 'Mutton Curry = 359'],
            ],
        },
    ));

test('joins a name that runs over lines, but not a short one to a dish with no price', () =>
    assertMenu(
        `
        Special Maharaja Paneer    260
        Butter Masala
        Dal Fry                    90
        Jeera Rice
        Puri +                     60
        Bhaji
        Chapati                    15
        Butter Naan                40`,
        {
            Other: [
                'Special Maharaja Paneer Butter Masala = 260',
                'Dal Fry = 90',
                'Jeera Rice',
                'Puri + Bhaji = 60',
                'Chapati = 15',
                'Butter Naan = 40',
            ],
        },
    ));

test('gives a price under a description to its dish', () =>
    assertMenu(
        `
        Dal Tadka                            Jeera Rice
        ~Lentils tempered with cumin.        ~Cooked with ghee and cumin.
        120                                  90`,
        { Other: ['Dal Tadka = 120', 'Jeera Rice = 90'] },
    ));

test('makes one dish of a name and its translation', () =>
    assertMenu(
        `
        मिसळ पाव       Misal Pav      80
        दही भात        Curd Rice      60
        पुरणपोळी       Puran Poli     45`,
        { इतर: ['Misal Pav = मिसळ पाव = 80', 'Curd Rice = दही भात = 60', 'Puran Poli = पुरणपोळी = 45'] },
    ));

test('parts dishes that run on with commas under a section', () =>
    assertMenu(
        `
        #Breads
        Puri, Chapati, Jowar Bhakri, Butter Naan, Missi Roti
        #Sweets
        Jalebi, Basundi`,
        { Breads: ['Puri', 'Chapati', 'Jowar Bhakri', 'Butter Naan', 'Missi Roti'], Sweets: ['Jalebi', 'Basundi'] },
    ));

test('takes neither what a thali holds nor the caption of a picture for a dish', () =>
    assertMenu(
        `
        #Fasting Menu
        Sabudana Vada        70
        Sabudana Khichdi     60
        Upvas Thali          180
        Bhagar, Amti, Batata Bhaji,
        Dahi, Papad
        Rajgira Puri         50


                  Sabudana Vada`,
        { 'Fasting Menu': ['Sabudana Vada = 70', 'Sabudana Khichdi = 60', 'Upvas Thali = 180', 'Rajgira Puri = 50'] },
    ));

test('keeps a heading that has its hours beside it', () =>
    assertMenu('#Snacks (Time 9 am to 5 pm)\nMisal Pav    80\nUpma         30', {
        Snacks: ['Misal Pav = 80', 'Upma = 30'],
    }));

test('cuts a name at 200 characters', () => {
    const [{ items }] = menuFrom(sketched(`Paneer ${'Masala'.repeat(50)}    120`));
    assert.equal(items[0].name_en.length, 200);
});

test('finds no menu in a bill for hardware, a signboard or an empty page', () => {
    assertMenu('Steel Pipe    450\nWall Paint    900\nDoor Hinge    60', {});
    assertMenu('#City Hospital\nMain Gate\nParking', {});
    assertMenu('', {});
});
