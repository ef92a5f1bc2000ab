import assert from 'node:assert/strict';
import { test } from 'node:test';
import { searchIn, similarIn } from './search.js';
import { initialsOf } from './searchKeys.js';
import { sortByText } from './sortByText.js';
import { soundKey } from './soundKey.js';
import { spellingsOfWord } from './spelling/fitOf.js';
import { SPELLINGS } from './spellings.testData.js';

const find = (list, query) => searchIn(list, query, String);

const similar = (list, query) => similarIn(list, query, String);

const MARATHI = [...new Set(SPELLINGS.map(([marathi]) => marathi))];
const LATIN = SPELLINGS.map(([, latin]) => latin);

const missed = (pairs) =>
    pairs.filter(
        ([marathi, latin]) => !find(MARATHI, latin).includes(marathi) || !find(LATIN, marathi).includes(latin),
    );

test('common spellings find each other in both directions', () => {
    assert.deepEqual(missed(SPELLINGS), []);
});

test('a true match brings no stranger that only sounds like it, or has it inside', () => {
    const names = [
        'कुलकर्णी',
        'Kulkarni',
        'स्नेहा',
        'सानिका',
        'गोखले',
        'Gokhale',
        'कोळी',
        'केळी',
        'सरबत',
        'Patel',
        'पटेल',
        'संजय',
    ];
    for (const [query, saved] of [
        ['Rani', 'राणी'],
        ['Sane', 'साने'],
        ['Kale', 'काळे'],
        ['bhat', 'वरण भात'],
        ['पाटील', 'संजय पाटील'],
        ['पाटील', 'Sanjay Patil'],
        ['singh', 'सिंह'],
        ['sam', 'समीर'],
    ]) {
        assert.deepEqual(find([...names, saved], query), [saved], query);
    }
    assert.deepEqual(find(['Puri', 'Patil', 'Pohe'], 'pa'), ['Patil']);
});

test('the nearest loose matches show only when there is no true one', () => {
    assert.deepEqual(find(['Patel', 'Pawar', 'Patankar'], 'पाटील'), ['Patel']);
    assert.deepEqual(find(['कुलकर्णी', 'कुलथे'], 'kulkrani'), ['कुलकर्णी']);
    assert.deepEqual(find(['कुलकर्णी', 'कुलथे'], 'कुळकर्नी'), ['कुलकर्णी']);
    assert.deepEqual(find(['रामचंद्र', 'Ramchandra', 'रमेश'], 'chandra'), ['रामचंद्र', 'Ramchandra']);
    assert.deepEqual(find(MARATHI, 'xyzzy'), []);
});

test('a dish is found by any name that the vocabulary has for its words', () => {
    const menu = [
        'गुलाबजाम',
        'मूग डाळ हलवा',
        'शेजवान राईस',
        'Poha',
        'कांदा भजी',
        'Egg Curry',
        'Sugar',
        'बटाट्याची भाजी',
        'Matki Usal',
        'दही भात',
    ];
    const queries = [
        'gulab jamun',
        'moong dal',
        'schezwan',
        'पोहे',
        'onion',
        'अंडा करी',
        'साखर',
        'batata bhaji',
        'मटकीची उसळ',
        'curd rice',
    ];
    assert.deepEqual(
        queries.map((query) => find(menu, query)),
        menu.map((dish) => [dish]),
    );
});

test('exact matches come first, then beginnings, then likeness', () => {
    const names = ['पाटील', 'Sunil Patil', 'Joshi', 'Patil Lawns', 'PATIL'];
    assert.deepEqual(find(names, ' patil '), ['PATIL', 'Patil Lawns', 'Sunil Patil', 'पाटील']);
    assert.deepEqual(find(['काळा मसाला', 'Kale', 'काळे'], 'काळे'), ['काळे', 'Kale']);
});

test('a name is found at every key of its typing, among all the others', () => {
    const vanishing = (list, saved, typed) =>
        [...typed].map((_, at) => typed.slice(0, at + 1)).filter((start) => !find(list, start).includes(saved));
    const gaps = SPELLINGS.flatMap(([marathi, latin]) => [
        ...vanishing(MARATHI, marathi, latin).map((start) => `${start} ${marathi}`),
        ...vanishing(LATIN, latin, marathi).map((start) => `${start} ${latin}`),
    ]);
    assert.deepEqual(gaps, []);
    assert.deepEqual(vanishing(['सुनील कुलकर्णी', 'सुनीता'], 'सुनील कुलकर्णी', 'sunil kulkarni'), []);
});

test('an oddly spelt name waits apart while other names match its beginning truly', () => {
    const pairs = [
        ['Sivakumar Chettiar', 'शिवकुमार चेट्टियार', 'Siddharth', 'सिद्धार्थ', 'Shirke', 'शिर्के'],
        ['Easwaran Kutty', 'ईश्वरन कुट्टी', 'Eknath', 'एकनाथ', 'Imran', 'इम्रान'],
        ['Shamsuddin Quadri', 'शमसुद्दीन कादरी', 'Shamsuddin Qureshi', 'शमसुद्दीन कुरेशी', 'Shamsuddin Kazi'],
        ['Brinda Karat', 'वृंदा करात', 'Bapat', 'बापट', 'Vrushali', 'वृषाली'],
        ['Saneeka', 'सानिका', 'Sane', 'साने'],
    ];
    for (const [latin, marathi, ...others] of pairs) {
        for (const [typed, saved] of [
            [latin, marathi],
            [marathi, latin],
        ]) {
            const list = [...others, saved];
            assert.deepEqual(find(list, typed), [saved]);
            for (let length = 1; length < typed.length; length++) {
                const start = typed.slice(0, length);
                const listed = [...find(list, start), ...similar(list, start)];
                assert.equal(listed.filter((name) => name === saved).length, 1, `${start} ${saved}`);
            }
        }
    }
    assert.deepEqual(find(['सिद्धार्थ', 'शिवकुमार'], 'si'), ['सिद्धार्थ']);
});

