import { randomUUID } from 'node:crypto';
import * as accounts from '../database/accounts.js';
import * as sessions from '../database/sessions.js';
import ApiError from './ApiError.js';
import { checkCredentials, readEmail } from './credentials.js';
import { hashPassword, hashRecoveryCode, hashToken, matchesPassword, newRecoveryCode, newToken } from './secrets.js';

async function openSession(transaction, ownerId) {
    const token = newToken();
    await sessions.addSession(transaction, ownerId, hashToken(token));
    return { token, owner_id: ownerId };
}

export function accountService({ sql, purgeDeleted }, { passwordCost }) {
    async function newSecrets(password) {
        const code = newRecoveryCode();
        const password_hash = await hashPassword(password, passwordCost);
        return { code, hashes: { password_hash, recovery_hash: hashRecoveryCode(code) } };
    }

    const findAccount = (typedEmail) => {
        const email = readEmail(typedEmail);
        return email && accounts.accountByEmail(sql, email);
    };

    return {
        async signUp({ email, password }) {
            checkCredentials({ email, password });
            const { code, hashes } = await newSecrets(password);
            const account = { id: randomUUID(), email: readEmail(email), ...hashes };
            return sql.transaction().execute(async (transaction) => {
                if (!(await accounts.addAccount(transaction, account))) throw new ApiError('email_taken', 'email');
                return { ...(await openSession(transaction, account.id)), recovery_code: code };
            });
        },

        async logIn({ email, password }) {
            const account = await findAccount(email);
            if (!account || !(await matchesPassword(password, account.password_hash))) {
                throw new ApiError('wrong_credentials');
            }
            return sql.transaction().execute(async (transaction) => {
                // The password may have been replaced while it was being checked.
                const current = await accounts.lockAccount(transaction, account.id);
                if (current?.password_hash !== account.password_hash) throw new ApiError('wrong_credentials');
                return openSession(transaction, account.id);
            });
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
                await accounts.updateAccount(transaction, account.id, hashes);
                await sessions.removeSessionsOf(transaction, account.id);
                return { ...(await openSession(transaction, account.id)), recovery_code: code };
            });
        },

        async ownerOf(token) {
            const ownerId = await sessions.ownerOfSession(sql, hashToken(token));
            if (!ownerId) throw new ApiError('unauthorized');
            return ownerId;
        },

        logOut: (token) => sessions.removeSession(sql, hashToken(token)),

        async erase(ownerId, password) {
            const account = await accounts.accountById(sql, ownerId);
            if (!account) throw new ApiError('unauthorized');
            if (!(await matchesPassword(password, account.password_hash))) {
                throw new ApiError('wrong_password', 'password');
            }
            await accounts.removeAccount(sql, ownerId);
            await purgeDeleted();
        },
    };
}
