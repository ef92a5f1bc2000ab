import { sql as raw } from 'kysely';
import { listsIn } from './dialects.js';

/** The queries on one account's records. Nothing here can reach another account's rows. */
export function recordQueries(sql, ownerId) {
    const { isAmong, valuesOf, joined } = listsIn(sql);
    const select = (table, columns) => sql.selectFrom(table).select(columns).where('owner_id', '=', ownerId);
    const lookUp = (table, columns, values) =>
        values.length === 0 ? [] : select(table, columns).where(isAmong(columns[0], values)).execute();

    /** `types` names the columns, in the order of each row's values. A row that is there already is given `update`. */
    async function insert(table, types, rows, update) {
        if (rows.length === 0) return;
        const columns = Object.keys(types);
        const values = columns.map((column, at) => raw.raw(`cast(value ->> ${at} as ${types[column]})`));
        const onConflict = update ? `on conflict (owner_id, ${columns[0]}) do update set ${update}` : '';
        // Without a `where`, SQLite would read `on conflict` as part of a join.
        await raw`insert into ${raw.table(table)} (owner_id, ${raw.raw(columns.join())})
            select ${ownerId}, ${raw.join(values)} from ${valuesOf(rows)} where true ${raw.raw(onConflict)}`.execute(
            sql,
        );
    }

    return {
        /** The first `limit` records between two stamps, as one `{ table_name, bodies, count, last_stamp }` a table. */
        changedBetween: ({ after, upTo }, limit) =>
            sql
                .selectFrom(
                    select('record', ['table_name', 'stamp', 'body'])
                        .where('stamp', '>', after)
                        .where('stamp', '<=', upTo)
                        .orderBy('stamp')
                        .limit(limit)
                        .as('page'),
                )
                .select([
                    'table_name',
                    joined('body').as('bodies'),
                    raw`count(*)`.as('count'),
                    raw`max(stamp)`.as('last_stamp'),
                ])
                .groupBy('table_name')
                .execute(),

        async countAfter(stamp) {
            const row = await select('record', raw`count(*)`.as('count'))
                .where('stamp', '>', stamp)
                .executeTakeFirst();
            return Number(row.count);
        },

        byKeys: (keys) => lookUp('record', ['key', 'table_name', 'deleted_in', 'body'], keys),

        deletionsOf: (keys) => lookUp('record', ['key', 'deleted_in'], keys),

        deletedIn: (changeId) => select('record', ['key']).where('deleted_in', '=', changeId).execute(),

        /** Rows are `[key, table, stamp, deletedIn, body]`. */
        save: (rows) =>
            insert(
                'record',
                { key: 'text', table_name: 'text', stamp: 'bigint', deleted_in: 'text', body: 'text' },
                rows,
                'stamp = excluded.stamp, deleted_in = excluded.deleted_in, body = excluded.body',
            ),

        holdsOn: (keys) => lookUp('hold', ['key', 'holders'], keys),

        /** Rows are `[key, change]`. */
        addHolders: (rows) =>
            insert('hold', { key: 'text', holders: 'integer' }, rows, 'holders = hold.holders + excluded.holders'),

        appliedAmong: (changeIds) => lookUp('applied_change', ['id'], changeIds),

        markApplied: (changeIds) =>
            insert(
                'applied_change',
                { id: 'text' },
                changeIds.map((id) => [id]),
            ),
    };
}
