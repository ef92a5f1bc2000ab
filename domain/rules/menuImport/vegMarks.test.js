import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withVegMarks } from './vegMarks.js';

const MARKS = { '🟢': true, '🔴': false };

/** Takes `{ heading: { dish: true, false, or null for the owner to choose } }`. */
function assertMarks(menu) {
    const itemOf = (name_en) => ({ name_en, mark: MARKS[name_en.split(' ')[0]] });
    const marked = withVegMarks(
        Object.entries(menu).map(([name, dishes]) => ({ name, items: Object.keys(dishes).map(itemOf) })),
    );
    const answerOf = ({ name_en, veg, veg_unsure }) => [name_en, veg_unsure && !veg ? null : veg];
    assert.deepEqual(
        Object.fromEntries(marked.map(({ name, items }) => [name, Object.fromEntries(items.map(answerOf))])),
        menu,
    );
}

test('a name that says it decides', () =>
    assertMarks({
        Mains: {
            'Chicken handi': false,
            अंडाकरी: false,
            'Keema pav': false,
            'Veg keema': true,
            'पनीर खिमा': true,
            'Tomato omelette': true,
            'Eggless cake': true,
            'Jain biryani': true,
            'Veg / chicken momos': null,
        },
    }));

test('a name that does not say follows its heading', () =>
    assertMarks({
        'Chicken starters': { Lollipop: false, 'Malai tikka': false, 'Paneer tikka': null },
        'नॉन व्हेज': { 'तांबडा रस्सा': false },
        'Veg starters': { Lollipop: true, Crispy: true },
        'Veg & non-veg': { 'Manchow soup': null, 'Dal fry': true },
    }));

test('a printed mark outweighs the heading, but never makes chicken veg', () =>
    assertMarks({
        'Non-veg': { '🟢 Steam rice': true, '🟢 Chicken 65': false },
        Starters: { '🔴 Crispy': false, '🟢 Lollipop': true, '🔴 Veg crispy': null },
    }));

test('with nothing to go by, the owner chooses wherever there may be meat', () => {
    assertMarks({
        Starters: { 'Chicken 65': false, 'Dragon sticks': null, 'Paneer chilli': true },
        Tandoor: { 'Reshmi kabab': null },
        Sweets: { Kharvas: true },
    });
    assertMarks({
        Starters: { 'Spring roll': true, 'Dum biryani': true, 'खेकडा भजी': true, 'Eggplant fry': true, Lollipop: null },
    });
});
