import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { writeFullCopy } from '#domain/records/fullCopy.js';
import { TABLE_NAMES } from '#domain/records/tables.js';
import { currentSettings } from '#domain/rules/settings.js';
import { pushRecords, signUp as signUpAt } from '../../demo/api.js';
import { loadFullCopy } from '../../frontend/app/commands/fullCopy.js';
import { deleteRecord } from '../../frontend/app/commands/records.js';
import { signIn, signUp } from '../../frontend/app/commands/session.js';
import { saveSettings } from '../../frontend/app/commands/settings.js';
import { amountsOn, OWNER, save, twoPhones } from '../support/family.js';
import { hardAccount } from '../support/hardAccount.js';
import { startPhone } from '../support/phone.js';
import { startStandIn } from '../support/standIn.js';

const NEWCOMER = { ...OWNER, email: 'new@example.com' };

/** Every record with its values and the time of its making, which orders a history. */
const contentOf = ({ records }) =>
    TABLE_NAMES.map((table) =>
        (records.tables[table]?.everyRow() ?? [])
            .map(({ owner_id, updated_at, stamps, ...row }) => row)
            .sort((x, y) => (x.id < y.id ? -1 : 1)),
    );

async function loadedFrom(text, newPhone) {
    const phone = await newPhone(() => signUp(NEWCOMER));
    await phone.run(loadFullCopy(text));
    assert.deepEqual([await phone.sync(), phone.outbox], [true, []]);
    return phone;
}

test('a full copy of every kind of record loads whole, with unsent and deleted ones', async (t) => {
    const server = await startStandIn();
    t.after(server.close);
    const account = await signUpAt(server.url);
    await pushRecords(account, hardAccount('2027-05-09'));
    async function newPhone(enter) {
        const phone = await startPhone({ url: server.url });
        await phone.run(enter(account)).then(phone.sync);
        return phone;
    }
    const phone = await newPhone(signIn);
    const first = await save(phone, 'customer', { name: 'Asha', phone: '9100000041' });
    await sleep(5);
    const second = await save(phone, 'customer', { name: 'Asha Patil', phone: '9100000042' });
    await save(phone, 'customer', { merged_into: second }, first);
    await phone.run(deleteRecord({ table: 'vendor', id: await save(phone, 'vendor', { name: 'Gone' }) }));
    assert.deepEqual(contentOf(await loadedFrom(writeFullCopy(phone.records), newPhone)), contentOf(phone));
});

test('a copy without its deleted records, as 1.1.0 wrote it, loads with the history of a deleted booking', async (t) => {
    const { a, pay, newPhone } = await twoPhones(t);
    const [{ id: customer_id }] = a.records.all('customer');
    const id = await save(a, 'booking', { customer_id, event_date: '2027-06-01', headcount: 50 });
    await save(a, 'booking_log', { booking_id: id, kind: 'created' });
    await a.run(deleteRecord({ table: 'booking', id }));
    await pay(a);
    const { records } = JSON.parse(writeFullCopy(a.records));
    const phone = await loadedFrom(`\uFEFF${JSON.stringify({ records }, null, 2)}\r\n`, newPhone);
    assert.deepEqual([amountsOn(phone), phone.records.all('booking').length], [[5000], 1]);
});

test('the business’s details apply in a new account that has already saved its language', async (t) => {
    const { a, newPhone } = await twoPhones(t);
    await save(a, 'settings', { business_name: 'Joshi Caterers' });
    await sleep(5);
    const phone = await newPhone(() => signUp(NEWCOMER));
    await phone.run(saveSettings({ language: 'mr' }));
    await phone.run(loadFullCopy(writeFullCopy(a.records))).then(phone.sync);
    const { business_name, language } = currentSettings(phone.records);
    assert.deepEqual([business_name, language], ['Joshi Caterers', 'mr']);
});

test('a copy loads twice without doubling, and into its own account once that is emptied', async (t) => {
    const { a, b, id, syncAll } = await twoPhones(t);
    const text = writeFullCopy(a.records);
    await a.run(deleteRecord({ table: 'booking', id }));
    await syncAll();
    for (let times = 0; times < 2; times++) await a.run(loadFullCopy(text)).then(syncAll);
    assert.deepEqual([b.records.all('booking').map((row) => row.id), a.outbox], [[id], []]);
});

test('a file that cannot be loaded whole loads nothing, and says why', async (t) => {
    const { a, b, newPhone } = await twoPhones(t);
    const text = writeFullCopy(a.records);
    const altered = (alter) => {
        const copy = JSON.parse(text);
        alter(copy.records);
        return JSON.stringify(copy);
    };
    const phone = await newPhone(() => signUp(NEWCOMER));
    for (const [code, file] of [
        ['not_a_copy', ''],
        ['not_a_copy', 'Date,Amount\n2027-05-09,500'],
        ['not_a_copy', text.slice(0, -20)],
        ['not_a_copy', '[]'],
        ['copy_empty', '{"records":{"booking":[]}}'],
        ['copy_newer', altered((records) => (records.tent = records.booking))],
        ['copy_newer', altered((records) => (records.booking[0].tents = 2))],
        ['copy_damaged', altered((records) => (records.booking[0].headcount = '200'))],
        ['copy_damaged', altered((records) => (records.booking = [null]))],
        ['copy_damaged', altered((records) => (records.customer = []))],
    ])
        await assert.rejects(phone.run(loadFullCopy(file)), { code });
    assert.deepEqual(phone.outbox, []);
    await save(b, 'vendor', { name: 'Gupta' });
    await assert.rejects(b.run(loadFullCopy(text)), { code: 'account_not_empty' });
});
