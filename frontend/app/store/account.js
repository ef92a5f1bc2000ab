import { layOver } from '@catering/domain/records/overlay.js';
import { recordSet } from '@catering/domain/records/recordSet.js';
import { createAction } from '@reduxjs/toolkit';

// The signed-in owner's data. `records` is always `confirmed` with the waiting changes of `outbox` laid over it.
// This reducer is plain, not Immer's, which would walk and freeze every record.

export const accountOpened = createAction('account/opened');
export const accountClosed = createAction('account/closed');
export const changeQueued = createAction('account/changeQueued');
export const outboxReplaced = createAction('account/outboxReplaced');
export const pulled = createAction('account/pulled');
export const draftSet = createAction('account/draftSet');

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

// What is sent back after a restore goes first, whatever another tab has queued meanwhile.
const byOrder = (a, b) => Number(!a.sent_back) - Number(!b.sent_back) || a.order - b.order || (a.id < b.id ? -1 : 1);

function laidOver(account) {
    const outbox = [...account.outbox].sort(byOrder);
    return { ...account, outbox, records: layOver(account.confirmed, outbox.filter(isWaiting), account.ownerId) };
}

const REDUCERS = {
    [accountOpened.type]: (_, stored) => laidOver({ ...CLOSED, ...stored }),
    [accountClosed.type]: () => CLOSED,
    [changeQueued.type]: (account, change) => ({
        ...account,
        outbox: [...account.outbox, change],
        records: layOver(account.records, [change], account.ownerId),
    }),
    [outboxReplaced.type]: (account, outbox) => laidOver({ ...account, outbox }),
    [pulled.type]: (account, { confirmed, cursor, settled }) => {
        if (confirmed === account.confirmed && settled.length === 0) return { ...account, cursor };
        const done = new Set(settled);
        const outbox = account.outbox.filter((change) => !done.has(change.id));
        return laidOver({ ...account, confirmed, cursor, settled, outbox });
    },
    [draftSet.type]: (account, { key, value }) => ({ ...account, drafts: { ...account.drafts, [key]: value } }),
};

export const accountReducer = (account = CLOSED, { type, payload }) => REDUCERS[type]?.(account, payload) ?? account;
