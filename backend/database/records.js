import { CompiledQuery, sql as raw } from 'kysely';
import { listsIn } from './dialects.js';

// Longer statements are no quicker, and each length is kept prepared.
const ROWS_PER_INSERT = 50;

/** The queries on one account's records. Nothing here can reach another account's rows. */
export function recordQueries(sql, ownerId) {
    const { isAmong, slotsFor, joined } = listsIn(sql);
    const select = (table, columns) => sql.selectFrom(table).select(columns).where('owner_id', '=', ownerId);
    const lookUp = (table, columns, values) =>
        values.length === 0 ? [] : select(table, columns).where(isAmong(columns[0], values)).execute();

    /** A row whose first column is there already is given `update`. Kysely would take longer to build this than it runs. */
    async function insert(table, columns, rows, update) {
        const onConflict = update ? `on conflict (owner_id, ${columns[0]}) do update set ${update}` : '';
        for (let from = 0; from < rows.length; from += ROWS_PER_INSERT) {
            const some = rows.slice(from, from + ROWS_PER_INSERT);
            const values = [];
            for (const row of some) values.push(ownerId, ...row);
            const slots = slotsFor(some.length, columns.length + 1);
            const text = `insert into ${table} (owner_id, ${columns}) values ${slots} ${onConflict}`;
            await sql.executeQuery(CompiledQuery.raw(text, values));
        }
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
                ['key', 'table_name', 'stamp', 'deleted_in', 'body'],
                rows,
                'stamp = excluded.stamp, deleted_in = excluded.deleted_in, body = excluded.body',
            ),

        holdsOn: (keys) => lookUp('hold', ['key', 'holders'], keys),

        /** Rows are `[key, change]`. */
        addHolders: (rows) => insert('hold', ['key', 'holders'], rows, 'holders = hold.holders + excluded.holders'),

        appliedAmong: (changeIds) => lookUp('applied_change', ['id'], changeIds),

        markApplied: (changeIds) =>
            insert(
                'applied_change',
                ['id'],
                changeIds.map((id) => [id]),
            ),
    };
}
