import { FORMAT } from '@catering/domain/records/format.js';
import Refusal from '@catering/domain/records/Refusal.js';
import { pinLanguage } from '../store/language.js';
import { noteOnSession } from '../store/opening.js';
import { phoneChanged } from '../store/phone.js';
import { putChanges, queueAhead } from '../store/queue.js';
import { isWaiting, pulled } from '../store/replica.js';
import { changesToSendBack } from '../store/sendBack.js';
import { checkDay } from '../store/time.js';
import { BATCH_BYTES, firstBatch, FEWEST_BATCH_BYTES } from './batches.js';
import Pulling from './Pulling.js';

// A whole push refused so will never go through; any other failure only pauses the queue. A proxy too can answer 413.
const isHopeless = ({ status, code }) => status === 413 || (status === 400 && code !== 'server_error');

/**
 * One sign-in's talk with the server. `round()` pushes the outbox and pulls; when it fails, the next one carries on
 * from the batch or page where it stopped. It does nothing more once `isCurrent()` is false.
 */
export function createExchange({ dispatch, getState }, { api, cache, clock, disk, flush, inTurn }, isCurrent) {
    // The server's result for each pushed change. It is acted on only after a pull, which brings the change's records
    // and shows that the server has not been restored meanwhile.
    const answers = new Map();
    let pushed = null; // the `{ epoch, seen }` of the last push
    let pulling = null;
    let batchBytes = BATCH_BYTES;

    function unanswered() {
        const { phone, replica } = getState();
        return phone.needsReview ? [] : replica.outbox.filter((change) => isWaiting(change) && !answers.has(change.id));
    }

    function forgetAnswers() {
        answers.clear();
        pushed = null;
    }

    /** The latest of the server's stamps that this phone relies on. A server that never issued it has gone back. */
    function reliedOn(epoch) {
        const { cursor } = getState().replica;
        const heard = [
            { epoch: cursor?.epoch, seen: cursor?.next },
            pushed,
            { epoch: pulling?.epoch, seen: pulling?.since },
        ].filter((one) => one?.seen);
        const under = epoch ?? heard[0]?.epoch;
        const stamps = heard.filter((one) => one.epoch === under).map(({ seen }) => seen);
        return { epoch: under, seen: stamps.sort().pop() };
    }

    async function call(request) {
        if (!isCurrent()) throw new Refusal('signed_out');
        return request();
    }

    async function push(changes) {
        try {
            const { results, epoch, seen } = await call(() => api.post('/sync', { changes, ...reliedOn() }));
            changes.forEach(({ id }, at) => answers.set(id, results[at]));
            pushed = { epoch, seen };
        } catch (error) {
            // A slow link takes a batch into its buffers at once, and then seems silent until it has all gone.
            if (error.wentSilent) batchBytes = Math.max(FEWEST_BATCH_BYTES, batchBytes / 4);
            if (!isHopeless(error)) throw error;
            if (changes.length === 1) {
                const code = error.code === 'server_error' ? 'request_too_large' : error.code;
                return answers.set(changes[0].id, { status: error.status, error: code });
            }
            const half = Math.ceil(changes.length / 2);
            await push(changes.slice(0, half));
            await push(changes.slice(half));
        }
    }

    async function pushAll() {
        try {
            // Each batch is chosen only when its turn comes, since the owner may discard a change meanwhile.
            for (let batch; (batch = firstBatch(unanswered(), batchBytes)).length > 0;) await push(batch);
            batchBytes = BATCH_BYTES;
        } catch (error) {
            // The server was restored. The queue waits behind the records that it builds on, which the pull will find.
            if (error.code !== 'epoch_changed') throw error;
        }
    }

    // A pull is worth nothing once another tab has replaced the records that it began from.
    const isPullOutdated = () => pulling?.from !== getState().replica.cursor || (cache.isDamaged && !pulling.isWhole);

    async function startPull(epoch, since) {
        const { ownerId, cursor } = getState().replica;
        pulling = await Pulling.start({ clock, disk, ownerId }, { from: cursor, epoch, since });
    }

    async function nextPage(params) {
        const noteAge = (tooOldAt) => inTurn(() => isCurrent() && dispatch(noteOnSession({ tooOldAt })));
        try {
            const page = await call(() => api.get('/sync', { params }));
            if (getState().phone.tooOldAt) await noteAge(null);
            return page;
        } catch (error) {
            if (error.code === 'update_required') await noteAge(FORMAT);
            await pulling.store();
            throw error;
        }
    }

    async function pull() {
        const { cursor } = getState().replica;
        if (isPullOutdated()) await startPull(cursor?.epoch, cache.isDamaged ? null : cursor?.next);
        for (let more = true; more;) {
            const { count, total } = pulling;
            if (!cursor && total && isCurrent()) dispatch(phoneChanged({ fetched: { count, total } }));
            const askedAt = clock.now();
            const heard = reliedOn(pulling.epoch);
            const page = await nextPage({ ...pulling.query, ...heard });
            if (pushed && page.epoch !== pushed.epoch) forgetAnswers();
            if (heard.epoch && page.epoch !== heard.epoch) {
                await startPull(page.epoch, null);
                continue;
            }
            pulling.add(page, clock.now() - askedAt);
            more = page.more;
        }
    }

    async function settle() {
        if (!isCurrent()) return;
        const { replica, phone } = getState();
        const { since, epoch, inbox, isWhole } = pulling;
        const isRestored = replica.cursor && replica.cursor.epoch !== epoch;
        const confirmed = inbox.applyTo(replica.confirmed);
        // Asked only now, since merging the rows can be what finds a damaged bucket.
        if (isPullOutdated()) return;
        if (isRestored) await dispatch(queueAhead(changesToSendBack(replica.confirmed, confirmed)));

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
        forgetAnswers();
        pulling = null;
        await dispatch(pinLanguage());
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
