import { fileURLToPath } from 'node:url';
import envPaths from 'env-paths';

/** The server's settings from environment variables; a blank variable counts as unset. */
export function readSettings(env) {
    const port = env.PORT || '3000';
    if (!/^\d+$/.test(port) || Number(port) > 65535) {
        throw new Error(`PORT must be a number from 0 to 65535, not "${port}"`);
    }
    return {
        port: Number(port),
        host: env.HOST || '127.0.0.1',
        dataDir: env.DATA_DIR || envPaths('catering-business-manager', { suffix: '' }).data,
        databaseUrl: env.DATABASE_URL || undefined,
        webDir: env.WEB_DIR || fileURLToPath(new URL('../frontend/dist', import.meta.url)),
    };
}
