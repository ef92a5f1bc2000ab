import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bookingsToCheck, clashesOf } from '@catering/domain/rules/clashes.js';
import { balanceOf } from '@catering/domain/rules/occasion.js';
import { statusOf } from '@catering/domain/rules/status.js';
import { addDays, dayOf } from '@catering/domain/values/day.js';
import {
    cancelBooking,
    completeBooking,
    confirmBooking,
    postponeBooking,
    settleClash,
    undoCompletion,
} from '../../frontend/app/commands/bookingStatus.js';
import { keepRepeatedPayment, voidPayment } from '../../frontend/app/commands/paymentCorrections.js';
import { recordPayment, recordRefund } from '../../frontend/app/commands/payments.js';
import { save, twoPhones } from '../support/family.js';

const TODAY = dayOf(new Date());
const [PAST, COMING] = [addDays(TODAY, -3), addDays(TODAY, 30)];
const reason = 'Called off';

async function phonesWith(t, fields) {
    const family = await twoPhones(t);
    const { a, b, id, edit, syncAll } = family;
    await edit(a, { event_date: PAST, rate_per_plate: 250, ...fields });
    await syncAll();
    const ask = (rule, of = id) => {
        const [first, second] = [a, b].map(({ records }) => rule(records, records.get('booking', of), TODAY));
        assert.deepEqual(first, second);
        return first;
    };
    /** Runs a command on each phone before either hears of the other's. */
    async function apart(first, second) {
        await a.run(first);
        await b.run(second);
        await syncAll();
    }
    /** The booking's clashes, which Home points to for just as long. */
    function kinds() {
        const found = ask(clashesOf).map(({ kind }) => kind);
        const listed = bookingsToCheck(a.records, TODAY).map((booking) => booking.id);
        assert.deepEqual(listed, found.length > 0 ? [id] : []);
        return found;
    }
    return { ...family, ask, apart, kinds };
}

const STEPS = {
    complete: (id) => completeBooking({ id, plates_served: 220 }),
    cancel: (id) => cancelBooking({ id, reason }),
    postpone: (id) => postponeBooking({ id, event_date: COMING }),
    confirm: (id) => confirmBooking({ id }),
};

// Two steps, the clash that they make, the owner's answer, and the day and total that it ends with.
const CLASHES = [
    ['complete', 'cancel', 'status', 'completed', PAST, 55000],
    ['cancel', 'complete', 'status', 'cancelled', PAST, 0],
    ['complete', 'postpone', 'completed_ahead', 'completed', PAST, 55000],
    ['postpone', 'complete', 'completed_ahead', 'confirmed', COMING, 50000],
    ['cancel', 'confirm', 'status', 'cancelled', PAST, 0],
];

for (const [first, second, kind, status, day, total] of CLASHES) {
    test(`${first} on one phone and ${second} on another is put to the owner, who chooses ${status}`, async (t) => {
        const opening = { status: second === 'confirm' ? 'enquiry' : 'confirmed' };
        const { a, id, ask, apart, kinds, syncAll, onBoth } = await phonesWith(t, opening);
        await apart(STEPS[first](id), STEPS[second](id));
        assert.deepEqual(kinds(), [kind]);
        await a.run(settleClash({ id, status }));
        await syncAll();
        assert.deepEqual(
            [kinds(), ask(statusOf), onBoth('event_date'), ask(balanceOf).total, onBoth('cancel_reason')[0]],
            [[], status, [day, day], total, status === 'cancelled' ? reason : null],
        );
    });
}

test('steps that one phone could have made in turn are no clash', async (t) => {
    const { a, id, apart, kinds, syncAll } = await phonesWith(t, { status: 'confirmed' });
    await apart(STEPS.complete(id), STEPS.complete(id));
    assert.deepEqual(kinds(), []);
    await a.run(undoCompletion({ id }));
    await syncAll();
    await apart(STEPS.cancel(id), STEPS.postpone(id));
    assert.deepEqual(kinds(), []);
});

test('the same payment on two phones is raised until one is voided, or both are said to be real', async (t) => {
    const { a, id, ask, apart, kinds, syncAll } = await phonesWith(t);
    for (const [amount, answer, paid] of [
        [5000, (payment) => voidPayment({ id: payment.id, reason }), 5000],
        [1000, (payment) => keepRepeatedPayment({ id: payment.id }), 7000],
    ]) {
        await apart(recordPayment({ bookingId: id, amount }), recordPayment({ bookingId: id, amount }));
        assert.deepEqual(kinds(), ['same_payment']);
        await a.run(answer(ask(clashesOf)[0].payment));
        await syncAll();
        assert.deepEqual([kinds(), ask(balanceOf).paid], [[], paid]);
    }
});

test('two phones that together refund more than was received say by how much', async (t) => {
    const { a, id, ask, apart, kinds, pay, syncAll } = await phonesWith(t);
    await pay(a, 5000);
    await syncAll();
    await apart(recordRefund({ bookingId: id, amount: 4000 }), recordRefund({ bookingId: id, amount: 3000 }));
    const [{ kind, amount, payment }] = ask(clashesOf);
    assert.deepEqual([kind, amount], ['over_refunded', 2000]);
    await a.run(voidPayment({ id: payment.id, reason }));
    await syncAll();
    assert.deepEqual(kinds(), []);
});

test('a wedding stays confirmed when one phone voids its advance while another takes the next payment', async (t) => {
    const { a, id, ask, apart, pay, syncAll } = await phonesWith(t, {});
    const { customer_id } = a.records.get('booking', id);
    await save(a, 'booking', { occasion_id: id }, id);
    const haldi = await save(a, 'booking', { customer_id, occasion_id: id, event_date: COMING, headcount: 50 });
    const advance = await pay(a, 5000);
    await syncAll();
    await apart(voidPayment({ id: advance, reason }), recordPayment({ bookingId: id, amount: 7000 }));
    assert.equal(ask(statusOf, haldi), 'confirmed');
});
