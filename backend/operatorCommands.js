import { existsSync } from 'node:fs';
import { sqliteFileIn } from './database/sqlite.js';
import { accountService } from './services/accounts.js';
import { backUp, restore } from './services/upkeep/backup.js';
import { datedBackupFile } from './services/upkeep/dailyBackups.js';
import { moveToPostgres } from './services/upkeep/moveToPostgres.js';
import { withDatabase } from './services/upkeep/withDatabase.js';

const aboutTakenEmail = (email) =>
    `Not restored: ${email}, who has signed up again since the backup. To have the old account back, its owner ` +
    'exports "A full copy" of the new one, deletes it with "Delete my data", and you run this restore again.';

const COMMANDS = {
    backup: {
        takes: ['[FILE]'],
        does: 'write a backup, by default a dated one in BACKUP_DIR; safe while the server runs',
        async run(settings, file = datedBackupFile(settings)) {
            await backUp(settings, file);
            return `Backed up to ${file}`;
        },
    },
    restore: {
        takes: ['FILE'],
        does: 'put a backup back; safe while the server runs',
        async run(settings, file) {
            const isNew = !settings.databaseUrl && !existsSync(sqliteFileIn(settings.dataDir));
            const { restored, takenEmails } = await restore(settings, file);
            const place = settings.databaseUrl ? 'PostgreSQL' : sqliteFileIn(settings.dataDir);
            return [
                `Accounts restored: ${restored}, into ${place}. Everyone must sign in again.`,
                ...(isNew ? ['That database is new. If your server has another DATA_DIR, restore into that.'] : []),
                ...takenEmails.map(aboutTakenEmail),
            ].join('\n');
        },
    },
    'move-to-postgres': {
        takes: [],
        does: 'copy the SQLite database in DATA_DIR to the empty database at DATABASE_URL',
        run: async (settings) =>
            `Accounts moved: ${await moveToPostgres(settings)}. Start the server with DATABASE_URL set.`,
    },
    reset: {
        takes: ['EMAIL'],
        does: "end an account's password and sign-ins, and print a recovery code for its owner",
        async run(settings, email) {
            const code = await withDatabase({ ...settings, mustExist: true }, (database) =>
                accountService(database, settings).reset(email),
            );
            if (!code) throw new Error(`No account has the email ${email}`);
            return `Give the owner this recovery code, to enter under "Forgot password?": ${code}`;
        },
    },
};

const USAGE = [
    'Usage: catering-business-manager [command]',
    'With no command it starts the server. Settings come from the environment, or from .env in this folder.',
    ...Object.entries(COMMANDS).map(([name, { takes, does }]) => `  ${[name, ...takes].join(' ').padEnd(18)}${does}`),
].join('\n');

/** Runs a command line's words, and resolves to what to print. */
export async function runOperatorCommand([name, ...words], settings) {
    if (name === '--help' || name === 'help') return USAGE;
    const takes = COMMANDS[name]?.takes;
    const needs = takes?.filter((word) => !word.startsWith('['));
    if (!takes || words.length < needs.length || words.length > takes.length) throw new Error(USAGE);
    return COMMANDS[name].run(settings, ...words);
}
