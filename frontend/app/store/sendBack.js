import { fieldTime } from '@catering/domain/records/merge.js';
import { TABLE_NAMES, TABLES } from '@catering/domain/records/tables.js';
import { groupBy } from '@catering/domain/values/collections.js';

const NOT_FIELDS = new Set(['id', 'owner_id', 'created_at', 'updated_at', 'stamps', 'deleted_at']);

// Even with the longest notes, this many writes fit one request.
const WRITES_PER_CHANGE = 250;

/** Writes, each with its `time`, as changes from the earliest to the latest. */
function asChanges(timedWrites) {
    const changes = [];
    for (const { time, ...write } of timedWrites.sort((a, b) => Date.parse(a.time) - Date.parse(b.time))) {
        const last = changes[changes.length - 1];
        if (last?.updated_at === time && last.writes.length < WRITES_PER_CHANGE) last.writes.push(write);
        else changes.push({ updated_at: time, writes: [write] });
    }
    return changes;
}

/** The timed writes that would bring the server's copy of a record, if it has one, up to this phone's `row`. */
function writesFor(table, row, theirs) {
    const write = (time, names) => ({
        time,
        table,
        id: row.id,
        fields: Object.fromEntries(names.map((name) => [name, row[name]])),
    });
    // An earlier value can still win, over a field that another phone left blank when it made the same derived record.
    const isNews = (name) =>
        !theirs ||
        fieldTime(row, name) > fieldTime(theirs, name) ||
        (row[name] !== theirs[name] && !theirs.stamps?.[name]);

    const names = Object.keys(row).filter((name) => !NOT_FIELDS.has(name));
    // A deleted record is made deleted: made live, it would bring back whatever it links to.
    const filled = [...names, ...(theirs ? [] : ['deleted_at'])].filter((name) => row[name] !== null);
    const edited = names.filter((name) => row.stamps?.[name] && isNews(name));
    // A value older than its record came with another phone's creation of it, and only as such beats a blank number.
    const required = names.filter((name) => TABLES[table]?.fields[name]?.required);
    const wasDeleted = row.deleted_at || row.stamps?.deleted_at || theirs?.deleted_at;
    const standingAt = fieldTime(row, 'deleted_at');
    const isStandingNews = wasDeleted && (!theirs || standingAt > fieldTime(theirs, 'deleted_at'));
    return {
        creation: theirs?.created_at === row.created_at ? [] : [write(row.created_at, filled)],
        edits: [...new Set(edited.map((name) => fieldTime(row, name)))].map((time) =>
            write(time, [
                ...edited.filter((name) => fieldTime(row, name) === time),
                ...(time < row.created_at ? required : []),
            ]),
        ),
        standing: isStandingNews ? [write(standingAt, ['deleted_at'])] : [],
    };
}

/**
 * What was deleted in one action goes back as one change, so that a refusal leaves no booking without its dishes.
 * Each comes after the deletes of the records that link to it on the server.
 */
function asDeletes(restored, timedWrites) {
    const timeOf = ({ time }) => time;
    const linksOf = ({ table, id, time }) =>
        (TABLES[table]?.links ?? []).map(({ field }) => ({ time, target: restored.stored(table, id)?.[field] }));
    const together = groupBy(timedWrites, timeOf);
    const holders = groupBy(timedWrites.flatMap(linksOf), ({ target }) => target);
    const changes = [];
    function add(time) {
        const writes = together.get(time);
        if (!together.delete(time)) return;
        for (const { id } of writes) holders.get(id)?.map(timeOf).forEach(add);
        changes.push({ updated_at: time, writes: writes.map(({ table, id, fields }) => ({ table, id, fields })) });
    }
    [...together.keys()].sort().forEach(add);
    return changes;
}

/**
 * The changes that give a restored server what this phone `held` and the server lacks, each field under its own time.
 * Their order is such that no link is missing, blocks a delete, or brings back a record that should stay deleted:
 * the live records, linked tables first; the deletes; then the edits to deleted records.
 */
export function changesToSendBack(held, restored) {
    const [living, deletes, lastEdits] = [[], [], []];
    for (const table of new Set([...TABLE_NAMES, ...Object.keys(held.tables)])) {
        const [live, deleted] = [[], []];
        for (const row of held.tables[table]?.everyRow() ?? [])
            (row.deleted_at ? deleted : live).push(writesFor(table, row, restored.stored(table, row.id)));
        const changes = (records, part) => asChanges(records.flatMap((writes) => writes[part]));
        living.push(changes([...live, ...deleted], 'creation'), changes(live, 'edits'), changes(live, 'standing'));
        deletes.push(deleted.flatMap(({ standing }) => standing));
        lastEdits.push(changes(deleted, 'edits'));
    }
    return [...living, asDeletes(restored, deletes.flat()), ...lastEdits].flat();
}
