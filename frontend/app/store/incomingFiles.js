import { KEYS, parseStored } from './diskFormat.js';

// The pages of a whole pull that has not ended. They lie among the buckets, so storing the pull clears them away.

// Android cannot read back a value of over 2 MB.
const ROWS_PER_PART = 250;

/** `[name, records]` for pages that end at the stamp `since`. */
export function partsOf(pages, since) {
    const parts = [];
    for (const [table, rows] of pages.flatMap((records) => Object.entries(records)))
        for (let at = 0; at < rows.length; at += ROWS_PER_PART)
            parts.push([`${since}/${parts.length}`, { [table]: rows.slice(at, at + ROWS_PER_PART) }]);
    return parts;
}

/** Stores parts, and then the `mark`, `{ epoch, since, total, parts }`, which names every part so far. */
export async function writeIncoming(storage, ownerId, mark, parts) {
    await storage.write(parts.map(([name, records]) => [KEYS.incoming(ownerId, name), JSON.stringify(records)]));
    await storage.write([[KEYS.incoming(ownerId, 'mark'), JSON.stringify(mark)]]);
}

/** The mark with its `pages`, or null unless all are there. */
export async function readIncoming(storage, ownerId) {
    const read = async (names) =>
        (await storage.read(names.map((name) => KEYS.incoming(ownerId, name)))).map(parseStored);
    const [mark] = await read(['mark']);
    const pages = mark?.parts && (await read(mark.parts));
    return pages?.every(Boolean) ? { ...mark, pages } : null;
}
