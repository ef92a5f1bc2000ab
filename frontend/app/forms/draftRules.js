import { isUuid } from '@catering/domain/records/fields.js';
import { LINKS_TO, TABLE_NAMES } from '@catering/domain/records/tables.js';

// A stored draft is a form's edits, its record's `id`, and `before`: what each edited value was when the form opened.

const LINKED_TABLES = TABLE_NAMES.filter((table) => LINKS_TO[table].length > 0);

export const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

export const editsBetween = (opening, typed) =>
    Object.fromEntries(Object.entries(typed).filter(([name, value]) => !isSame(value, opening[name])));

// A list holds ids, or lines that are told apart by their own id, else by their first link.
function keyOf(line) {
    if (typeof line !== 'object') return line;
    const link = Object.keys(line).find((name) => name.endsWith('_id'));
    return line.id ?? line[link] ?? JSON.stringify(line);
}

/** Two sets of changes to the list `before`, as one list in `mine`'s order. `mineWins` settles a line that both changed. */
export function mergeLines(before, mine, theirs, { mineWins = false } = {}) {
    const [was, my, their] = [before, mine, theirs].map((lines) => new Map(lines.map((line) => [keyOf(line), line])));
    const takesMine = (key) => (mineWins ? !isSame(my.get(key), was.get(key)) : isSame(their.get(key), was.get(key)));
    return [...new Set([...my.keys(), ...their.keys()])]
        .map((key) => (takesMine(key) ? my : their).get(key))
        .filter((line) => line !== undefined);
}

// Saving a link to a deleted record would bring that record back.
function namesDeleted(records, value) {
    if (value && typeof value === 'object') return Object.values(value).some((part) => namesDeleted(records, part));
    return isUuid(value) && LINKED_TABLES.some((table) => records.stored(table, value)?.deleted_at);
}

function restoredValue(records, typed, before, current) {
    if (!Array.isArray(typed) || !Array.isArray(current))
        return isSame(before ?? current, current) && !namesDeleted(records, typed) ? typed : current;
    const merged = before ? mergeLines(before, typed, current) : typed;
    return merged.filter((line) => current.includes(line) || !namesDeleted(records, line));
}

/**
 * What a stored draft still adds to a form that opens on `opening`, as `{ edits, isOutdated }`. A value or a line that
 * has changed since the draft was typed stays as it is now, and `isOutdated` says that some typing gave way to it.
 * A value with no `before` is taken as it was typed.
 */
export function restoreDraft(records, { id, before = {}, ...typed }, opening) {
    const restored = Object.fromEntries(
        Object.entries(typed).map(([name, value]) => [
            name,
            restoredValue(records, value, before[name], opening[name]),
        ]),
    );
    const gaveWay = (name) =>
        Array.isArray(typed[name])
            ? typed[name].some((line) => !restored[name].some((kept) => isSame(kept, line)))
            : !isSame(typed[name], restored[name]);
    return { edits: editsBetween(opening, restored), isOutdated: Object.keys(typed).some(gaveWay) };
}

/** For an edit's draft that holds no `before`: it may then change and add lines, but erases none. */
export function withBefore(draft, opening) {
    const lists = Object.keys(draft).filter((name) => Array.isArray(opening[name]));
    const known = (name) => opening[name].filter((line) => draft[name].map(keyOf).includes(keyOf(line)));
    return { before: Object.fromEntries(lists.map((name) => [name, known(name)])), ...draft };
}

const withoutDays = (key) => key.replace(/"\d{4}-\d\d-\d\d"/g, '');

/** The name that a form's draft is stored under: `key`, or one that differs only in the day that the form started on. */
export const storedKey = (drafts, key) =>
    drafts[key]
        ? key
        : (Object.keys(drafts).find((one) => drafts[one] && withoutDays(one) === withoutDays(key)) ?? key);
