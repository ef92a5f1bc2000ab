import { openDatabase } from '../../database/openDatabase.js';

export async function withDatabase(settings, use) {
    const database = await openDatabase(settings);
    try {
        return await use(database);
    } finally {
        await database.close();
    }
}
