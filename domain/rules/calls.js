import { cached } from '../values/caches.js';
import { ascending, descending } from './sorting.js';

const soonestFirst = ascending(
    (note) => note.call_back_on ?? '9999',
    (note) => note.created_at,
    (note) => note.id,
);

const openNotes = cached((notes) => notes.filter((note) => !note.closed_at).sort(soonestFirst));

/** The open call notes as `{ due, later }`: those whose day has come, and the rest with the undated ones last. */
export function openCalls(records, today) {
    const open = openNotes(records.all('call_note'));
    const due = open.filter((note) => note.call_back_on && note.call_back_on <= today);
    return { due, later: open.slice(due.length) };
}

export const closedCalls = (records) =>
    records
        .all('call_note')
        .filter((note) => note.closed_at)
        .sort(descending((note) => note.closed_at));
