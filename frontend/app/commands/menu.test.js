import assert from 'node:assert/strict';
import { test } from 'node:test';
import { packageDishIds } from '@catering/domain/rules/bookingMenu.js';
import { missingNamesOf } from '@catering/domain/rules/menu.js';
import { todaysChoices } from '@catering/domain/rules/packageChoices.js';
import { save, twoPhones } from '../../../tests/support/family.js';
import { category_id, dish, kitchen, plainDish, rice } from '../../../tests/support/kitchen.js';
import { addOtherNames, savePackage } from './menu.js';

test("two offline phones keep each other's dishes and choices in a package, and one choice a category", async (t) => {
    const { a, b, syncAll } = await twoPhones(t);
    const [sweets, curries, drinks] = await Promise.all(
        ['Sweets', 'Curries', 'Drinks'].map((name_en) => save(a, 'category', { name_en })),
    );
    const [dal, puri] = await Promise.all(
        ['Dal', 'Puri'].map((name_en) => save(a, 'menu_item', { category_id: curries, name_en })),
    );
    const edit = (phone, id, dishIds, counts) => {
        const choices = Object.entries(counts).map(([category, count]) => ({ category_id: category, count }));
        return phone.run(savePackage({ id, fields: { name: 'Gold' }, dishIds, choices }));
    };
    const id = await edit(a, undefined, [], { [sweets]: 1, [drinks]: 1 });
    await syncAll();
    await edit(a, id, [dal], { [sweets]: 2, [curries]: 2 });
    await edit(b, id, [puri], { [sweets]: 1, [curries]: 2, [drinks]: 1 });
    await syncAll();
    for (const { records } of [a, b]) {
        assert.deepEqual(packageDishIds(records, id).sort(), [dal, puri].sort());
        const choices = todaysChoices(records, id).map((choice) => [choice.category_id, choice.count]);
        assert.deepEqual(
            choices.sort(),
            [
                [sweets, 2],
                [curries, 2],
            ].sort(),
        );
    }
});

test('missing names go into the field of their script, and never over a name given meanwhile', async () => {
    const { phone, run } = await kitchen();
    const pack = await save(phone, 'package', { name: 'शाही थाळी' });
    await save(phone, 'package', { name: '250' });
    await save(phone, 'menu_item', { archived: true }, plainDish);
    const missing = missingNamesOf(phone.records);
    assert.deepEqual(
        missing.map(({ id, lacks }) => [id, lacks]),
        [
            [category_id, 'mr'],
            [pack, 'en'],
            [dish, 'mr'],
            [rice, 'mr'],
        ],
    );
    assert.deepEqual(
        missingNamesOf(phone.records, [plainDish]).map(({ name }) => name),
        ['Jeera rice'],
    );

    await save(phone, 'ingredient', { name_mr: 'आंबेमोहोर' }, rice);
    const others = ['भात', 'Shahi Thali', 'मसाले भात', 'तांदूळ'];
    await run(addOtherNames(missing.map((row, at) => ({ ...row, other: others[at] }))));
    const namesOf = ({ table, id }) => {
        const { name, name_en = name, name_mr } = phone.records.get(table, id);
        return `${name_en} | ${name_mr}`;
    };
    assert.deepEqual(missing.map(namesOf), [
        'Rice | भात',
        'Shahi Thali | शाही थाळी',
        'Masale bhat | मसाले भात',
        'Rice | आंबेमोहोर',
    ]);
    assert.deepEqual(missingNamesOf(phone.records), []);
});
