import { sql as raw } from 'kysely';
import { notNull, owner } from '../columns.js';
import { isSqlite } from '../dialects.js';

export async function up(sql) {
    const { schema } = sql;
    // SQLite otherwise keeps each row twice, in the table and in its key's index.
    const storedInKey = (table) => (isSqlite(sql) ? table.modifyEnd(raw`without rowid`) : table);

    // How many live records link to each one. While any does, it cannot be deleted.
    await schema
        .createTable('hold')
        .addColumn('owner_id', 'text', owner)
        .addColumn('key', 'text', notNull)
        .addColumn('holders', 'integer', notNull)
        .addPrimaryKeyConstraint('hold_by_key', ['owner_id', 'key'])
        .$call(storedInKey)
        .execute();
    await raw`insert into hold select owner_id, target, count(*) from link group by owner_id, target`.execute(sql);
    await schema.dropTable('link').execute();
}
