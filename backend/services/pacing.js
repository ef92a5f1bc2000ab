import { setTimeout as sleep } from 'node:timers/promises';
import * as attempts from '../database/attempts.js';
import ApiError from './ApiError.js';
import { hashToken } from './secrets.js';

const HOUR_MS = 3_600_000;
const FREE_GUESSES = 10;
const LONGEST_GAP_STEPS = 8;
const LONGEST_WAIT_STEPS = 12;

export function pacingService(sql, { signUpsPerHour, guessStepMs = 1000 }) {
    /** Counts one attempt before it is made, so that a burst is counted too. `plan` gives its columns, or throws. */
    async function count(key, plan) {
        const now = Date.now();
        await attempts.removeExpiredAttempts(sql, now);
        return sql.transaction().execute(async (transaction) => {
            const tally = await attempts.lockAttempts(transaction, key, now + HOUR_MS);
            const columns = plan(tally, now);
            await attempts.updateAttempts(transaction, key, { count: tally.count + 1, ...columns });
            return columns;
        });
    }

    function nextTurn({ count: earlier, lastAt }, now) {
        const steps = earlier < FREE_GUESSES ? 0 : Math.min(2 ** (earlier - FREE_GUESSES), LONGEST_GAP_STEPS);
        const turn = Math.max(now, lastAt + steps * guessStepMs);
        if (turn - now > LONGEST_WAIT_STEPS * guessStepMs) throw new ApiError('too_many_attempts');
        return { last_at: turn, expires_at: turn + HOUR_MS };
    }

    return {
        countSignUp: (address) =>
            count(hashToken(`sign-up/${address}`), (tally) => {
                if (tally.count >= signUpsPerHour) throw new ApiError('too_many_attempts');
                return {};
            }),

        /**
         * Resolves to `isRight()`, after a wait once this address has guessed wrong too often at this account.
         * Guesses wait their turn rather than being shut out, since a mobile network puts strangers behind the owner's address.
         */
        async guess(ownerId, address, isRight) {
            const key = hashToken(`password/${ownerId}/${address}`);
            const wait = (await count(key, nextTurn)).last_at - Date.now();
            if (wait > 0) await sleep(wait);
            if (!(await isRight())) return false;
            await attempts.removeAttempts(sql, key);
            return true;
        },
    };
}