test('only a name that is nearly the same is called similar, and no number is', () => {
    const names = ['Patil', 'Patel', 'Pawar', 'साने', 'संजय', 'Ranjit', 'Kulkarni', 'सरबत', 'जाधव', '9822012345'];
    assert.deepEqual(similar(names, 'पाटील'), ['Patel']);
    for (const query of ['sane', 'rani', 'bhat', 's', '0123', '']) assert.deepEqual(similar(names, query), [], query);
});

test('an initial is found in either script', () => {
    const pairs = [
        ['K. R. Patil', 'के. आर. पाटील'],
        ['S.M. Patil', 'एस्. एम्. पाटील'],
        ['Sunil V Patil', 'सुनील व्ही. पाटील'],
    ];
    const [latin, marathi] = [0, 1].map((side) => pairs.map((pair) => pair[side]));
    for (const [one, other] of pairs) assert.deepEqual([find(marathi, one), find(latin, other)], [[other], [one]]);
});

test('a whole first name does not bring the longer ones that begin with it', () => {
    const names = ['वीरेंद्र सिंह', 'वीर सिंह'];
    assert.deepEqual([find(names, 'veer singh'), similar(names, 'veer singh')], [['वीर सिंह'], ['वीरेंद्र सिंह']]);
    assert.deepEqual(find(names, 'vi sin'), names);
});

test("a word's first two letters tell every letter that its spellings may begin with", () => {
    for (const word of SPELLINGS.flat().flatMap((text) => text.split(' '))) {
        const lost = [...spellingsOfWord(word).firstLetters].filter((first) => !(initialsOf(word) & initialsOf(first)));
        assert.deepEqual(lost, [], word);
    }
});

test('spaces inside a dish do not matter, and its last part finds it', () => {
    const spellings = ['Special Puran Poli', 'Puranpoli', 'पुरणपोळी', 'पुरण पोळी'];
    for (const query of ['puran poli', 'puranpoli', 'पुरणपोळी', 'पुरण पोळी', 'poli']) {
        assert.equal(find(spellings, query).length, 4, query);
    }
    assert.deepEqual(find(['मसालेभात', 'भाकरी'], 'bhat'), ['मसालेभात']);
});

test('the words of a query may be in any order and in different texts, and blanks are skipped', () => {
    const bookings = [
        { name: 'सुनील पाटील', venue: 'Shubham Hall' },
        { name: 'सुनील पाटील', venue: null },
    ];
    const textsOf = ({ name, venue }) => [name, venue];
    assert.deepEqual(searchIn(bookings, 'हॉल patil', textsOf), [bookings[0]]);
    assert.deepEqual(searchIn(bookings, 'patil sunil', textsOf), bookings);
});

test('every spelling of a phone, or of part of one, finds it', () => {
    const phones = ['9100000001', '9822012345'];
    const whole = ['9100000001', '+91 91000 00001', '091000-00001', '९१०००००००१', '919100000001', 'Mob: 91000 00001'];
    for (const query of [...whole, '91000', '+91 910', '0910', '91 91000', '00001', '००० ०१', '(0)91000']) {
        assert.deepEqual(find(phones, query), ['9100000001'], query);
    }
    assert.deepEqual(find(phones, '+91'), phones);
    assert.deepEqual(find(phones, '12345 98220'), []);
});

test('the last digits of a number mean that number, even when they begin with 0', () => {
    const phones = ['9822012345', '9822054321', '9100009822', '9109822111'];
    assert.deepEqual(find(phones, '09822'), ['9100009822']);
    assert.deepEqual(find(phones, '098220'), ['9822012345', '9822054321']);
    assert.deepEqual(find(phones, '9822'), ['9100009822', '9822012345', '9822054321']);
});

test('keyboards that encode a letter differently meet', () => {
    assert.deepEqual(find(['कऱ्हाडे'], 'कर्\u200dहाडे'), ['कऱ्हाडे']);
    assert.deepEqual(find(['ॲपल'], 'अ\u200dॅपल'), ['ॲपल']);
    assert.deepEqual(find(["D'Souza Café"], 'dsouza cafe'), ["D'Souza Café"]);
});

test('a blank query keeps the list, and signs are not patterns', () => {
    const list = ['A&B (Hall)', 'Other'];
    assert.equal(find(list, '  '), list);
    assert.deepEqual(find(list, 'a&b (.*'), ['A&B (Hall)']);
    assert.deepEqual(find(list, 'x'.repeat(100_000)), []);
});

test('the sound key joins scripts and keeps different words apart', () => {
    assert.equal(new Set(['Puran Poli', 'puranpoli', 'पुरणपोळी'].map(soundKey)).size, 1);
    assert.equal(new Set(['काळे', 'काळा', 'भात', 'बटाटा'].map(soundKey)).size, 4);
});

test('sorting follows each alphabet, and numbers by value', () => {
    const sorted = [null, 'Hall 2', 'hall 10', 'Íla', 'Zende', 'अमित', 'कमल', 'काळे', 'क्रांती'];
    sorted.push('बाल', 'बावडे', 'बाळ', 'हळद', 'क्षीरसागर', 'ज्ञानेश्वर');
    const shuffled = Object.freeze([...sorted].reverse());
    assert.deepEqual(
        sortByText(shuffled, (text) => text),
        sorted,
    );
});
