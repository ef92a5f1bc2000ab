import assert from 'node:assert/strict';
import { test } from 'node:test';
import { silentEngine } from '../../../../tests/support/engines.js';
import { startStandIn } from '../../../../tests/support/standIn.js';
import { openDatabase } from '../../../database/openDatabase.js';
import { readSettings } from '../../../settings.js';
import { change, edit, wedding } from '../../../testing/changes.js';
import { download, newPhoto } from '../../../testing/mediaAndJobs.js';
import { emptyDatabase, newOwner, ownerOn, PASSWORD } from '../../../testing/testServer.js';

const DAY_MS = 86_400_000;
const RECIPE = { kind: 'ingredients', payload: { name_en: 'Poha' } };
const ENGINES = { ingredients: silentEngine, menu_upload: silentEngine };

/** Runs `steps` with a way to start servers on one database, and closes whatever is still open. */
async function onOneDatabase(t, steps) {
    const settings = { ...readSettings(await emptyDatabase(t)), port: 0, inMemory: false, aiEngines: ENGINES };
    const database = await openDatabase(settings);
    const servers = [];
    const start = async () => servers[servers.push(await startStandIn(settings)) - 1];
    try {
        await steps({ start, sql: database.sql });
    } finally {
        await Promise.all([...servers, database].map((one) => one.close()));
    }
}

const submit = async (owner, body = RECIPE) => (await owner.send('POST', '/ai/jobs', body)).body;
const outcomeOf = async (owner, { id }) => {
    const { body } = await owner.send('GET', `/ai/jobs/${id}`);
    return body.error ?? body.status;
};

test('two servers share the daily limit, and see the jobs of the other', (t) =>
    onOneDatabase(t, async ({ start }) => {
        const [first, second] = [await start(), await start()];
        const owner = await newOwner(first);
        const owners = [owner, ownerOn(second, owner)];
        assert.equal(await outcomeOf(owners[1], await submit(owner)), 'pending');
        // SQLite has one server: two in one process would wait on each other's lock.
        const spread = process.env.TEST_DATABASE_URL ? 2 : 1;
        const jobs = await Promise.all(Array.from({ length: 40 }, (_, at) => submit(owners[at % spread])));
        assert.equal(jobs.filter(({ id }) => id).length, 29);
        assert.equal((await submit(owners[1])).error, 'ai_limit_reached');
    }));

test('a job fails when its server is stopped', (t) =>
    onOneDatabase(t, async ({ start }) => {
        const [first, second] = [await start(), await start()];
        const owner = await newOwner(first);
        const job = await submit(owner);
        await first.close();
        assert.equal(await outcomeOf(ownerOn(second, owner), job), 'job_interrupted');
    }));

test('a job left behind by a crashed server fails', (t) =>
    onOneDatabase(t, async ({ start, sql }) => {
        const owner = await newOwner(await start());
        const then = new Date(Date.now() - 16_000).toISOString();
        const job = { id: crypto.randomUUID(), owner_id: owner.owner_id, kind: 'kirana', status: 'pending' };
        await sql
            .insertInto('ai_job')
            .values({ ...job, progress: 0, created_at: then, seen_at: then })
            .execute();
        assert.equal(await outcomeOf(owner, job), 'job_interrupted');
    }));

test('old jobs and unused photos are cleared away, and a photo that a record names never is', (t) =>
    onOneDatabase(t, async ({ start, sql }) => {
        t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
        const server = await start();
        const owner = await newOwner(server);
        const [menu, named, waiting] = await Promise.all([0, 1, 2].map(() => newPhoto(server, owner)));
        const { all, dish } = wedding();
        assert.deepEqual(
            await owner.outcomes(change(0, ...all), change(1, edit(dish, { photo_key: named }))),
            [200, 200],
        );
        for (const input_key of [menu, named]) await submit(owner, { kind: 'menu_upload', input_key });
        await server.close();

        async function keptAfter(days) {
            t.mock.timers.tick(days * DAY_MS);
            await (await start()).close();
            const photos = await sql.selectFrom('media').select('key').execute();
            const jobs = await sql.selectFrom('ai_job').select('id').execute();
            return [new Set(photos.map(({ key }) => key)), jobs.length];
        }
        assert.deepEqual(await keptAfter(1), [new Set([menu, named, waiting]), 2]);
        assert.deepEqual(await keptAfter(2), [new Set([named, waiting]), 2]);
        assert.deepEqual(await keptAfter(100), [new Set([named]), 0]);
    }));

test("erasing an account erases its photos and jobs, and no one else's", (t) =>
    onOneDatabase(t, async ({ start, sql }) => {
        const server = await start();
        const [leaving, staying] = [await newOwner(server), await newOwner(server)];
        await submit(leaving, { kind: 'menu_upload', input_key: await newPhoto(server, leaving) });
        const key = await newPhoto(server, staying);
        await leaving.send('DELETE', '/account', { password: PASSWORD });
        assert.deepEqual(await sql.selectFrom('ai_job').select('id').execute(), []);
        assert.deepEqual(await sql.selectFrom('media').select('key').execute(), [{ key }]);
        assert.equal((await download(server, staying, key)).status, 200);
    }));
