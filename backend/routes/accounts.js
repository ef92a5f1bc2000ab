import * as v from 'valibot';
import { uuidSchema } from '#domain/records/fields.js';
import { readInput } from '../services/readInput.js';

const passwordBody = v.object({ password: v.string() });
const credentialsBody = v.object({ ...passwordBody.entries, email: v.string() });
const newPasswordBody = v.object({
    ...passwordBody.entries,
    new_password: v.string(),
    new_recovery_code: v.optional(v.boolean()),
});
const recoveryBody = v.object({ ...credentialsBody.entries, recovery_code: v.string() });
const standingBody = v.object({ owner_id: uuidSchema });

/** The routes for a client that has no token. */
export async function signInRoutes(app, { accounts }) {
    app.post('/auth/signup', async (request, reply) => {
        const session = await accounts.signUp(readInput(credentialsBody, request.body), request.ip);
        return reply.code(201).send(session);
    });

    app.post('/auth/login', async (request) => accounts.logIn(readInput(credentialsBody, request.body), request.ip));

    app.post('/auth/recover', async (request) => accounts.recover(readInput(recoveryBody, request.body)));

    app.post('/auth/standing', async (request) => ({
        standing: await accounts.standingOf(readInput(standingBody, request.body).owner_id.toLowerCase()),
    }));
}

export async function accountRoutes(app, { accounts }) {
    app.post('/auth/logout', async (request, reply) => {
        await accounts.logOut(request.token);
        return reply.code(204).send();
    });

    app.post('/auth/logout-others', async (request, reply) => {
        await accounts.logOutOthers(request);
        return reply.code(204).send();
    });

    app.post('/account/password', async (request, reply) => {
        const code = await accounts.changePassword(request, readInput(newPasswordBody, request.body));
        return code ? { recovery_code: code } : reply.code(204).send();
    });

    app.post('/account/recovery-code', async (request) =>
        accounts.renewRecoveryCode(request, readInput(passwordBody, request.body).password),
    );

    app.delete('/account', async (request, reply) => {
        await accounts.erase(request, readInput(passwordBody, request.body).password);
        return reply.code(204).send();
    });
}
