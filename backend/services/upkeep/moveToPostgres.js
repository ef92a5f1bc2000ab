import { allRows, tableNames } from '../../database/wholeDatabase.js';
import { copyTables } from './copyTables.js';
import { withDatabase } from './withDatabase.js';

/** Copies the SQLite install into an empty PostgreSQL database, and resolves to the number of accounts. */
export function moveToPostgres({ dataDir, backupDir, databaseUrl }) {
    if (!databaseUrl) throw new Error('Set DATABASE_URL to the PostgreSQL database to move to');
    return withDatabase({ dataDir, backupDir, mustExist: true }, (source) =>
        withDatabase({ databaseUrl }, (target) =>
            target.sql.transaction().execute(async (transaction) => {
                if ((await allRows(transaction, 'account')).length > 0)
                    throw new Error('The PostgreSQL database already has accounts');
                // The target keeps its own epoch, so phones send back whatever the old server took after this copy.
                const tables = (await tableNames(source.sql)).filter((name) => name !== 'installation');
                await copyTables(source, transaction, tables);
                return (await allRows(transaction, 'account')).length;
            }),
        ),
    );
}
