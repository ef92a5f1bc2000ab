import { SqliteAdapter } from 'kysely';
import { notNull, owner } from '../columns.js';

export async function up(sql) {
    const { schema } = sql;
    const binary = sql.getExecutor().adapter instanceof SqliteAdapter ? 'blob' : 'bytea';

    // At `review_at` a photo that no record names is deleted.
    await schema
        .createTable('media')
        .addColumn('key', 'text', (column) => column.primaryKey())
        .addColumn('owner_id', 'text', owner)
        .addColumn('size', 'integer', notNull)
        .addColumn('review_at', 'text', notNull)
        .addColumn('bytes', binary, notNull)
        .execute();
    await schema.createIndex('media_by_owner').on('media').columns(['owner_id', 'size']).execute();
    await schema.createIndex('media_by_review').on('media').column('review_at').execute();

    // The server that runs a pending job keeps `seen_at` fresh, so that the others can tell when it has died.
    await schema
        .createTable('ai_job')
        .addColumn('id', 'text', (column) => column.primaryKey())
        .addColumn('owner_id', 'text', owner)
        .addColumn('kind', 'text', notNull)
        .addColumn('status', 'text', notNull)
        .addColumn('input_key', 'text')
        .addColumn('progress', 'integer', notNull)
        .addColumn('error', 'text')
        .addColumn('created_at', 'text', notNull)
        .addColumn('seen_at', 'text', notNull)
        .addColumn('result', 'text')
        .execute();
    await schema.createIndex('ai_job_by_owner').on('ai_job').columns(['owner_id', 'created_at']).execute();
    await schema.createIndex('ai_job_by_age').on('ai_job').column('created_at').execute();
}
