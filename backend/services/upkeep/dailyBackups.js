import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { LIMITS } from '#domain/values/limits.js';
import { sqliteFileIn } from '../../database/sqlite.js';
import { copySqlite } from '../../database/sqliteCopy.js';
import { hasHadAccounts } from '../../database/wholeDatabase.js';
import { removeScratchFolders, writeBackupFile } from './backupFile.js';

// Only files of this name are ever removed. Windows allows no colon in one.
const DATED = /^catering-(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d\.\d{3}Z)\.sqlite$/;

const folderOf = ({ backupDir, dataDir }) => backupDir ?? path.join(dataDir, 'backups');

export const datedBackupFile = (settings) =>
    path.join(folderOf(settings), `catering-${new Date().toISOString().replaceAll(':', '')}.sqlite`);

export const copyToBackups = (settings) =>
    writeBackupFile(datedBackupFile(settings), (dataDir) =>
        copySqlite(sqliteFileIn(settings.dataDir), sqliteFileIn(dataDir)),
    );

async function backupsIn(folder) {
    const names = existsSync(folder) ? await readdir(folder) : [];
    return names
        .filter((name) => DATED.test(name))
        .map((name) => ({
            file: path.join(folder, name),
            age: Date.now() - Date.parse(name.replace(DATED, '$1:$2:$3')),
        }));
}

/** Makes a backup unless the last day has one, and then removes those that are too old. */
async function renewBackups({ sql }, settings) {
    const backups = await backupsIn(folderOf(settings));
    if (!backups.some(({ age }) => age >= 0 && age < millisecondsInDay)) await copyToBackups(settings);
    await removeScratchFolders(folderOf(settings), Date.now() - millisecondsInDay);
    // Beside a database that has been wiped, old backups are the last copy.
    if (!(await hasHadAccounts(sql))) return;
    for (const { file, age } of backups) if (age > LIMITS.backupDays * millisecondsInDay) await rm(file);
}

/** Renews the backups now and every hour, and resolves to a function that stops it. A failure is only reported. */
export async function keepDailyBackups(database, settings) {
    const report = (fault) => console.error(`No backup could be made in ${folderOf(settings)}: ${fault.message}`);
    let running = renewBackups(database, settings).catch(report);
    await running;
    const timer = setInterval(() => {
        running = running.then(() => renewBackups(database, settings)).catch(report);
    }, millisecondsInHour);
    return () => {
        clearInterval(timer);
        return running;
    };
}
