import { appendFileSync, chmodSync, existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql as raw, SqliteAdapter, SqliteDialect } from 'kysely';

// Kysely migrates SQLite outside a transaction, where a crash would leave half a schema.
class AtomicMigrationAdapter extends SqliteAdapter {
    get supportsTransactionalDdl() {
        return true;
    }
}

class AtomicMigrationDialect extends SqliteDialect {
    createAdapter() {
        return new AtomicMigrationAdapter();
    }
}

export const sqliteFileIn = (dataDir) => path.join(dataDir, 'catering.sqlite');

// SQLite gives the files that it makes beside a database that database's mode.
function makePrivate(file) {
    mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
    if (!existsSync(file)) appendFileSync(file, '', { mode: 0o600 });
    for (const part of [file, `${file}-wal`, `${file}-shm`].filter(existsSync)) chmodSync(part, 0o600);
}

// Kysely prepares each query afresh, and a statement's memory is freed only by a full garbage collection.
// Values travel as parameters, so the texts are few.
function reusingStatements(database) {
    const statements = new Map();
    return {
        prepare: (text) => statements.get(text) ?? statements.set(text, database.prepare(text)).get(text),
        close: () => database.close(),
        get inTransaction() {
            return database.inTransaction;
        },
    };
}

export function sqliteEngine({ dataDir, inMemory = false, mustExist = false }) {
    if (mustExist && !existsSync(sqliteFileIn(dataDir))) throw new Error(`There is no database in ${dataDir}`);
    if (!inMemory) makePrivate(sqliteFileIn(dataDir));
    const database = new Sqlite(inMemory ? ':memory:' : sqliteFileIn(dataDir));
    database.pragma('journal_mode = WAL');
    // The driver's default lets a power cut undo a commit that a phone was told is safe.
    database.pragma('synchronous = FULL');
    // Random ids make one long push touch more pages than the default of 1,000, which would checkpoint at every commit.
    database.pragma('wal_autocheckpoint = 10000');
    database.pragma('foreign_keys = ON');
    // Each insert of a long push would otherwise make a temporary file, to be able to undo itself.
    database.pragma('temp_store = MEMORY');
    return {
        dialect: new AtomicMigrationDialect({ database: reusingStatements(database) }),
        beginSnapshot: (sql) => sql.transaction(),
        async *batchesOf(transaction, table, size) {
            let batch = [];
            for await (const row of transaction.selectFrom(table).selectAll().stream()) {
                if (batch.push(row) < size) continue;
                yield batch;
                batch = [];
            }
            yield batch;
        },
        async purgeDeleted(sql) {
            await sql.connection().execute(async () => {
                // Its temporary data is a copy of the whole database.
                database.pragma('temp_store = FILE');
                try {
                    database.exec('vacuum');
                } finally {
                    database.pragma('temp_store = MEMORY');
                }
            });
            await raw`pragma wal_checkpoint(truncate)`.execute(sql);
        },
    };
}
