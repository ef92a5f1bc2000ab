import assert from 'node:assert/strict';
import { test } from 'node:test';
import { searchIn } from './search.js';
import { sortByText } from './sortByText.js';
import { soundKey } from './soundKey.js';
import { HELD_OUT, TUNED } from './spellings.testData.js';

const find = (list, query) => searchIn(list, query, (text) => text);

const MARATHI = [...new Set([...TUNED, ...HELD_OUT].map(([marathi]) => marathi))];
const LATIN = [...TUNED, ...HELD_OUT].map(([, latin]) => latin);

const missed = (pairs) =>
    pairs.filter(
        ([marathi, latin]) => !find(MARATHI, latin).includes(marathi) || !find(LATIN, marathi).includes(latin),
    );

test('common spellings find each other in both directions', () => {
    assert.deepEqual(missed(TUNED), []);
});

test('so do 95% of spellings that the rules were not tuned to', (t) => {
    const misses = missed(HELD_OUT);
    t.diagnostic(`${HELD_OUT.length - misses.length} of ${HELD_OUT.length}; missed ${misses.join(' ')}`);
    assert.ok(misses.length <= HELD_OUT.length * 0.05);
});

test('a name brings few strangers with it', (t) => {
    const strangers = HELD_OUT.flatMap(([marathi, latin]) => find(MARATHI, latin).filter((found) => found !== marathi));
    t.diagnostic(`${strangers.length} strangers in ${HELD_OUT.length} searches of ${MARATHI.length} names`);
    assert.ok(strangers.length < HELD_OUT.length / 5);
    assert.deepEqual(find(MARATHI, 'xyzzy'), []);
    assert.deepEqual(find(['कोळी', 'केळी', 'काळे'], 'kale'), ['काळे']);
    assert.deepEqual(find(['Puri', 'Patil', 'Pohe'], 'pa'), ['Patil']);
});

test('exact matches come first, then beginnings, then likeness', () => {
    const names = ['पाटील', 'Sunil Patil', 'Joshi', 'Patil Lawns', 'PATIL'];
    assert.deepEqual(find(names, ' patil '), ['PATIL', 'Patil Lawns', 'Sunil Patil', 'पाटील']);
    assert.deepEqual(find(['काळा मसाला', 'Kale', 'काळे'], 'काळे'), ['काळे', 'Kale']);
});

test('a name is found at every key of its typing', () => {
    for (const [saved, typed] of [
        ['सुनील देशपांडे', 'deshpande'],
        ['सुनील कुलकर्णी', 'sunil kulkarni'],
        ['Sunil Jadhav', 'जाधव'],
    ]) {
        for (let end = 1; end <= typed.length; end++) assert.deepEqual(find([saved], typed.slice(0, end)), [saved]);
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
