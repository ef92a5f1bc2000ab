import { PostgresDialect, sql as raw } from 'kysely';
import pg from 'pg';

const reportLostConnection = (fault) => console.error(`Lost a database connection: ${fault.message}`);

export function postgresEngine({ databaseUrl }) {
    const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: 30_000 });
    // An error event that nobody hears ends the process. The pool replaces the connection by itself.
    pool.on('error', () => {});
    pool.on('connect', (client) => client.on('error', reportLostConnection));
    return {
        dialect: new PostgresDialect({ pool }),
        beginSnapshot: (sql) => sql.transaction().setIsolationLevel('repeatable read'),
        async *batchesOf(transaction, table, size) {
            await raw`declare copied cursor for select * from ${raw.table(table)}`.execute(transaction);
            for (let rows; rows?.length !== 0;) {
                ({ rows } = await raw`fetch ${raw.lit(size)} from copied`.execute(transaction));
                yield rows;
            }
            await raw`close copied`.execute(transaction);
        },
        // PostgreSQL's own vacuum reclaims deleted rows.
        purgeDeleted: async () => {},
    };
}
