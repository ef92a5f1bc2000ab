import assert from 'node:assert/strict';
import { test } from 'node:test';
import kirana from './kirana.js';

const line = (name_en, qty, unit) => ({ id: name_en, name_en, unit, qty });
const figures = ({ lines }) =>
    lines.map(({ id, name_en, qty, estimated, buy }) => [id ?? `new ${name_en}`, qty, estimated, buy]);

test('each line is rounded up to what a shop sells, in its own unit, and keeps its exact figure', () => {
    const lines = [
        line('Rice', 12.1, 'kg'),
        line('tandul', 12, 'kg'),
        line('Butter', 0.3, 'kg'),
        line('Haldi', 0.11, 'kg'),
        line('Paneer', 1100, 'g'),
        line('Eggs', 13, 'pcs'),
        line('Lemon', 1.1, 'kg'),
        line('Paper plates', 340.5, 'pcs'),
        line('Salt', 0, 'kg'),
    ];
    const result = kirana({ missing: [], lines });
    assert.deepEqual(
        result.lines.map(({ buy }) => buy),
        [13, 12, 0.3, 0.2, 1250, 18, 1.25, 341, 0],
    );
    assert.deepEqual(
        result.lines.map(({ qty }) => qty),
        lines.map(({ qty }) => qty),
    );
});

test("estimates join the owner's lines once, and the rest are new lines", () => {
    const sushi = { id: 's', name_en: 'Sushi', plates: 10 };
    const result = kirana({
        missing: [{ id: 'a', name_mr: 'साधा भात', plates: 350 }, sushi, { id: 'b', name_en: 'Rice', plates: 100 }],
        lines: [{ id: 'r', name_mr: 'तांदूळ', unit: 'g', qty: 500 }, line('Rice', 2, 'kg')],
    });
    assert.deepEqual(figures(result), [
        ['r', 500, 27000, 28000],
        ['Rice', 2, 0, 2],
        ['new Salt', 0, 0.3, 1],
    ]);
    assert.deepEqual(
        result.dishes.map(({ id, based_on }) => [id, based_on]),
        [
            ['a', 'Steamed rice'],
            ['b', 'Steamed rice'],
        ],
    );
    assert.deepEqual(result.unknown, [sushi]);
});

test("an estimate goes into the owner's unit by weight, and is a line of its own where that cannot be done", () => {
    const missing = [{ id: 'p', name_en: 'Papad', plates: 100 }];
    assert.deepEqual(figures(kirana({ missing, lines: [line('Papad', 1, 'kg'), line('Tel', 0, 'kg')] })), [
        ['Papad', 1, 1.1, 2.25],
        ['Tel', 0, 0.5, 0.5],
    ]);
    assert.deepEqual(figures(kirana({ missing, lines: [line('Oil', 0, 'pcs')] })), [
        ['Oil', 0, 0, 0],
        ['new Papad', 0, 110, 125],
        ['new Oil', 0, 0.5, 1],
    ]);
});

test('spare stock covers an estimate first', () => {
    const lines = [
        { ...line('Rice', 0, 'kg'), spare: 2.5 },
        { ...line('Salt', 0, 'kg'), spare: 9 },
    ];
    const result = kirana({ missing: [{ id: 'a', name_en: 'Steamed rice', plates: 100 }], lines });
    assert.deepEqual(figures(result), [
        ['Rice', 0, 6, 4],
        ['Salt', 0, 0.06, 0],
    ]);
});
