import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayOf } from '#domain/values/day.js';
import { command } from '../../frontend/app/commands/command.js';
import { checkDay } from '../../frontend/app/store/time.js';
import { twoPhones } from '../support/family.js';

const DAY_MS = 86_400_000;
const YEAR_MS = 365 * DAY_MS;

const dayOfCommand = command(({ today }) => today);

async function assertToday(phone, daysOn = 0) {
    const day = dayOf(new Date(Date.now() + daysOn * DAY_MS));
    assert.deepEqual([phone.state.phone.today, await phone.run(dayOfCommand())], [day, day]);
}

async function phoneThatIsOut(t, clockError) {
    t.mock.timers.enable({ apis: ['Date'], now: new Date(2027, 4, 1, 12) });
    const { a } = await twoPhones(t);
    a.clockError = clockError;
    await a.sync();
    return a;
}

for (const [name, clockError] of Object.entries({ ahead: YEAR_MS, behind: -YEAR_MS })) {
    test(`a phone a year ${name} goes by the server's day, also offline and after a restart`, async (t) => {
        const phone = await phoneThatIsOut(t, clockError);
        await assertToday(phone);
        phone.clockError += 3 * DAY_MS;
        await phone.restart();
        await assertToday(phone, 3);
    });

    test(`a phone a year ${name} whose clock is put right offline has the right day`, async (t) => {
        const phone = await phoneThatIsOut(t, clockError);
        phone.clockError = 0;
        await phone.run(checkDay());
        await assertToday(phone);
    });
}

test('a clock that a flat battery resets takes the day no further back than the last sync', async (t) => {
    const phone = await phoneThatIsOut(t, 0);
    phone.clockError = -10 * YEAR_MS;
    await phone.restart();
    await assertToday(phone);
});
