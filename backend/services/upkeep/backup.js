import { existsSync } from 'node:fs';
import { copyFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import * as accounts from '../../database/accounts.js';
import { sqliteFileIn } from '../../database/sqlite.js';
import { allRows, removeAllRows, startNewEpoch, tableNames } from '../../database/wholeDatabase.js';
import { hashToken } from '../secrets.js';
import { inScratchFolder, writeBackupFile } from './backupFile.js';
import { copyTables } from './copyTables.js';
import { withDatabase } from './withDatabase.js';

// A backup is a SQLite file whichever database the server runs on, so it can be restored to either.

const NOT_BACKED_UP = ['session', 'attempt', 'installation'];

const backedUpTables = async (backup) => (await tableNames(backup.sql)).filter((name) => !NOT_BACKED_UP.includes(name));

export const backUp = (settings, file) =>
    withDatabase({ ...settings, mustExist: true }, (live) =>
        writeBackupFile(file, (dataDir) =>
            withDatabase({ dataDir }, async (backup) => {
                const tables = await backedUpTables(backup);
                await backup.sql.transaction().execute((transaction) => copyTables(live, transaction, tables));
            }),
        ),
    );

async function replaceAccounts(transaction, backup, saved) {
    const deletedBefore = new Set((await allRows(transaction, 'deleted_account')).map((row) => row.id_hash));
    const current = await allRows(transaction, 'account');
    const holders = new Map(current.map(({ email, id }) => [email, id]));
    const wanted = saved.filter(({ id }) => !deletedBefore.has(hashToken(id)));
    const isTaken = ({ email, id }) => (holders.get(email) ?? id) !== id;
    const returning = new Set(wanted.filter((account) => !isTaken(account)).map(({ id }) => id));
    const replaced = current.filter(({ id }) => returning.has(id));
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
    return { restored: returning.size, takenEmails: wanted.filter(isTaken).map(({ email }) => email) };
}

/**
 * Puts the backup's accounts back as they were, in one transaction, and resolves to `{ restored, takenEmails }`.
 * Newer accounts stay, so an account whose email one of them has taken is left out.
 */
export async function restore(settings, file) {
    if (!existsSync(file)) throw new Error(`There is no backup at ${file}`);
    if (!settings.databaseUrl && !existsSync(settings.dataDir)) {
        throw new Error(
            `There is no folder ${settings.dataDir}. Check DATA_DIR; on a new machine, start the server once first.`,
        );
    }
    // Opening a backup migrates it, so a copy is opened.
    return inScratchFolder(tmpdir(), async (dataDir) => {
        await copyFile(file, sqliteFileIn(dataDir));
        return withDatabase({ dataDir, isCopy: true }, async (backup) => {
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
