import { randomUUID } from 'node:crypto';
import { notNull, owner } from '../columns.js';

export async function up(sql) {
    const { schema } = sql;

    // Every kind of record shares this table. `key` is "table/id", and `body` is the JSON that a pull sends.
    await schema
        .createTable('record')
        .addColumn('owner_id', 'text', owner)
        .addColumn('key', 'text', notNull)
        .addColumn('table_name', 'text', notNull)
        .addColumn('stamp', 'bigint', notNull)
        .addColumn('deleted_in', 'text')
        .addColumn('body', 'text', notNull)
        .addPrimaryKeyConstraint('record_by_key', ['owner_id', 'key'])
        .execute();
    await schema.createIndex('record_by_stamp').on('record').columns(['owner_id', 'stamp']).execute();
    await schema
        .createIndex('record_by_deletion')
        .on('record')
        .columns(['owner_id', 'deleted_in'])
        .where('deleted_in', 'is not', null)
        .execute();

    // The links that block a delete, from one record's key to another's.
    await schema
        .createTable('link')
        .addColumn('owner_id', 'text', owner)
        .addColumn('source', 'text', notNull)
        .addColumn('target', 'text', notNull)
        .execute();
    await schema.createIndex('link_by_source').on('link').columns(['owner_id', 'source']).execute();
    await schema.createIndex('link_by_target').on('link').columns(['owner_id', 'target']).execute();

    await schema
        .createTable('applied_change')
        .addColumn('owner_id', 'text', owner)
        .addColumn('id', 'text', notNull)
        .addPrimaryKeyConstraint('applied_change_by_id', ['owner_id', 'id'])
        .execute();

    await schema.createTable('installation').addColumn('epoch', 'text', notNull).execute();
    await sql.insertInto('installation').values({ epoch: randomUUID() }).execute();
}
