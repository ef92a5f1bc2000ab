import { openDatabase } from '../../database/openDatabase.js';
import { copyToBackups } from './dailyBackups.js';

/** Opens the database. A SQLite one is backed up before it is migrated, unless it `isCopy`. */
export const openWithBackup = (settings) =>
    openDatabase(settings, () => !settings.databaseUrl && !settings.isCopy && copyToBackups(settings));

export async function withDatabase(settings, work) {
    const database = await openWithBackup(settings);
    try {
        return await work(database);
    } finally {
        await database.close();
    }
}
