import { command } from './command.js';

/** `{ id, isClosed }`. Saving a booking that was begun from a note closes it too. */
export const closeCall = command(({ change, now }, { id, isClosed }) => {
    change.put('call_note', id, { closed_at: isClosed ? now : null });
});
