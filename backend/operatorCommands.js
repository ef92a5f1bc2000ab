import { accountService } from './services/accounts.js';
import { backUp, restore } from './services/upkeep/backup.js';
import { moveToPostgres } from './services/upkeep/moveToPostgres.js';
import { withDatabase } from './services/upkeep/withDatabase.js';

const COMMANDS = {
    backup: {
        takes: ['FILE'],
        does: 'write a backup; safe while the server runs',
        async run(settings, file) {
            await backUp(settings, file);
            return `Backed up to ${file}`;
        },
    },
    restore: {
        takes: ['FILE'],
        does: 'put a backup back; safe while the server runs',
        run: async (settings, file) =>
            `Accounts restored: ${await restore(settings, file)}. Everyone must sign in again.`,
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
    if (COMMANDS[name]?.takes?.length !== words.length) throw new Error(USAGE);
    return COMMANDS[name].run(settings, ...words);
}
