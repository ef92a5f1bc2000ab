import { Kysely } from 'kysely';
import { migrate } from './migrate.js';
import { postgresEngine } from './postgres.js';
import { sqliteEngine } from './sqlite.js';

// A row can be a 2 MB photo.
const ROWS_PER_BATCH = 50;

/**
 * Opens PostgreSQL at `databaseUrl`, else SQLite in `dataDir` (or in memory), and brings its schema up to date.
 * `sql` is the Kysely instance that the queries of this folder take; `purgeDeleted` wipes deleted rows from the files;
 * `snapshot(read)` gives `read` a `batchesOf(table)` that sees every table as it stood at one moment.
 */
export async function openDatabase(settings, beforeUpgrading) {
    const engine = settings.databaseUrl ? postgresEngine(settings) : sqliteEngine(settings);
    const sql = new Kysely({ dialect: engine.dialect });
    try {
        await migrate(sql, beforeUpgrading);
    } catch (fault) {
        await sql.destroy();
        throw fault;
    }
    const snapshot = (read) =>
        engine
            .beginSnapshot(sql)
            .execute((transaction) => read((table) => engine.batchesOf(transaction, table, ROWS_PER_BATCH)));
    return { sql, snapshot, purgeDeleted: () => engine.purgeDeleted(sql), close: () => sql.destroy() };
}
