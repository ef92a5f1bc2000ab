import Sqlite from 'better-sqlite3';

/** Copies a SQLite database as it stands, less its sign-ins, without migrating it or holding up its writers. */
export async function copySqlite(from, to) {
    const source = new Sqlite(from, { readonly: true });
    try {
        // Outside a transaction the copy would start again at every write.
        source.exec('begin; select count(*) from sqlite_master');
        await source.backup(to);
    } finally {
        source.close();
    }
    const copy = new Sqlite(to);
    try {
        copy.exec('pragma journal_mode = delete; pragma secure_delete = on; delete from session');
    } finally {
        copy.close();
    }
}
