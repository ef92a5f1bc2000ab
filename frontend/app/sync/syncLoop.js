import Refusal from '@catering/domain/records/Refusal.js';
import pLimit from 'p-limit';
import { readStorage } from '../store/opening.js';
import { phoneChanged } from '../store/phone.js';
import { createExchange } from './exchange.js';
import { createTidyUp } from './tidyUp.js';

const POLL_MS = 20_000;
const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 60_000;

// The spread keeps every phone from coming back at once after an outage.
const retryDelay = (failures) =>
    Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LAST_RETRY_MS) * (1 + Math.random() / 4);

/** Runs one round at a time. Between `start()` and `stop()` it does so by itself; `now()` works at any time. */
export function createSyncLoop(store, extra, afterPaint = (job) => job()) {
    const { dispatch, getState } = store;
    const inTurn = pLimit(1);
    const tidyUp = createTidyUp(store, extra);
    let current = {};
    let upcoming = null;
    let running = false;
    let failures = 0;
    let timer;

    function exchange() {
        const { token } = extra.credentials;
        const { ownerId } = getState().replica;
        const isCurrent = () => token === extra.credentials.token && ownerId === getState().replica.ownerId;
        if (!current.isCurrent?.()) current = { isCurrent, ...createExchange(store, extra, isCurrent) };
        return current;
    }

    async function round() {
        upcoming = null;
        clearTimeout(timer);
        try {
            if (!getState().phone.opened) await dispatch(readStorage());
            const isSignedIn = !!getState().replica.ownerId;
            if (isSignedIn) {
                dispatch(phoneChanged({ syncing: true }));
                await exchange().round();
            }
            await tidyUp();
            failures = 0;
            dispatch(phoneChanged({ syncFault: null }));
            return isSignedIn;
        } catch (error) {
            failures += 1;
            // The server is asked at once why it refused this phone.
            if (error.code === 'session_expired') await tidyUp().catch(() => {});
            else dispatch(phoneChanged({ syncFault: error.code ?? null }));
            if (error instanceof Refusal) return false;
            throw error;
        } finally {
            dispatch(phoneChanged({ syncing: false }));
            if (running) timer = setTimeout(wake, failures ? retryDelay(failures) : POLL_MS);
        }
    }

    /** Resolves, with whether it got through, when a round that began after this call has ended. */
    const now = () => (upcoming ??= inTurn(round));

    // What woke it, a save or the app's opening, is shown first.
    function wake() {
        if (running) afterPaint(now);
    }

    return {
        now,
        tidyUp,
        wake,
        start() {
            running = true;
            failures = 0;
            wake();
        },
        stop() {
            running = false;
            clearTimeout(timer);
        },
    };
}
