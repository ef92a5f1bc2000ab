import { openDatabase } from '../../database/openDatabase.js';

export async function withDatabase(settings, work) {
    const database = await openDatabase(settings);
    try {
        return await work(database);
    } finally {
        await database.close();
    }
}
