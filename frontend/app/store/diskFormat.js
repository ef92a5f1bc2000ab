import Refusal from '@catering/domain/records/Refusal.js';

// docs/sync.md describes these keys. Every value is JSON.
export const KEYS = {
    version: 'version',
    session: 'session',
    preferences: 'preferences',
    clockOffset: 'clockOffset',
    server: 'server',
    kept: 'kept',
    wasDeleted: 'wasDeleted',
    owner: (ownerId) => `owner/${ownerId}/`,
    cursor: (ownerId) => `owner/${ownerId}/cursor`,
    change: (ownerId, id = '') => `owner/${ownerId}/outbox/${id}`,
    draft: (ownerId, key = '') => `owner/${ownerId}/draft/${key}`,
    review: (ownerId) => `owner/${ownerId}/review`,
    incoming: (ownerId, name) => `owner/${ownerId}/records/incoming/${name}`,
    buckets: (ownerId) => `owner/${ownerId}/records/`,
    bucket: (ownerId, name, edition) => `owner/${ownerId}/records/${name}/${edition}`,
};

/** Whether a key holds what some owner's server gave, and not what was made on this phone. */
export const isCacheKey = (key) => /^owner\/[^/]+\/(cursor$|records\/)/.test(key);

export const keysUnder = async (storage, prefix) => (await storage.keys()).filter((key) => key.startsWith(prefix));

/** Null for a value that is absent or damaged: one bad value must not keep the app from opening. */
export function parseStored(text) {
    try {
        return text ? JSON.parse(text) : null;
    } catch {
        return null;
    }
}

/** `MIGRATIONS[n - 1](storage)` turns version n into n + 1. The app can be killed in one, so each must bear a rerun. */
export const MIGRATIONS = [];

export async function migrateStorage(storage, migrations = MIGRATIONS) {
    const latest = migrations.length + 1;
    const [stored] = await storage.read([KEYS.version]);
    if (!stored) return storage.write([[KEYS.version, String(latest)]]);
    if (!(Number(stored) <= latest)) throw new Refusal('storage_newer');
    for (let version = Number(stored); version < latest; version++) {
        await migrations[version - 1](storage);
        await storage.write([[KEYS.version, String(version + 1)]]);
    }
}
