import { mkdirSync } from 'node:fs';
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

export function sqliteEngine({ dataDir, inMemory = false }) {
    if (!inMemory) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    const database = new Sqlite(inMemory ? ':memory:' : path.join(dataDir, 'catering.sqlite'));
    database.pragma('journal_mode = WAL');
    // The driver's default lets a power cut undo a commit that a phone was told is safe.
    database.pragma('synchronous = FULL');
    database.pragma('foreign_keys = ON');
    return {
        dialect: new AtomicMigrationDialect({ database }),
        async purgeDeleted(sql) {
            await raw`vacuum`.execute(sql);
            await raw`pragma wal_checkpoint(truncate)`.execute(sql);
        },
    };
}
