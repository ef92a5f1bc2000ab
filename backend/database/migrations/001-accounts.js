import { notNull, owner } from '../columns.js';

export async function up({ schema }) {
    await schema
        .createTable('account')
        .addColumn('id', 'text', (column) => column.primaryKey())
        .addColumn('email', 'text', (column) => column.notNull().unique())
        .addColumn('password_hash', 'text', notNull)
        .addColumn('recovery_hash', 'text', notNull)
        .addColumn('created_at', 'text', notNull)
        .addColumn('last_stamp', 'bigint', (column) => column.notNull().defaultTo(0))
        .execute();

    await schema
        .createTable('session')
        .addColumn('token_hash', 'text', (column) => column.primaryKey())
        .addColumn('owner_id', 'text', owner)
        .addColumn('created_at', 'text', notNull)
        .execute();
    await schema.createIndex('session_by_owner').on('session').column('owner_id').execute();
}
