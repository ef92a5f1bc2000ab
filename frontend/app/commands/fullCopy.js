import { readFullCopy } from '@catering/domain/records/fullCopy.js';
import Refusal from '@catering/domain/records/Refusal.js';
import { TABLE_NAMES, TABLES } from '@catering/domain/records/tables.js';
import { queueAhead } from '../store/queue.js';
import { changesToSendBack } from '../store/sendBack.js';
import { correctedTime } from '../store/time.js';
import { joinSettings } from './settings.js';

// Signing up saves the language, and a deleted booking leaves its history.
const BOOKS = TABLE_NAMES.filter((table) => table !== 'settings' && !TABLES[table].appendOnly);

/** The copy's live records that the account has since deleted, marked as live again at `now`. */
function revived(copy, records, now) {
    const rowsOf = (table) =>
        copy
            .all(table)
            .filter(({ id }) => records.stored(table, id)?.deleted_at)
            .map((row) => ({ ...row, stamps: { ...row.stamps, deleted_at: now } }));
    return Object.fromEntries(TABLE_NAMES.map((table) => [table, rowsOf(table)]));
}

/** Loads a full copy into an account that holds nothing else, so a load that was cut short can be repeated. */
export const loadFullCopy =
    (text) =>
    async (dispatch, getState, { clock, inTurn, sync }) => {
        await inTurn(async () => {
            const { ownerId, confirmed, records } = getState().replica;
            if (!ownerId) throw new Refusal('signed_out');
            const copy = readFullCopy(text);
            if (BOOKS.some((table) => records.all(table).some(({ id }) => !copy.get(table, id))))
                throw new Refusal('account_not_empty');
            const now = new Date(correctedTime(getState(), clock.now()) + 1000).toISOString();
            await dispatch(queueAhead(changesToSendBack(copy.withRows(revived(copy, records, now)), confirmed)));
        });
        await dispatch(joinSettings());
        sync.wake();
    };
