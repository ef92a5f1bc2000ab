import Refusal from '@catering/domain/records/Refusal.js';
import { isWaiting, pulled } from '../store/replica.js';
import { createInbox } from '../store/inbox.js';
import { putChanges } from '../store/queue.js';
import { checkDay } from '../store/time.js';
import { firstBatch } from './batches.js';
import { changesToSendBack } from './sendBack.js';

// A whole push refused with one of these will never go through; any other failure only pauses the queue.
const HOPELESS = [400, 413];

/**
 * One sign-in's talk with the server. `round()` pushes the outbox and pulls; when it fails, the next one carries on
 * from the batch or page where it stopped. It does nothing more once `isCurrent()` is false.
 */
export function createExchange({ dispatch, getState }, { api, cache, clock, flush, inTurn, newId }, isCurrent) {
    // The server's result for each pushed change. It is acted on only after a pull, which brings the change's records
    // and shows that the server has not been restored meanwhile.
    const answers = new Map();
    let pulling = null;

    const unanswered = () => getState().replica.outbox.filter((change) => isWaiting(change) && !answers.has(change.id));

    async function call(request) {
        if (!isCurrent()) throw new Refusal('signed_out');
        return request();
    }

    async function push(changes) {
        try {
            const epoch = getState().replica.cursor?.epoch;
            const reply = await call(() => api.post('/sync', { changes, epoch }));
            if (reply?.results?.length !== changes.length) throw new Refusal('server_error');
            changes.forEach(({ id }, at) => answers.set(id, reply.results[at]));
        } catch (error) {
            if (!HOPELESS.includes(error.status)) throw error;
            if (changes.length === 1) return answers.set(changes[0].id, { status: error.status, error: error.code });
            const half = Math.ceil(changes.length / 2);
            await push(changes.slice(0, half));
            await push(changes.slice(half));
        }
    }

    async function pushAll() {
        try {
            // Each batch is chosen only when its turn comes, since the owner may discard a change meanwhile.
            for (let batch; (batch = firstBatch(unanswered())).length > 0;) await push(batch);
        } catch (error) {
            // The server was restored. The queue waits behind the records that it builds on, which the pull will find.
            if (error.code !== 'epoch_changed') throw error;
        }
    }

    // A pull is worth nothing once another tab has replaced the records that it began from.
    const isPullOutdated = () => pulling?.from !== getState().replica.cursor || (cache.isDamaged && !pulling.isWhole);

    function startPull(epoch, since) {
        pulling = { from: getState().replica.cursor, epoch, since, isWhole: !since, inbox: createInbox(!since) };
    }

    async function pull() {
        const { cursor } = getState().replica;
        if (isPullOutdated()) startPull(cursor?.epoch, cache.isDamaged ? null : cursor?.next);
        for (let more = true; more;) {
            const page = await call(() => api.get('/sync', { params: { since: pulling.since } }));
            // A Wi-Fi login page also answers 200.
            if (!page?.records || !page.epoch) throw new Refusal('server_error');
            if (pulling.epoch && page.epoch !== pulling.epoch) {
                answers.clear();
                startPull(page.epoch, null);
                continue;
            }
            pulling.inbox.add(page.records);
            Object.assign(pulling, { since: page.next, epoch: page.epoch });
            more = page.more;
        }
    }

    function sendBack({ confirmed: held, outbox }, restored) {
        const changes = changesToSendBack(held, restored);
        const first = (outbox[0]?.order ?? 0) - changes.length;
        return putChanges(
            changes.map((change, at) => ({
                id: newId(),
                ...change,
                sent_back: true,
                order: first + at,
                refusal: null,
            })),
        );
    }

    async function settle() {
        if (!isCurrent()) return;
        const { replica, phone } = getState();
        const { since, epoch, inbox, isWhole } = pulling;
        const isRestored = replica.cursor && replica.cursor.epoch !== epoch;
        const confirmed = inbox.applyTo(replica.confirmed);
        // Asked only now, since merging the rows can be what finds a damaged bucket.
        if (isPullOutdated()) return;
        if (isRestored) await dispatch(sendBack(replica, confirmed));

        const settled = [];
        const refused = [];
        for (const change of replica.outbox) {
            const answer = answers.get(change.id);
            if (answer?.status === 200) settled.push(change.id);
            else if (answer) refused.push({ ...change, refusal: { error: answer.error, field: answer.field } });
        }
        await dispatch(putChanges(refused));
        const syncedAt = new Date(clock.now() + phone.clockOffset).toISOString();
        if (isWhole) cache.isDamaged = false;
        dispatch(pulled({ confirmed, cursor: { next: since, epoch, syncedAt }, settled }));
        dispatch(checkDay());
        answers.clear();
        pulling = null;
    }

    return {
        async round() {
            do {
                await pushAll();
                await pull();
                await inTurn(settle);
                await flush();
            } while (isCurrent() && (pulling || unanswered().length > 0));
        },
    };
}
