/** The trimmed parts of a text. */
export const listIn = (text, separator = ',', { keepBlanks = false } = {}) =>
    text
        .split(separator)
        .map((part) => part.trim())
        .filter((part) => keepBlanks || part);

/** Each line of a table as `{ heading, row }`, under the last line that began with `#`. */
export function rowsIn(table) {
    const rows = [];
    let heading;
    for (const row of listIn(table, '\n')) {
        if (row.startsWith('#')) heading = row.slice(1).trim();
        else rows.push({ heading, row });
    }
    return rows;
}

/** Groups of words, parted by `|` or a line's end. */
export const groupsIn = (text) => listIn(text, /[|\n]/).map((group) => listIn(group, ' '));
