/** `{ name: rows }` as one list, with a row `{ id: name, count }` above each group that has any. */
export default function withHeadings(groups) {
    return Object.entries(groups).reduce(
        (all, [id, rows]) => (rows.length ? all.concat({ id, count: rows.length }, rows) : all),
        [],
    );
}
