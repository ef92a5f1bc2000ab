import { chmod, copyFile, link, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import * as accounts from '../../database/accounts.js';
import { sqliteFileIn } from '../../database/sqlite.js';
import { allRows, removeAllRows, startNewEpoch, tableNames } from '../../database/wholeDatabase.js';
import { hashToken } from '../secrets.js';
import { copyTables } from './copyTables.js';
import { withDatabase } from './withDatabase.js';

// A backup is a SQLite file whichever database the server runs on, so it can be restored to either.

const NOT_BACKED_UP = ['session', 'attempt', 'installation'];

const backedUpTables = async (backup) => (await tableNames(backup.sql)).filter((name) => !NOT_BACKED_UP.includes(name));

async function inScratchFolder(parent, work) {
    const dataDir = await mkdtemp(path.join(parent, '.catering-'));
    try {
        return await work(dataDir);
    } finally {
        await rm(dataDir, { recursive: true });
    }
}

/** The file appears only once it is whole, and never replaces another. */
export function backUp(settings, file) {
    return inScratchFolder(path.dirname(file), async (dataDir) => {
        await withDatabase({ ...settings, mustExist: true }, (live) =>
            withDatabase({ dataDir }, async (backup) => {
                const tables = await backedUpTables(backup);
                await backup.sql.transaction().execute((transaction) => copyTables(live, transaction, tables));
            }),
        );
        await chmod(sqliteFileIn(dataDir), 0o600);
        await link(sqliteFileIn(dataDir), file);
    });
}

async function replaceAccounts(transaction, backup, saved) {
    const deletedBefore = new Set((await allRows(transaction, 'deleted_account')).map((row) => row.id_hash));
    const returning = new Set(saved.map(({ id }) => id).filter((id) => !deletedBefore.has(hashToken(id))));
    const replaced = (await allRows(transaction, 'account')).filter(({ id }) => returning.has(id));
    for (const { id } of replaced) await accounts.removeAccount(transaction, id);

    await copyTables(backup, transaction, await backedUpTables(backup), (table, row) =>
        table === 'deleted_account' ? !deletedBefore.has(row.id_hash) : returning.has(row.owner_id ?? row.id),
    );
    // A password that was changed because a phone was lost must not change back.
    for (const { id, password_hash, recovery_hash } of replaced) {
        await accounts.updateAccount(transaction, id, { password_hash, recovery_hash });
    }
    await removeAllRows(transaction, 'session');
    await startNewEpoch(transaction);
    return returning.size;
}

/** Puts the backup's accounts back as they were, in one transaction, and resolves to how many. Newer accounts stay. */
export function restore(settings, file) {
    // Opening a backup migrates it, so a copy is opened.
    return inScratchFolder(tmpdir(), async (dataDir) => {
        await copyFile(file, sqliteFileIn(dataDir));
        await chmod(sqliteFileIn(dataDir), 0o600);
        return withDatabase({ dataDir }, async (backup) => {
            const saved = await allRows(backup.sql, 'account');
            if (saved.length === 0) throw new Error(`${file} holds no accounts`);
            return withDatabase(settings, (live) =>
                live.sql.transaction().execute(async (transaction) => {
                    // A write comes first, so that SQLite takes its lock before anything is read.
                    await removeAllRows(transaction, 'session');
                    return replaceAccounts(transaction, backup, saved);
                }),
            );
        });
    });
}
