import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { change, create, edit, paymentOn, vendor } from '../../testing/changes.js';
import { syncSuite } from '../../testing/syncSuite.js';
import { stampFromText, stampToText } from './stamp.js';

describe('sync', () => {
    const suite = syncSuite();
    const pull = (query = '') => suite.owner.send('GET', `/sync?${new URLSearchParams(query)}`);

    const FORMAT_2 = {
        'a line': ({ id }) => create('booking_line', { booking_id: id, unit: 'lump', qty: 1, rate: 500 }),
        'a tax rate': (booking) => edit(booking, { tax_rate: 5 }),
        'a flag that is set': (booking) => edit(booking, { party_brings_kirana: true }),
        "a package's updated price": (booking) => edit(booking, { repriced_package_id: randomUUID() }),
        'a dish that counts under one package only': () => edit(suite.item, { package_id: randomUUID() }),
    };
    for (const [name, write] of Object.entries(FORMAT_2)) {
        it(`refuses a format 1 pull, but no push, once the account holds ${name}`, async () => {
            const { owner, booking } = suite;
            assert.deepEqual(await owner.outcomes(change(1, write(booking))), [200]);
            for (const query of ['', 'format=1'])
                assert.deepEqual(await pull(query), { status: 426, body: { error: 'update_required' } });
            assert.deepEqual(await owner.outcomes(change(2, paymentOn(booking))), [200]);
            assert.deepEqual([(await pull()).status, (await pull('format=2')).status], [426, 200]);
        });
    }

    it('takes an account to format 2 with a choice, whose dishes format 1 would offer to charge for', async () => {
        const pick = create('package', { name: 'Pick' });
        const choice = create('package_choice', { package_id: pick.id, category_id: suite.category.id, count: 2 });
        assert.deepEqual(await suite.owner.outcomes(change(1, pick, choice)), [200]);
        assert.equal((await pull()).status, 426);
    });

    it('stays at format 1 for defaults, harmless fields and refused changes', async () => {
        const { owner, booking } = suite;
        const harmless = edit(booking, { tax_rate: null, party_brings_kirana: false, kitchen_note: 'Mild' });
        const refused = change(2, edit(booking, { tax_rate: 5 }), create('booking', {}));
        assert.deepEqual(await owner.outcomes(change(1, harmless), refused), [200, 'required']);
        assert.equal((await pull()).status, 200);
    });

    it('gives a page of the size asked for, and says how many records are left', async () => {
        const { body: first } = await pull({ limit: 2 });
        const { body: last } = await pull({ limit: 3, since: first.next });
        assert.deepEqual([first.more, first.left, last.more, last.left], [true, 3, false, undefined]);
        for (const limit of [0, 5001, 'many']) assert.equal((await pull({ limit })).status, 400);
    });

    it('starts a new epoch for a client that has seen a stamp which was never issued', async () => {
        const { owner } = suite;
        const { body: page } = await pull({ limit: 2 });
        const { epoch, next: head } = await owner.pull();
        await new Promise((resolve) => setTimeout(resolve, 3));
        await owner.push(change(1, vendor()));
        for (const seen of [page.next, head]) assert.equal((await pull({ epoch, seen })).body.epoch, epoch);

        const lost = { epoch, seen: stampToText(stampFromText(head) + 1) };
        assert.equal((await owner.send('POST', '/sync', { changes: [], ...lost })).body.error, 'epoch_changed');
        const { epoch: later } = (await pull(lost)).body;
        assert.notEqual(later, epoch);
        assert.deepEqual([(await pull(lost)).body.epoch, (await owner.pull()).epoch], [later, later]);
    });
});
