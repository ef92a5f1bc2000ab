import { dayOf } from '@catering/domain/values/day.js';
import { phoneChanged } from './phone.js';

const MINUTE_MS = 60_000;
const MONTH_MS = 30 * 86_400_000;

/** The server's time as best this phone knows it, in milliseconds, and never before the last sync. */
export function correctedTime({ phone: { clockOffset }, replica: { cursor } }, phoneTime) {
    const syncedAt = Date.parse(cursor?.syncedAt) || 0;
    // The owner may have put the clock right while offline, and the old offset would then put it out again.
    const wasSetBack = phoneTime + clockOffset < syncedAt - MINUTE_MS;
    const wasSetForward = clockOffset > MONTH_MS && syncedAt > 0 && phoneTime > syncedAt - MINUTE_MS;
    const time = wasSetBack || wasSetForward ? phoneTime : phoneTime + clockOffset;
    return time < syncedAt - MINUTE_MS ? syncedAt : time;
}

export const checkDay =
    () =>
    (dispatch, getState, { clock }) =>
        dispatch(phoneChanged({ today: dayOf(new Date(correctedTime(getState(), clock.now()))) }));
