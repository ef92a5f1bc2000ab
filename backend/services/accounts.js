import { randomUUID } from 'node:crypto';
import { LIMITS } from '#domain/values/limits.js';
import * as accounts from '../database/accounts.js';
import * as sessions from '../database/sessions.js';
import ApiError from './ApiError.js';
import { checkCredentials, checkNewPassword, opensOnlyAsTyped, readEmail, spellingsOf } from './credentials.js';
import { pacingService } from './pacing.js';
import { hashPassword, hashRecoveryCode, hashToken, matchesPassword, newRecoveryCode, newToken } from './secrets.js';

const DAY_MS = 86_400_000;

async function openSession(transaction, ownerId) {
    const token = newToken();
    await sessions.addSession(transaction, ownerId, hashToken(token));
    return { token, owner_id: ownerId };
}

async function replaceSecrets(transaction, ownerId, hashes) {
    await accounts.updateAccount(transaction, ownerId, hashes);
    await sessions.removeSessionsOf(transaction, ownerId);
}

/** A `caller` is a signed-in request's `{ ownerId, token, ip }`. */
export function accountService({ sql, purgeDeleted }, settings) {
    const { passwordCost } = settings;
    const pacing = pacingService(sql, settings);

    async function newSecrets(password) {
        const code = newRecoveryCode();
        const password_hash = await hashPassword(password, passwordCost);
        return { code, hashes: { password_hash, recovery_hash: hashRecoveryCode(code) } };
    }

    async function findAccount(typedEmail) {
        for (const email of spellingsOf(typedEmail)) {
            const account = await accounts.accountByEmail(sql, email);
            if (account) return account;
        }
    }

    // Another request may have changed the hash meanwhile, to this password or to another. So that one is checked too.
    async function withStandardHash(account, password) {
        const password_hash = await hashPassword(password, passwordCost);
        const stored = await sql.transaction().execute(async (transaction) => {
            const current = await accounts.lockAccount(transaction, account.id);
            if (current?.password_hash !== account.password_hash) return current?.password_hash;
            await accounts.updateAccount(transaction, account.id, { password_hash });
            return password_hash;
        });
        const stands = stored === password_hash || (stored && (await matchesPassword(password, stored)));
        return stands ? { ...account, password_hash: stored } : undefined;
    }

    /** The account, if this is its password. */
    async function openedBy(account, password, address) {
        const isRight = await pacing.guess(account.id, address, () => matchesPassword(password, account.password_hash));
        if (!isRight) return undefined;
        return opensOnlyAsTyped(password, account.password_hash) ? withStandardHash(account, password) : account;
    }

    async function confirmOwner({ ownerId, ip }, password) {
        const account = await accounts.accountById(sql, ownerId);
        if (!account) throw new ApiError('unauthorized');
        const opened = await openedBy(account, password, ip);
        if (!opened) throw new ApiError('wrong_password', 'password');
        return opened;
    }

    // The password may have been replaced while it was being checked.
    const whilePasswordStands = (account, refusal, work) =>
        sql.transaction().execute(async (transaction) => {
            const current = await accounts.lockAccount(transaction, account.id);
            if (current?.password_hash !== account.password_hash) throw new ApiError(refusal);
            return work(transaction);
        });

    return {
        async signUp({ email, password }, address) {
            checkCredentials({ email, password });
            await pacing.countSignUp(address);
            const { code, hashes } = await newSecrets(password);
            const account = { id: randomUUID(), email: readEmail(email), ...hashes };
            return sql.transaction().execute(async (transaction) => {
                if (!(await accounts.addAccount(transaction, account))) throw new ApiError('email_taken', 'email');
                return { ...(await openSession(transaction, account.id)), recovery_code: code };
            });
        },

        async logIn({ email, password }, address) {
            const found = await findAccount(email);
            const account = found && (await openedBy(found, password, address));
            if (!account) throw new ApiError('wrong_credentials');
            return whilePasswordStands(account, 'wrong_credentials', (transaction) =>
                openSession(transaction, account.id),
            );
        },

        async recover({ email, recovery_code, password }) {
            checkCredentials({ email, password });
            const account = await findAccount(email);
            const offered = hashRecoveryCode(recovery_code);
            if (account?.recovery_hash !== offered) throw new ApiError('wrong_recovery_code');
            const { code, hashes } = await newSecrets(password);
            return sql.transaction().execute(async (transaction) => {
                // A code works once, even when it is sent twice at the same moment.
                const current = await accounts.lockAccount(transaction, account.id);
                if (current?.recovery_hash !== offered) throw new ApiError('wrong_recovery_code');
                await replaceSecrets(transaction, account.id, hashes);
                return { ...(await openSession(transaction, account.id)), recovery_code: code };
            });
        },

        async ownerOf(token) {
            const tokenHash = hashToken(token);
            const session = await sessions.sessionOf(sql, tokenHash);
            if (!session) throw new ApiError('unauthorized');
            const idleDays = (Date.now() - Date.parse(session.used_at)) / DAY_MS;
            if (idleDays >= LIMITS.idleTokenDays) {
                await sessions.removeSession(sql, tokenHash);
                throw new ApiError('unauthorized');
            }
            // Once a day, so that a pull is otherwise no write.
            if (idleDays >= 1) await sessions.markUsed(sql, tokenHash);
            return session.owner_id;
        },

        /** Only an owner's own delete gives `deleted`. An account that the server has lost is `unknown`. */
        async standingOf(ownerId) {
            if (await accounts.accountById(sql, ownerId)) return 'open';
            return (await accounts.wasDeleted(sql, hashToken(ownerId))) ? 'deleted' : 'unknown';
        },

        logOut: (token) => sessions.removeSession(sql, hashToken(token)),

        logOutOthers: ({ ownerId, token }) => sessions.removeSessionsOf(sql, ownerId, hashToken(token)),

        /** Other phones are signed out too, since a lost one is the usual reason. Resolves to any new recovery code. */
        async changePassword(caller, { password, new_password, new_recovery_code }) {
            checkNewPassword(new_password, 'new_password');
            const account = await confirmOwner(caller, password);
            const { code, hashes } = await newSecrets(new_password);
            const replaced = new_recovery_code ? hashes : { password_hash: hashes.password_hash };
            await whilePasswordStands(account, 'wrong_password', async (transaction) => {
                await accounts.updateAccount(transaction, account.id, replaced);
                await sessions.removeSessionsOf(transaction, account.id, hashToken(caller.token));
            });
            return new_recovery_code && code;
        },

        async renewRecoveryCode(caller, password) {
            const account = await confirmOwner(caller, password);
            const code = newRecoveryCode();
            await whilePasswordStands(account, 'wrong_password', (transaction) =>
                accounts.updateAccount(transaction, account.id, { recovery_hash: hashRecoveryCode(code) }),
            );
            return { recovery_code: code };
        },

        /** For the operator: resolves to a recovery code that is then the only way in, or to nothing for an unknown email. */
        async reset(email) {
            const account = await findAccount(email);
            if (!account) return undefined;
            const { code, hashes } = await newSecrets(newToken());
            await sql.transaction().execute((transaction) => replaceSecrets(transaction, account.id, hashes));
            return code;
        },

        async erase(caller, password) {
            const account = await confirmOwner(caller, password);
            await whilePasswordStands(account, 'wrong_password', async (transaction) => {
                await accounts.removeAccount(transaction, account.id);
                await accounts.rememberDeleted(transaction, hashToken(account.id));
            });
            await purgeDeleted();
        },
    };
}
