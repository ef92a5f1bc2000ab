import { layOver } from '@catering/domain/records/overlay.js';
import { recordSet } from '@catering/domain/records/recordSet.js';
import { createAction } from '@reduxjs/toolkit';

// The signed-in owner's data. `records` is always `confirmed` with the waiting changes of `outbox` laid over it.
// This reducer is plain, not Immer's, which would walk and freeze every record.

export const replicaOpened = createAction('replica/opened');
export const replicaClosed = createAction('replica/closed');
export const changeQueued = createAction('replica/changeQueued');
export const outboxReplaced = createAction('replica/outboxReplaced');
export const pulled = createAction('replica/pulled');
export const draftSet = createAction('replica/draftSet');

const NOTHING = recordSet();
const CLOSED = {
    ownerId: null,
    confirmed: NOTHING,
    cursor: null, // { next, epoch, syncedAt }, once a first sync has ended
    outbox: [],
    settled: [], // the changes that the last pull confirmed, to be taken off the disk after its records are on it
    drafts: {},
    records: NOTHING,
};

export const isWaiting = (change) => !change.refusal;
/** Made by someone's hand, unlike what the phone sends back to a restored server. */
export const isUnreviewed = (change) => !change.sent_back && isWaiting(change);

// What is sent back after a restore goes first, whatever another tab has queued meanwhile.
const byOrder = (a, b) => Number(!a.sent_back) - Number(!b.sent_back) || a.order - b.order || (a.id < b.id ? -1 : 1);

function laidOver(replica) {
    const outbox = [...replica.outbox].sort(byOrder);
    return { ...replica, outbox, records: layOver(replica.confirmed, outbox.filter(isWaiting), replica.ownerId) };
}

const REDUCERS = {
    [replicaOpened.type]: (_, stored) => laidOver({ ...CLOSED, ...stored }),
    [replicaClosed.type]: () => CLOSED,
    [changeQueued.type]: (replica, change) => ({
        ...replica,
        outbox: [...replica.outbox, change],
        records: layOver(replica.records, [change], replica.ownerId),
    }),
    [outboxReplaced.type]: (replica, outbox) => laidOver({ ...replica, outbox }),
    [pulled.type]: (replica, { confirmed, cursor, settled }) => {
        if (confirmed === replica.confirmed && settled.length === 0) return { ...replica, cursor };
        const done = new Set(settled);
        const outbox = replica.outbox.filter((change) => !done.has(change.id));
        return laidOver({ ...replica, confirmed, cursor, settled, outbox });
    },
    [draftSet.type]: (replica, { key, value }) => ({ ...replica, drafts: { ...replica.drafts, [key]: value } }),
};

export const replicaReducer = (replica = CLOSED, { type, payload }) => REDUCERS[type]?.(replica, payload) ?? replica;
