import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { change, create, edit, minute, paymentOn, remove, vendor } from '../../testing/changes.js';
import { syncSuite } from '../../testing/syncSuite.js';
import { newOwner } from '../../testing/testServer.js';

const inOnePush = (changes) => [changes];
const inSeparatePushes = (changes) => changes.map((one) => [one]);

for (const batches of [inOnePush, inSeparatePushes]) {
    describe(`links, ${batches.name}`, () => {
        const suite = syncSuite();
        async function outcomes(...changes) {
            const all = [];
            for (const batch of batches(changes)) all.push(...(await suite.owner.outcomes(...batch)));
            return all;
        }
        const areLive = (...writes) =>
            Promise.all(writes.map(async (write) => !(await suite.owner.read(write)).deleted_at));

        it('refuses to delete what live records link to, unless they go too', async () => {
            const { owner, booking, item } = suite;
            const payment = paymentOn(booking);
            const both = [remove(booking), remove(item)];
            assert.equal((await owner.push(change(1, remove(booking))))[0].status, 409);
            assert.deepEqual(
                await outcomes(change(2, payment), change(3, ...both), change(4, ...both, remove(payment))),
                [200, 'still_linked', 200],
            );
            assert.deepEqual(await areLive(booking, item, payment), [false, false, false]);
        });

        it('counts no link from a refused change, and one from a repeated change once', async () => {
            const { booking, item, customer } = suite;
            const payment = paymentOn(booking);
            const paying = change(2, payment);
            const results = await outcomes(
                change(1, paymentOn(booking), remove(customer)),
                paying,
                paying,
                change(3, edit(payment, { amount: 1 })),
                change(4, remove(payment)),
                change(5, remove(payment)),
                change(6, remove(booking)),
                change(7, remove(booking), remove(item)),
            );
            assert.deepEqual(results, ['still_linked', 200, 200, 200, 200, 200, 'still_linked', 200]);
        });

        it('follows a link that moves', async () => {
            const { category, dish } = suite;
            const other = create('category', { name_en: 'Sweets' });
            const move = change(1, other, edit(dish, { category_id: other.id }));
            const deletes = [change(2, remove(category)), change(3, remove(other))];
            assert.deepEqual(await outcomes(move, ...deletes), [200, 200, 'still_linked']);
        });

        it('brings back a linked record, what was deleted with it and what those link to', async () => {
            const { booking, item, dish, category, customer, all } = suite;
            const dropped = create('booking_item', item.fields);
            const started = new Date().toISOString();
            await outcomes(
                change(1, dropped),
                change(2, remove(dropped)),
                change(3, remove(booking), remove(item), remove(dropped)),
                change(4, remove(dish)),
                change(5, remove(category), remove(customer)),
                change(1, paymentOn(booking)),
                change(6, remove(booking), remove(item)),
            );
            assert.deepEqual(await areLive(...all, dropped), [true, true, true, true, true, false]);
            assert.ok((await suite.owner.read(category)).stamps.deleted_at >= started);
        });

        it('brings nothing back for history, a deleted record, an edit or a refused change', async () => {
            const { booking, item } = suite;
            const line = () => create('booking_log', { booking_id: booking.id });
            const gone = create('customer_payment', { ...paymentOn(booking).fields, deleted_at: minute(1) });
            const results = await outcomes(
                change(1, line()),
                change(2, remove(booking), remove(item)),
                change(3, line(), gone, edit(booking, { venue: 'Hall' })),
                change(4, paymentOn(booking), remove(suite.customer)),
            );
            assert.deepEqual(results, [200, 200, 200, 'still_linked']);
            assert.deepEqual(await areLive(booking, item, gone), [false, false, false]);
        });

        it('makes a dropped dish live when it is added again', async () => {
            await outcomes(change(1, remove(suite.item)), change(2, edit(suite.item, { deleted_at: null })));
            assert.deepEqual(await areLive(suite.item), [true]);
        });

        it('takes the delete of a record never seen, and stores nothing', async () => {
            const unseen = vendor();
            assert.deepEqual(await outcomes(change(1, remove(unseen))), [200]);
            assert.equal(await suite.owner.read(unseen), undefined);
        });

        it('keeps another account from reading, linking to or changing a record', async () => {
            const { server, owner, booking, customer } = suite;
            const stranger = await newOwner(server);
            const shared = change(1, vendor());
            await owner.push(shared);
            const before = await owner.pull();
            assert.deepEqual((await stranger.pull()).records, {});
            const writes = [
                paymentOn(booking),
                edit(booking, { venue: 'X' }),
                remove(booking),
                customer,
                remove(customer),
            ];
            const results = await stranger.outcomes(...writes.map((write) => change(5, write)), shared);
            assert.deepEqual(results, ['unknown_link', 'required', 200, 200, 200, 200]);
            assert.equal((await stranger.read(shared.writes[0])).owner_id, stranger.owner_id);
            assert.deepEqual(await owner.pull(), before);
        });
    });
}
