import assert from 'node:assert/strict';
import { test } from 'node:test';
import { billOf } from '#domain/rules/bill.js';
import { allCustomers } from '#domain/rules/customers.js';
import { balanceOf } from '#domain/rules/occasion.js';
import { openChoicesOf } from '#domain/rules/packageChoices.js';
import { monthFigures } from '#domain/rules/reports.js';
import { stockOf } from '#domain/rules/stock.js';
import { signInAgain } from '../support/family.js';
import { startPhone } from '../support/phone.js';
import { samplesOf } from './samples.js';

// A wedding with lines, GST and a sweet still to choose; a lunch with 120 plates served, a wage and stock use after a
// count; two customers merged. The lunch's payment of 29,400, less TDS, is still on the phone.
const { openPhone, openServer } = samplesOf('2.0.0', '2027-01-10T09:00:00Z');

function figuresOf(records) {
    const [wedding, lunch] = ['Wedding', 'Lunch'].map((name) => records.where('booking', 'function_name', name)[0]);
    const { revenue, spent } = monthFigures(records, '2027-01');
    return {
        wedding: [
            billOf(records, wedding).total,
            balanceOf(records, wedding).due,
            openChoicesOf(records, wedding)[0].left,
        ],
        lunch: [billOf(records, lunch).total, balanceOf(records, lunch).tds, balanceOf(records, lunch).due],
        month: [revenue, spent],
        rice: stockOf(records, records.all('ingredient')[0].id),
        people: [allCustomers(records).length, records.all('call_note').length],
    };
}

const FIGURES = {
    wedding: [162_750, 112_750, 1],
    lunch: [30_000, 600, 0],
    month: [79_400, 1500],
    rice: 30.6,
    people: [1, 1],
};

test('a 2.0.0 cache opens offline with the same figures, its queue and its unfinished booking', async () => {
    const phone = await openPhone();
    assert.deepEqual([figuresOf(phone.records), phone.outbox.length], [FIGURES, 1]);
    assert.match(JSON.stringify(phone.state.replica.drafts), /Half typed/);
});

test("the 2.0.0 phone's queue reaches the 2.0.0 server, which gives a new phone the same figures", async (t) => {
    const server = await openServer(t);
    for (const phone of [await openPhone(server.url), await startPhone(server)]) {
        await signInAgain(phone);
        assert.equal(await phone.sync(), true);
        assert.deepEqual([figuresOf(phone.records), phone.outbox], [FIGURES, []]);
    }
});
