import { sql as raw } from 'kysely';
import { notNull, owner } from '../columns.js';
import { isSqlite } from '../dialects.js';

const withLatinDigits = (text) => text.replace(/[०-९]/g, (digit) => digit.charCodeAt(0) - 0x0966);

// Where two accounts differ only in the script of their digits, each keeps its spelling.
async function respellEmails(sql) {
    const accounts = await sql.selectFrom('account').select(['id', 'email']).orderBy('created_at').execute();
    const taken = new Set(accounts.map(({ email }) => email));
    for (const { id, email: stored } of accounts) {
        const email = withLatinDigits(stored);
        if (taken.has(email)) continue;
        taken.add(email);
        await sql.updateTable('account').set({ email }).where('id', '=', id).execute();
    }
}

export async function up(sql) {
    const { schema } = sql;

    // The earliest format of app that may pull the account.
    await schema
        .alterTable('account')
        .addColumn('format', 'integer', (column) => column.notNull().defaultTo(1))
        .execute();
    // A random id, set each time that a phone shows the account to have gone back in time.
    await schema.alterTable('account').addColumn('rewind', 'text').execute();

    // The stamps that each push issued. A phone that holds any other was synced with a history that is gone.
    await schema
        .createTable('issued')
        .addColumn('owner_id', 'text', owner)
        .addColumn('last_stamp', 'bigint', notNull)
        .addColumn('first_stamp', 'bigint', notNull)
        .addPrimaryKeyConstraint('issued_by_stamp', ['owner_id', 'last_stamp'])
        .$call((table) => (isSqlite(sql) ? table.modifyEnd(raw`without rowid`) : table))
        .execute();
    await raw`insert into issued select id, last_stamp, 0 from account`.execute(sql);

    await schema.alterTable('session').addColumn('used_at', 'text').execute();
    await sql.updateTable('session').set({ used_at: new Date().toISOString() }).execute();

    await respellEmails(sql);
}
