import { lockAccount, updateAccount } from '../../database/accounts.js';
import { addIssued } from '../../database/history.js';
import { recordQueries } from '../../database/records.js';
import ApiError from '../ApiError.js';
import { freePhotos, TABLES_WITH_PHOTOS } from '../media/photos.js';
import { applyChange } from './applyChange.js';
import { hasGoneBack, readHead } from './epoch.js';
import { readChange } from './readChange.js';
import { stampToText } from './stamp.js';
import WorkingSet from './WorkingSet.js';

const ACCEPTED = { status: 200 };
const BYTES_PER_APPLIED_ID = 80;

async function workingSetFor(queries, changes) {
    const written = [];
    const linked = [];
    const deleted = [];
    for (const { writes } of changes) {
        for (const { key, links, fields } of writes) {
            written.push(key);
            for (const { target } of links) linked.push(target);
            if (fields.deleted_at) deleted.push(key);
        }
    }
    const records = new WorkingSet(queries);
    await records.load(written);
    await records.loadDeletions(linked);
    await records.loadHoldsOn(deleted);
    return records;
}

async function attempt(records, change, context) {
    try {
        if (change.refusal) throw change.refusal;
        if (context.isFull) throw new ApiError('account_full');
        await applyChange(records, change, context);
        records.keepDraft();
        return ACCEPTED;
    } catch (refusal) {
        if (!(refusal instanceof ApiError)) throw refusal;
        records.dropDraft();
        return { status: refusal.status, ...refusal.body };
    }
}

/** Applies a phone's queue in order, in one transaction, and resolves after its commit to the reply. */
export async function pushChanges(sql, ownerId, { changes: sent, ...heard }, { recordBytesPerAccount }) {
    return sql.transaction().execute(async (transaction) => {
        // The lock makes stamps commit in the order they were issued, so a reader's cursor never passes an unseen row.
        const account = await lockAccount(transaction, ownerId);
        if (!account) throw new ApiError('unauthorized');
        const head = await readHead(transaction, ownerId);
        // These changes build on records that a restore may have taken away, and that the phone must send back first.
        if ((heard.epoch ?? head.epoch) !== head.epoch || (await hasGoneBack(transaction, head, heard)))
            throw new ApiError('epoch_changed');
        const now = new Date().toISOString();
        const changes = sent.map((change) => readChange(change, now));

        const queries = recordQueries(transaction, ownerId);
        const repeats = await queries.appliedAmong(changes.map(({ id }) => id));
        const appliedBefore = new Set(repeats.map(({ id }) => id));
        const appliedNow = new Set();
        const records = await workingSetFor(queries, changes);

        const recordBytes = Number(account.record_bytes);
        const context = { ownerId, now, isFull: recordBytes >= recordBytesPerAccount };

        const results = [];
        for (const [index, change] of changes.entries()) {
            const isRepeat = appliedBefore.has(change.id) || appliedNow.has(change.id);
            const outcome = isRepeat ? ACCEPTED : await attempt(records, change, context);
            if (!isRepeat && outcome === ACCEPTED) appliedNow.add(change.id);
            results.push({ id: sent[index].id, ...outcome });
        }

        const { first, last, addedBytes, format } = await records.save(head.lastStamp, now);
        if (first) await addIssued(transaction, ownerId, { first, last });
        await freePhotos(transaction, ownerId, records.editsIn(TABLES_WITH_PHOTOS));
        await queries.markApplied([...appliedNow]);
        await updateAccount(transaction, ownerId, {
            last_stamp: last,
            format: Math.max(head.format, format),
            record_bytes: recordBytes + addedBytes + appliedNow.size * BYTES_PER_APPLIED_ID,
        });
        return { results, epoch: head.epoch, seen: stampToText(last) };
    });
}
