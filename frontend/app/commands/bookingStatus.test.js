import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { totalOf } from '@catering/domain/rules/bill.js';
import { historyOf } from '@catering/domain/rules/bookingLog.js';
import { monthFigures } from '@catering/domain/rules/reports.js';
import { stockOf } from '@catering/domain/rules/stock.js';
import { phoneWith } from '../../../tests/support/weddings.js';
import {
    cancelBooking,
    completeBooking,
    confirmBooking,
    postponeBooking,
    reopenBooking,
    undoCompletion,
} from './bookingStatus.js';
import { recordPayment } from './payments.js';

const reason = 'Called off';

test('a step applies to one function or to all that can make it', async () => {
    const { run, ids, statuses } = await phoneWith([100, 200, 300, 400]);
    await run(confirmBooking({ id: ids[0] }));
    await run(cancelBooking({ id: ids[3], reason }));
    assert.deepEqual(statuses(), ['confirmed', 'enquiry', 'enquiry', 'cancelled']);
    await run(confirmBooking({ id: ids[1], all: true }));
    assert.deepEqual(statuses(), ['confirmed', 'confirmed', 'confirmed', 'cancelled']);
    await run(cancelBooking({ id: ids[1], all: true, reason }));
    assert.deepEqual(statuses(), Array(4).fill('cancelled'));
    await run(reopenBooking({ id: ids[1], all: true }));
    assert.deepEqual(statuses(), ['confirmed', 'confirmed', 'confirmed', 'enquiry']);
});

test('postponing all keeps their spacing and times, and puts none in the past', async () => {
    const { run, ids, each } = await phoneWith([{ start_time: '19:00' }, {}, { event_date: '2027-05-12' }]);
    await run(postponeBooking({ id: ids[1], all: true, event_date: '2027-05-31', start_time: '12:30' }));
    assert.deepEqual(each('event_date'), ['2027-05-30', '2027-05-31', '2027-06-03']);
    assert.deepEqual(each('start_time'), ['19:00', '12:30', null]);
    await assert.rejects(run(postponeBooking({ id: ids[1], all: true, event_date: '2027-05-01' })), {
        code: 'function_in_past',
        values: { day: '2027-04-30' },
    });
    await run(postponeBooking({ id: ids[2], event_date: '2027-06-10' }));
    assert.deepEqual(each('event_date'), ['2027-05-30', '2027-05-31', '2027-06-10']);
});

test('every function of a cancelled wedding shows the one amount kept', async () => {
    const { run, ids, rows } = await phoneWith([40000, 200000]);
    await run(recordPayment({ bookingId: ids[0], amount: 50000 }));
    await run(cancelBooking({ id: ids[1], all: true, reason, refund: { amount: 30000 } }));
    assert.deepEqual(ids.map(rows), [{ kept: 20000 }, { kept: 20000 }]);
});

test('a past cancelled booking reopens on its own day or a coming one', async () => {
    const { run, ids, each, statuses } = await phoneWith([{ event_date: '2027-04-20', status: 'confirmed' }]);
    await run(cancelBooking({ id: ids[0], reason }));
    await assert.rejects(run(reopenBooking({ id: ids[0], event_date: '2027-04-21' })), { code: 'date_in_past' });
    await run(reopenBooking({ id: ids[0] }));
    assert.deepEqual([statuses(), each('event_date')], [['confirmed'], ['2027-04-20']]);
});

async function lunchForThreeHundred() {
    const [id, category_id, dish, rice, cook] = Array.from({ length: 5 }, () => randomUUID());
    const rows = {
        category: [{ id: category_id, name_en: 'Rice' }],
        menu_item: [{ id: dish, category_id, name_en: 'Masale bhat' }],
        booking_item: [{ id: randomUUID(), booking_id: id, menu_item_id: dish, price_per_plate: 450 }],
        ingredient: [{ id: rice, name_en: 'Rice', unit: 'kg' }],
        recipe_line: [{ id: randomUUID(), menu_item_id: dish, ingredient_id: rice, qty_per_100: 10 }],
        staff: [{ id: cook, name: 'Ganesh' }],
        staff_assignment: [{ id: randomUUID(), booking_id: id, staff_id: cook, pay: 1500 }],
    };
    const lunch = { id, event_date: '2027-04-30', headcount: 300, status: 'confirmed' };
    const { phone, run, ask, each } = await phoneWith([lunch], { rows });
    const figures = () => [ask(totalOf), stockOf(phone.records, rice), monthFigures(phone.records, '2027-04').expenses];
    return { id, run, ask, each, figures };
}

test('the higher of the agreed and the served count is charged, and the history has both totals', async () => {
    const { id, run, ask, each } = await lunchForThreeHundred();
    await run(completeBooking({ id, plates_served: 340 }));
    assert.deepEqual(
        ask(historyOf, id, 'total').map(({ from, to }) => [from, to]),
        [[135000, 153000]],
    );
    await run(undoCompletion({ id }));
    await run(completeBooking({ id, plates_served: 280 }));
    assert.deepEqual([ask(totalOf), each('plates_served'), each('headcount')], [135000, [280], [300]]);
    await run(undoCompletion({ id }));
    await run(completeBooking({ id, plates_served: 300 }));
    assert.deepEqual(each('plates_served'), [null]);
});

test('undoing a completion takes back its count, wages and stock use, and completing again posts them once', async () => {
    const { id, run, figures } = await lunchForThreeHundred();
    const complete = (plates_served) => completeBooking({ id, plates_served, usesStock: true, allowNegative: true });
    await run(complete(340));
    assert.deepEqual(figures(), [153000, -34, 1500]);
    await run(undoCompletion({ id }));
    assert.deepEqual(figures(), [135000, 0, 0]);
    await run(complete(320));
    assert.deepEqual(figures(), [144000, -32, 1500]);
});
