import { Migrator } from 'kysely';
import * as accounts from './migrations/001-accounts.js';
import * as records from './migrations/002-records.js';
import * as safeguards from './migrations/003-safeguards.js';
import * as mediaAndJobs from './migrations/004-media-and-jobs.js';
import * as holdCounts from './migrations/005-hold-counts.js';
import * as historyAndFormat from './migrations/006-history-and-format.js';
import * as freedPhotos from './migrations/007-freed-photos.js';

// The names are stored in the database: add to this list, and change nothing in it.
const MIGRATIONS = {
    '001-accounts': accounts,
    '002-records': records,
    '003-safeguards': safeguards,
    '004-media-and-jobs': mediaAndJobs,
    '005-hold-counts': holdCounts,
    '006-history-and-format': historyAndFormat,
    '007-freed-photos': freedPhotos,
};

/** `beforeUpgrading` is awaited when a schema exists and is about to change. */
export async function migrate(sql, beforeUpgrading = () => {}) {
    const migrator = new Migrator({ db: sql, provider: { getMigrations: async () => MIGRATIONS } });
    const done = (await migrator.getMigrations()).filter(({ executedAt }) => executedAt).length;
    if (done > 0 && done < Object.keys(MIGRATIONS).length) await beforeUpgrading();
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
}
