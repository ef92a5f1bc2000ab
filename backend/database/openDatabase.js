import { Kysely } from 'kysely';
import { migrate } from './migrate.js';
import { postgresEngine } from './postgres.js';
import { sqliteEngine } from './sqlite.js';

/**
 * Opens PostgreSQL at `databaseUrl`, else SQLite in `dataDir` (or in memory), and brings its schema up to date.
 * `sql` is the Kysely instance that the queries of this folder take; `purgeDeleted` wipes deleted rows from the files.
 */
export async function openDatabase(settings) {
    const engine = settings.databaseUrl ? postgresEngine(settings) : sqliteEngine(settings);
    const sql = new Kysely({ dialect: engine.dialect });
    try {
        await migrate(sql);
    } catch (fault) {
        await sql.destroy();
        throw fault;
    }
    return { sql, purgeDeleted: () => engine.purgeDeleted(sql), close: () => sql.destroy() };
}
