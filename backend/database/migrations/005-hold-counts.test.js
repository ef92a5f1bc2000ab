import assert from 'node:assert/strict';
import { it } from 'node:test';
import { Kysely } from 'kysely';
import { emptyDatabase } from '../../testing/testServer.js';
import { addAccount } from '../accounts.js';
import { postgresEngine } from '../postgres.js';
import { recordQueries } from '../records.js';
import { sqliteEngine } from '../sqlite.js';
import * as accounts from './001-accounts.js';
import * as records from './002-records.js';
import * as holdCounts from './005-hold-counts.js';

it("turns each account's links into counts of its own", async (test) => {
    const { DATABASE_URL: databaseUrl, DATA_DIR: dataDir } = await emptyDatabase(test);
    const sql = new Kysely((databaseUrl ? postgresEngine : sqliteEngine)({ databaseUrl, dataDir }));
    try {
        for (const migration of [accounts, records]) await migration.up(sql);
        for (const id of ['asha', 'ravi'])
            await addAccount(sql, { id, email: id, password_hash: '', recovery_hash: '' });
        const link = (owner_id, source) => ({ owner_id, source, target: 'booking/1' });
        await sql
            .insertInto('link')
            .values([link('asha', 'expense/1'), link('asha', 'expense/2'), link('ravi', 'expense/1')])
            .execute();

        await holdCounts.up(sql);
        const holdsOf = (ownerId) => recordQueries(sql, ownerId).holdsOn(['booking/1', 'booking/2']);
        assert.deepEqual(await holdsOf('asha'), [{ key: 'booking/1', holders: 2 }]);
        assert.deepEqual(await holdsOf('ravi'), [{ key: 'booking/1', holders: 1 }]);
    } finally {
        await sql.destroy();
    }
});
