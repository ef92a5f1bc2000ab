import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteAccount, signIn } from '../../frontend/app/commands/session.js';
import { withSecondCopy } from '../../frontend/app/services/secondCopy.js';
import { amountsOn, OWNER, twoPhones } from '../support/family.js';
import { memoryStorage } from '../support/memoryStorage.js';

async function androidPhone(t) {
    const family = await twoPhones(t);
    const texts = [null, null];
    const files = texts.map((_, at) => ({ read: () => texts[at], write: (text) => (texts[at] = text) }));
    const database = memoryStorage();
    const phone = await family.newPhone(signIn, { storage: withSecondCopy(database, files) });
    await phone.sync();
    async function loseDatabase() {
        database.values.clear();
        phone.storage = withSecondCopy(database, files);
        await phone.restart();
    }
    return { ...family, phone, texts, loseDatabase };
}

for (const isCutShort of [false, true]) {
    test(`unsent payments outlive a deleted database${isCutShort ? ' and a half-written copy' : ''}`, async (t) => {
        const { b, pay, phone, texts, loseDatabase } = await androidPhone(t);
        await pay(phone, 1).then(phone.sync);
        await pay(phone, 2);
        if (isCutShort) texts[0] = texts[0].slice(0, 50);
        await loseDatabase();
        assert.deepEqual([phone.signIn.email, phone.status.waiting], [OWNER.email, 1]);
        await phone.sync().then(b.sync);
        assert.deepEqual(
            [amountsOn(phone), amountsOn(b)],
            [
                [1, 2],
                [1, 2],
            ],
        );
    });
}

test('a deleted account leaves nothing in the second copy', async (t) => {
    const { pay, phone, texts } = await androidPhone(t);
    await pay(phone);
    await phone.run(deleteAccount(OWNER));
    assert.doesNotMatch(texts.join(), /owner/);
});
