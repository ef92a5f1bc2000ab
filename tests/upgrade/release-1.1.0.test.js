import assert from 'node:assert/strict';
import { test } from 'node:test';
import { duesOf } from '#domain/rules/dues.js';
import { balanceOf } from '#domain/rules/occasion.js';
import { totalOf } from '#domain/rules/bill.js';
import { monthFigures } from '#domain/rules/reports.js';
import { statusOf } from '#domain/rules/status.js';
import { stockOf } from '#domain/rules/stock.js';
import { payablesOf } from '#domain/rules/vendors.js';
import { signIn } from '../../frontend/app/commands/session.js';
import { amountsOn, OWNER, refusalsOn } from '../support/family.js';
import { startPhone } from '../support/phone.js';
import { samplesOf } from './samples.js';

// The haldi is confirmed by a payment on the wedding lunch, and the reception was added later. The phone has four
// changes waiting: 5,000 on the haldi, which the server has applied though its reply was lost; another package and a
// discount for the lunch; 2,000 on the puja; and a count of the rice.
const { openPhone, openServer } = samplesOf('1.1.0', '2027-01-10T09:00:00Z');

function figuresOf(records) {
    const { revenue, spent } = monthFigures(records, '2027-01');
    const ofBooking = (booking) => {
        const { due, kept } = balanceOf(records, booking);
        return [booking.function_name, [statusOf(records, booking), totalOf(records, booking), due, kept]];
    };
    return {
        ...Object.fromEntries(records.all('booking').map(ofBooking)),
        dues: duesOf(records, '2027-01-10').total,
        revenue,
        spent,
        payables: payablesOf(records),
        rice: stockOf(records, records.all('ingredient')[0].id),
    };
}

// As 1.1.0 showed them. A booking's are its status, its total, and what its occasion has due and has kept.
const ON_SERVER = {
    'Wedding lunch': ['confirmed', 200_000, 135_000, 0],
    हळद: ['confirmed', 40_000, 135_000, 0],
    Reception: ['enquiry', 120_000, 135_000, 0],
    Puja: ['completed', 27_000, 7000, 0],
    Birthday: ['cancelled', 30_000, 0, 4000],
    Lunch: ['confirmed', 50_000, 50_000, 0],
    dues: 192_000,
    revenue: 129_000,
    spent: 9500,
    payables: 3000,
    rice: 33,
};
const ON_PHONE = {
    ...ON_SERVER,
    Puja: ['completed', 27_000, 5000, 0],
    Lunch: ['confirmed', 79_000, 79_000, 0],
    dues: 219_000,
    revenue: 131_000,
    rice: 30,
};

async function synced(phone) {
    await phone.run(signIn(OWNER));
    assert.equal(await phone.sync(), true);
    return phone;
}

test('a 1.1.0 database opens with the same figures', async (t) => {
    const { records } = await synced(await startPhone(await openServer(t)));
    assert.deepEqual(figuresOf(records), ON_SERVER);
});

test('a 1.1.0 cache opens offline with the same figures, its queue and its unfinished booking', async () => {
    const phone = await openPhone();
    assert.deepEqual(figuresOf(phone.records), ON_PHONE);
    assert.deepEqual(refusalsOn(phone), [undefined, undefined, undefined, undefined]);
    assert.match(JSON.stringify(phone.state.replica.drafts), /Half typed/);
    assert.equal(phone.preferences.language, 'mr');
});

test("the 1.1.0 phone's queue reaches the 1.1.0 server, with no payment lost or doubled", async (t) => {
    const server = await openServer(t);
    const [old, fresh] = [await synced(await openPhone(server.url)), await synced(await startPhone(server))];
    assert.deepEqual([figuresOf(old.records), figuresOf(fresh.records)], [ON_PHONE, ON_PHONE]);
    assert.deepEqual([amountsOn(fresh), old.outbox], [[-6000, 2000, 5000, 10_000, 20_000, 100_000], []]);
});
