import { PostgresDialect } from 'kysely';
import pg from 'pg';

const reportLostConnection = (fault) => console.error(`Lost a database connection: ${fault.message}`);

export function postgresEngine({ databaseUrl }) {
    const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: 30_000 });
    // An error event that nobody hears ends the process. The pool replaces the connection by itself.
    pool.on('error', () => {});
    pool.on('connect', (client) => client.on('error', reportLostConnection));
    return {
        dialect: new PostgresDialect({ pool }),
        // PostgreSQL's own vacuum reclaims deleted rows.
        purgeDeleted: async () => {},
    };
}
