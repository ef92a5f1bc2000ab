import assert from 'node:assert/strict';
import { endReview } from '../../frontend/app/commands/outbox.js';
import { recordPayment } from '../../frontend/app/commands/payments.js';
import { saveRecord } from '../../frontend/app/commands/records.js';
import { signIn, signUp } from '../../frontend/app/commands/session.js';
import { startPhone } from './phone.js';
import { serverOnDisk } from './serverOnDisk.js';

export const OWNER = { email: 'owner@example.com', password: 'a long password' };

export const save = (phone, table, fields, id) => phone.run(saveRecord({ table, id, fields }));

/** Signs in after a lock-out, and sends whatever was waiting. */
export const signInAgain = (phone) => phone.run(signIn(OWNER)).then(() => phone.run(endReview()));

/** Two synced phones of one owner, with one booking. A phone's `intercept` starts as `server.send`. */
export async function twoPhones(t) {
    const server = await serverOnDisk();
    t.after(() => server.close());
    async function newPhone(enter = signIn, options = {}) {
        const phone = await startPhone({ url: 'unused', ...options });
        phone.intercept = server.send;
        if (enter) await phone.run(enter(OWNER));
        return phone;
    }
    const [a, b] = [await newPhone(signUp), await newPhone()];
    const customer_id = await save(a, 'customer', { name: 'Asha', phone: '9100000001' });
    const id = await save(a, 'booking', { customer_id, event_date: '2027-05-09', headcount: 200 });
    async function syncAll() {
        for (const phone of [a, b, a]) {
            if (!(await phone.sync()) && phone.signIn.expired) await signInAgain(phone);
            assert.equal(await phone.sync(), true);
        }
    }
    await syncAll();
    return {
        server,
        a,
        b,
        id,
        newPhone,
        syncAll,
        edit: (phone, fields) => save(phone, 'booking', fields, id),
        pay: (phone, amount = 5000) => phone.run(recordPayment({ bookingId: id, amount, overpay: true })),
        onBoth: (field) => [a, b].map((phone) => phone.records.get('booking', id)[field]),
    };
}

export const amountsOn = (phone) =>
    phone.records
        .all('customer_payment')
        .map(({ amount }) => amount)
        .sort((x, y) => x - y);

export const refusalsOn = (phone) => phone.outbox.map(({ refusal }) => refusal?.error);

export const standingsOn = (phone) => Object.values(phone.state.phone.kept).map(({ standing }) => standing);
