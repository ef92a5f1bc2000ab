// Keeps a statement well under both databases' limits on parameters.
const BATCH_SIZE = 1000;

async function inBatches(items, statementFor) {
    const results = [];
    for (let start = 0; start < items.length; start += BATCH_SIZE) {
        results.push(await statementFor(items.slice(start, start + BATCH_SIZE)).execute());
    }
    return results.flat();
}

/** The queries on one account's records. Nothing here can reach another account's rows. */
export function recordQueries(sql, ownerId) {
    const select = (table, columns) => sql.selectFrom(table).select(columns).where('owner_id', '=', ownerId);
    const insert = (table, rows) => sql.insertInto(table).values(rows.map((row) => ({ owner_id: ownerId, ...row })));

    return {
        changedAfter: (stamp, limit) =>
            select('record', ['table_name', 'stamp', 'body'])
                .where('stamp', '>', stamp)
                .orderBy('stamp')
                .limit(limit)
                .execute(),

        byKeys: (keys) =>
            inBatches(keys, (batch) =>
                select('record', ['key', 'table_name', 'deleted_in', 'body']).where('key', 'in', batch),
            ),

        deletedIn: (changeId) => select('record', ['key']).where('deleted_in', '=', changeId).execute(),

        save: (rows) =>
            inBatches(rows, (batch) =>
                insert('record', batch).onConflict((conflict) =>
                    conflict.columns(['owner_id', 'key']).doUpdateSet(({ ref }) => ({
                        stamp: ref('excluded.stamp'),
                        deleted_in: ref('excluded.deleted_in'),
                        body: ref('excluded.body'),
                    })),
                ),
            ),

        linksTo: (targets) =>
            inBatches(targets, (batch) => select('link', ['source', 'target']).where('target', 'in', batch)),

        addLinks: (links) => inBatches(links, (batch) => insert('link', batch)),

        removeLinksFrom: (sources) =>
            inBatches(sources, (batch) =>
                sql.deleteFrom('link').where('owner_id', '=', ownerId).where('source', 'in', batch),
            ),

        appliedAmong: (changeIds) =>
            inBatches(changeIds, (batch) => select('applied_change', ['id']).where('id', 'in', batch)),

        markApplied: (changeIds) =>
            inBatches(
                changeIds.map((id) => ({ id })),
                (batch) => insert('applied_change', batch),
            ),
    };
}
