import assert from 'node:assert/strict';
import { test } from 'node:test';
import { monthFigures } from '#domain/rules/reports.js';
import { allExpenses, isWage } from '#domain/rules/wages.js';
import { cancelBooking, completeBooking } from '../../frontend/app/commands/bookingStatus.js';
import { assignStaff, unassignStaff } from '../../frontend/app/commands/staff.js';
import { save, twoPhones } from '../support/family.js';

/** A past, confirmed event with a cook at 1,500. Phone A completes it while phone B is offline. */
async function completedOnOne(t) {
    const family = await twoPhones(t);
    const { a, id, edit, syncAll } = family;
    await edit(a, { status: 'confirmed', event_date: '2020-05-09' });
    const [cook, helper] = [await save(a, 'staff', { name: 'Ramu' }), await save(a, 'staff', { name: 'Sita' })];
    const pay = (phone, staff_id, amount) => phone.run(assignStaff({ booking_id: id, staff_id, pay: amount }));
    await pay(a, cook, 1500);
    await syncAll();
    await a.run(completeBooking({ id }));
    return { ...family, cook, helper, pay };
}

const CASES = {
    'removes the cook': [({ b }) => b.run(unassignStaff(b.records.all('staff_assignment')[0])), []],
    'adds a helper': [({ b, helper, pay }) => pay(b, helper, 600), [600, 1500]],
    'raises the pay': [({ b, cook, pay }) => pay(b, cook, 1700), [1700]],
    'completes it too, after the first has corrected the pay': [
        async ({ a, b, id, cook, pay }) => {
            await pay(a, cook, 1800);
            await b.run(completeBooking({ id }));
        },
        [1800],
    ],
};

for (const [name, [act, expected]] of Object.entries(CASES)) {
    test(`wages follow the crew when one phone completes and the other ${name}`, async (t) => {
        const family = await completedOnOne(t);
        await act(family);
        await family.syncAll();
        for (const { records } of [family.a, family.b]) {
            const wages = allExpenses(records);
            assert.deepEqual(
                wages.map(({ amount }) => amount).sort((x, y) => x - y),
                expected,
            );
            assert.ok(wages.every((wage) => isWage(records, wage)));
            assert.equal(
                monthFigures(records, '2020-05').expenses,
                expected.reduce((x, y) => x + y, 0),
            );
        }
    });
}

test('there are wages only while the booking ends up completed', async (t) => {
    const { a, b, id, syncAll } = await completedOnOne(t);
    b.clockError = 500;
    await b.run(cancelBooking({ id, reason: 'Called off' }));
    await syncAll();
    const expected = { completed: 1500, cancelled: 0 }[a.records.get('booking', id).status];
    assert.deepEqual(
        [a, b].map(({ records }) => monthFigures(records, '2020-05').expenses),
        [expected, expected],
    );
});
