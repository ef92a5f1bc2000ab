import { TABLES } from '../records/tables.js';

const NOTHING_CHOSEN = { id: null, ...TABLES.settings.defaults };

/** The live settings record with the latest `updated_at`. A null field is one that the owner never chose. */
export function currentSettings(records) {
    const isLater = (a, b) => (a.updated_at === b.updated_at ? a.id > b.id : a.updated_at > b.updated_at);
    const [first = NOTHING_CHOSEN, ...others] = records.all('settings');
    return others.reduce((latest, row) => (isLater(row, latest) ? row : latest), first);
}
