import { notNull } from '../columns.js';

export async function up({ schema }) {
    await schema
        .alterTable('account')
        .addColumn('record_bytes', 'bigint', (column) => column.notNull().defaultTo(0))
        .execute();

    // Recent sign-ups and password checks. `key` is a hash, so no email or address is kept. Times are in milliseconds.
    await schema
        .createTable('attempt')
        .addColumn('key', 'text', (column) => column.primaryKey())
        .addColumn('count', 'integer', notNull)
        .addColumn('last_at', 'bigint', notNull)
        .addColumn('expires_at', 'bigint', notNull)
        .execute();
    await schema.createIndex('attempt_by_expiry').on('attempt').column('expires_at').execute();

    // A hash of each deleted account's id, so that a restore does not bring it back.
    await schema
        .createTable('deleted_account')
        .addColumn('id_hash', 'text', (column) => column.primaryKey())
        .execute();
}
