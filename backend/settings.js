import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import envPaths from 'env-paths';
import { LIMITS } from '#domain/values/limits.js';

const MEGABYTE = 1024 * 1024;

/** The server's settings from environment variables; a blank variable counts as unset. */
export function readSettings(env) {
    function whole(name, fallback, most = 1_000_000) {
        const typed = env[name] || String(fallback);
        if (!/^\d+$/.test(typed) || Number(typed) > most)
            throw new Error(`${name} must be a number from 0 to ${most}, not "${typed}"`);
        return Number(typed);
    }

    if (!env.TLS_CERT !== !env.TLS_KEY) throw new Error('Set both TLS_CERT and TLS_KEY, or neither');
    if (env.WEB_DIR && !existsSync(path.join(env.WEB_DIR, 'index.html')))
        throw new Error(`WEB_DIR must be the folder of the built web app, and ${env.WEB_DIR} has no index.html`);
    return {
        port: whole('PORT', 3000, 65535),
        host: env.HOST || '127.0.0.1',
        dataDir: env.DATA_DIR || envPaths('catering-business-manager', { suffix: '' }).data,
        backupDir: env.BACKUP_DIR || undefined,
        databaseUrl: env.DATABASE_URL || undefined,
        webDir: env.WEB_DIR || fileURLToPath(new URL('../frontend/dist', import.meta.url)),
        tls: env.TLS_CERT ? { certFile: env.TLS_CERT, keyFile: env.TLS_KEY } : undefined,
        trustProxy: env.TRUST_PROXY || undefined,
        signUpsPerHour: whole('SIGNUPS_PER_HOUR', 600),
        recordBytesPerAccount: whole('RECORDS_MB_PER_ACCOUNT', 200) * MEGABYTE,
        photoBytesPerAccount: whole('PHOTO_MB_PER_ACCOUNT', 1000) * MEGABYTE,
        menuReaders: Math.max(1, whole('MENU_READERS', 1)),
        aiTimeoutMs: LIMITS.aiJobSeconds * 1000,
        aiEngines: {},
    };
}
