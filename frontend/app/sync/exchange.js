import Refusal from '@catering/domain/records/Refusal.js';
import { recordSet } from '@catering/domain/records/recordSet.js';
import { isWaiting, pulled } from '../store/account.js';
import { putChanges } from '../store/queue.js';
import { inBatches } from './batches.js';
import { changesToSendBack } from './sendBack.js';

// A whole push refused with one of these will never go through; any other failure only pauses the queue.
const HOPELESS = [400, 413];

/**
 * One sign-in's talk with the server. `round()` pushes the outbox and pulls; when it fails, the next one carries on
 * from the batch or page where it stopped. It does nothing more once `isCurrent()` is false.
 */
export function createExchange({ dispatch, getState }, { api, clock, flush, inTurn, newId }, isCurrent) {
    // The server's result for each pushed change. It is acted on only after a pull, which brings the change's records
    // and shows that the server has not been restored meanwhile.
    const answers = new Map();
    let pulling = null;
    let afresh = false;

    const unanswered = () => getState().account.outbox.filter((change) => isWaiting(change) && !answers.has(change.id));

    async function call(request) {
        if (!isCurrent()) throw new Refusal('signed_out');
        return request();
    }

    async function push(changes) {
        try {
            const { results } = await call(() => api.post('/sync', { changes }));
            if (results?.length !== changes.length) throw new Refusal('server_error');
            for (const result of results) answers.set(result.id, result);
        } catch (error) {
            if (!HOPELESS.includes(error.status)) throw error;
            if (changes.length === 1) return answers.set(changes[0].id, { status: error.status, error: error.code });
            const half = Math.ceil(changes.length / 2);
            await push(changes.slice(0, half));
            await push(changes.slice(half));
        }
    }

    async function pull() {
        const { cursor } = getState().account;
        if (afresh || !pulling) pulling = { since: afresh ? null : cursor?.next, epoch: cursor?.epoch, rows: {} };
        afresh = false;
        for (let more = true; more;) {
            const page = await call(() => api.get('/sync', { params: { since: pulling.since } }));
            // A Wi-Fi login page also answers 200.
            if (!page?.records || !page.epoch) throw new Refusal('server_error');
            if (pulling.epoch && page.epoch !== pulling.epoch) {
                answers.clear();
                pulling = { since: null, epoch: page.epoch, rows: {} };
                continue;
            }
            for (const table in page.records)
                pulling.rows[table] = (pulling.rows[table] ?? []).concat(page.records[table]);
            Object.assign(pulling, { since: page.next, epoch: page.epoch });
            more = page.more;
        }
    }

    function sendBack({ confirmed: held, outbox }, restored) {
        const changes = changesToSendBack(held, restored);
        const first = (outbox[0]?.order ?? 0) - changes.length;
        return putChanges(changes.map((change, at) => ({ id: newId(), ...change, order: first + at, refusal: null })));
    }

    async function settle() {
        if (!isCurrent()) return;
        const { account, phone } = getState();
        const { since, epoch, rows } = pulling;
        const isRestored = account.cursor && account.cursor.epoch !== epoch;
        const confirmed = (isRestored ? recordSet() : account.confirmed).withRows(rows);
        if (isRestored) await dispatch(sendBack(account, confirmed));

        const settled = [];
        const refused = [];
        for (const change of account.outbox) {
            const answer = answers.get(change.id);
            if (answer?.status === 200) settled.push(change.id);
            else if (answer) refused.push({ ...change, refusal: { error: answer.error, field: answer.field } });
        }
        await dispatch(putChanges(refused));
        const syncedAt = new Date(clock.now() + phone.clockOffset).toISOString();
        dispatch(pulled({ confirmed, cursor: { next: since, epoch, syncedAt }, settled }));
        answers.clear();
        pulling = null;
    }

    return {
        async round() {
            do {
                for (const batch of inBatches(unanswered())) await push(batch);
                await pull();
                await inTurn(settle);
                await flush();
            } while (isCurrent() && unanswered().length > 0);
        },

        pullAfresh() {
            afresh = true;
        },
    };
}
