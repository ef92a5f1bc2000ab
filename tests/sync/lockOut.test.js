import assert from 'node:assert/strict';
import { test } from 'node:test';
import Refusal from '#domain/records/Refusal.js';
import { changePassword, forgetRecoveryCode, signOutOtherPhones } from '../../frontend/app/commands/account.js';
import { takeLostRecords } from '../../frontend/app/commands/lostRecords.js';
import { discardChange, discardUnreviewed, endReview } from '../../frontend/app/commands/outbox.js';
import { deleteRecord } from '../../frontend/app/commands/records.js';
import { recoverAccount, signIn, signOut, signUp } from '../../frontend/app/commands/session.js';
import { saveSettings } from '../../frontend/app/commands/settings.js';
import { amountsOn, OWNER, save, standingsOn, twoPhones } from '../support/family.js';

const NEW_PASSWORD = 'another long one';
const STRANGER = { ...OWNER, email: 'other@example.com' };

const TOKEN_LOSSES = {
    'is revoked': ({ a, b }) => b.run(signOutOtherPhones()).then(a.sync),
    'leaves the keychain': ({ a }) => a.vault.clear().then(a.restart).then(a.sync),
    'is revoked, and the phone is signed out before it hears': async ({ a, b }) => {
        await b.run(signOutOtherPhones());
        await a.run(signOut());
    },
};
for (const [how, lose] of Object.entries(TOKEN_LOSSES)) {
    test(`when the token ${how}, nothing shows, and waiting changes go only once reviewed`, async (t) => {
        const family = await twoPhones(t);
        const { a, b, id, pay, syncAll } = family;
        await save(a, 'vendor', { name: 'Gupta' });
        await a.run(deleteRecord({ table: 'booking', id }));
        await lose(family);
        a.goOffline();
        await a.restart();
        assert.deepEqual([a.signIn.status, a.records.all('customer'), a.outbox], ['signedOut', [], []]);
        await assert.rejects(pay(a), { code: 'signed_out' });

        a.goOnline();
        await a.run(signIn(OWNER));
        await a.restart();
        await syncAll();
        assert.deepEqual([a.gate, b.records.all('vendor').length], ['review', 0]);
        await a.run(discardChange(a.outbox[1].id));
        await a.run(endReview());
        await syncAll();
        assert.deepEqual([a.gate, b.records.all('vendor').length, b.records.all('booking').length], [null, 1, 1]);
    });
}

test('signing out does not get round a review, and discarding all ends it', async (t) => {
    const { a, b, pay, syncAll } = await twoPhones(t);
    await pay(a);
    await b.run(signOutOtherPhones()).then(a.sync);
    await a.run(signIn(OWNER));
    await a.run(signOut()).then(a.sync);
    await a.run(signIn(OWNER)).then(a.sync);
    assert.equal(a.gate, 'review');
    await a.run(discardUnreviewed());
    await syncAll();
    assert.deepEqual([a.gate, amountsOn(b)], [null, []]);
});

test('a locked-out phone gives its records to no other account, even once the server is wiped', async (t) => {
    const { server, a, b } = await twoPhones(t);
    await b.run(signOutOtherPhones()).then(a.sync);
    await server.wipe();
    await a.sync();
    await a.run(signUp(STRANGER)).then(a.sync);
    assert.deepEqual([standingsOn(a), a.gate], [['lockedOut'], null]);
    await assert.rejects(a.run(takeLostRecords()));
    assert.deepEqual(a.records.all('booking'), []);
});

test('a sign-out made offline ends the token at the next contact', async (t) => {
    const { server, a } = await twoPhones(t);
    const { token } = await a.vault.read();
    const status = async () => (await server.send({ method: 'get', url: '/sync', token })).status;
    a.goOffline();
    await a.run(signOut()).then(a.sync);
    await a.restart();
    assert.equal(await status(), 200);
    a.goOnline();
    await a.sync();
    assert.deepEqual([await status(), await a.vault.read()], [401, null]);
});

test('the recovery code stays until it is kept, and a new password replaces it', async (t) => {
    const { a, newPhone } = await twoPhones(t);
    const { recoveryCode: first } = a.signIn;
    await a.restart();
    assert.match(a.signIn.recoveryCode, new RegExp(`^${first}$`));
    await a.run(forgetRecoveryCode()).then(a.restart);
    assert.equal(a.signIn.recoveryCode, null);

    await a.run(changePassword({ ...OWNER, new_password: NEW_PASSWORD })).then(a.restart);
    const phone = await newPhone(null);
    const recover = (recovery_code) => phone.run(recoverAccount({ ...OWNER, recovery_code }));
    await assert.rejects(recover(first), { code: 'wrong_recovery_code' });
    await recover(a.signIn.recoveryCode);
});

/** The server does the next call's work, and then the network goes. */
function dropReply(phone, server) {
    phone.intercept = async (request) => {
        phone.intercept = server.send;
        await server.send(request);
        phone.goOffline();
        throw new Refusal('needs_internet');
    };
}

const UNANSWERED = {
    'a recovery': ({ a }) => [
        OWNER.email,
        recoverAccount({ ...OWNER, recovery_code: a.signIn.recoveryCode, password: NEW_PASSWORD }),
    ],
    'a sign-up': () => [STRANGER.email, signUp(STRANGER)],
    'a change of password': () => [OWNER.email, changePassword({ ...OWNER, new_password: NEW_PASSWORD })],
};
for (const [name, prepare] of Object.entries(UNANSWERED)) {
    test(`${name} whose reply was dropped works when tried again, with a code that opens the account`, async (t) => {
        const family = await twoPhones(t);
        const { server, newPhone } = family;
        const [email, command] = prepare(family);
        const phone = name === 'a change of password' ? family.b : await newPhone(null);
        dropReply(phone, server);
        await assert.rejects(phone.run(command), { code: 'needs_internet' });
        phone.goOnline();
        await phone.run(command);
        const data = { email, recovery_code: phone.signIn.recoveryCode, password: NEW_PASSWORD };
        assert.equal((await server.send({ method: 'post', url: '/auth/recover', data })).status, 200);
    });
}

test("one owner's theme does not reach the next one's account", async (t) => {
    const { a } = await twoPhones(t);
    await a.run(saveSettings({ theme: 'charcoal', digits: 'devanagari' }));
    await a.run(signOut());
    await a.run(signUp(STRANGER)).then(a.sync);
    assert.deepEqual([a.preferences.theme, a.preferences.digits], ['saffron', 'latin']);
});

test("the language is each phone's own, and the account's last choice starts a new phone", async (t) => {
    const { a, b, newPhone, syncAll } = await twoPhones(t);
    await a.run(saveSettings({ language: 'mr' }));
    await syncAll();
    const [fresh, chosen] = [await newPhone(), await newPhone(null)];
    await chosen.run(saveSettings({ language: 'en' }));
    await chosen.run(signIn(OWNER));
    const languages = async () => {
        for (const phone of [b, a, fresh, chosen]) await phone.sync().then(phone.restart);
        return [a, b, fresh, chosen].map((phone) => phone.preferences.language);
    };
    assert.deepEqual(await languages(), ['mr', 'en', 'mr', 'en']);
    await b.run(saveSettings({ language: 'en' }));
    assert.deepEqual(await languages(), ['mr', 'en', 'mr', 'en']);
});
