import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { cannedEngine, engineFrom, failingEngine, silentEngine } from '../../tests/support/engines.js';
import { download, eventually, jobWhen, newPhoto } from '../testing/mediaAndJobs.js';
import { newOwner, PASSWORD, scratchFolder, startTestServer } from '../testing/testServer.js';

const RECIPE = { kind: 'ingredients', payload: { name_en: 'Poha' } };

async function setUp(t, options) {
    const server = await startTestServer(options);
    t.after(() => server.close());
    const owner = await newOwner(server);
    const submit = async (body) => (await owner.send('POST', '/ai/jobs', body)).body;
    const submitMenu = async () => submit({ kind: 'menu_upload', input_key: await newPhoto(server, owner) });
    return { server, owner, submit, submitMenu };
}

// Writes its process id to the file that the dish's name gives, then blocks as the menu reader does.
const blockingEngine = engineFrom(async ({ name_en }, { onProgress }) => {
    (await import('node:fs')).writeFileSync(name_en, String(process.pid));
    onProgress(0.4);
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
});

async function startBlocked(t, options) {
    const made = await setUp(t, { aiEngines: { ingredients: blockingEngine }, ...options });
    const file = path.join(scratchFolder(t), 'pid');
    const job = await made.submit({ ...RECIPE, payload: { name_en: file } });
    const pid = await eventually(() => existsSync(file) && Number(readFileSync(file, 'utf8')));
    return { ...made, job, pid };
}

function isGone(pid) {
    try {
        return !process.kill(pid, 0);
    } catch {
        return true;
    }
}

test('a menu job gets its photo, and only its owner sees it', async (t) => {
    const aiEngines = { menu_upload: engineFrom((jpeg) => ({ size: Buffer.isBuffer(jpeg) && jpeg.length })) };
    const { server, owner } = await setUp(t, { aiEngines });
    const request = { kind: 'menu_upload', input_key: await newPhoto(server, owner) };
    const { status, body: job } = await owner.send('POST', '/ai/jobs', request);
    assert.deepEqual([status, job.status, job.result, job.error], [202, 'pending', null, null]);
    const size = (await download(server, owner, request.input_key)).bytes.length;
    assert.deepEqual(await jobWhen(owner, job), { ...job, status: 'done', progress: 1, result: { size } });

    const other = await newOwner(server);
    assert.equal((await other.send('GET', `/ai/jobs/${job.id}`)).status, 404);
    const refusal = { status: 404, body: { error: 'not_found', field: 'input_key' } };
    assert.deepEqual(await other.send('POST', '/ai/jobs', request), refusal);
});

test('a malformed request is refused, naming the field', async (t) => {
    const { submit } = await setUp(t);
    for (const [body, field] of [
        [{ kind: 'poem' }, 'kind'],
        [{ kind: 'menu_upload' }, 'input_key'],
        [{ ...RECIPE, payload: { name_en: ' ' } }, 'name_en'],
        [{ kind: 'kirana', payload: { lines: [{ id: 'a', name_en: 'Rice', unit: 'bag', qty: 1 }] } }, 'unit'],
    ]) {
        assert.deepEqual(await submit(body), { error: 'bad_request', field });
    }
});

test('a failure is a code, and a crash tells the client nothing more', async (t) => {
    const aiEngines = {
        menu_upload: failingEngine('could_not_read_menu'),
        ingredients: engineFrom(() => process.exit(1)),
        kirana: failingEngine('ENOMEM'),
    };
    const { owner, submit, submitMenu } = await setUp(t, { aiEngines });
    for (const [job, error] of [
        [await submitMenu(), 'could_not_read_menu'],
        [await submit(RECIPE), 'job_failed'],
        [await submit({ kind: 'kirana', payload: {} }), 'job_failed'],
    ]) {
        assert.deepEqual(await jobWhen(owner, job), { ...job, status: 'failed', error });
    }
});

test('30 jobs a day exactly, and the day turns at midnight in India', async (t) => {
    t.mock.timers.enable({ apis: ['Date'], now: new Date('2027-05-09T18:29:59Z') });
    const { server, owner } = await setUp(t, { aiEngines: { ingredients: silentEngine } });
    const post = (who = owner) => who.send('POST', '/ai/jobs', RECIPE);
    const replies = await Promise.all(Array.from({ length: 45 }, () => post()));
    assert.equal(replies.filter(({ status }) => status === 202).length, 30);
    assert.deepEqual(await post(), { status: 429, body: { error: 'ai_limit_reached' } });
    assert.equal((await post(await newOwner(server))).status, 202);
    t.mock.timers.tick(1000);
    assert.equal((await post()).status, 202);
});

test('menus are read one at a time, and a quick job does not wait for them', async (t) => {
    const started = engineFrom((jpeg, { onProgress }) => new Promise(() => onProgress(0.5)));
    const aiEngines = { menu_upload: started, ingredients: cannedEngine({ lines: [] }) };
    const { owner, submit, submitMenu } = await setUp(t, { aiEngines });
    const [first, second] = [await submitMenu(), await submitMenu()];
    assert.equal((await jobWhen(owner, first, ({ progress }) => progress === 0.5)).status, 'pending');
    assert.deepEqual((await jobWhen(owner, await submit(RECIPE))).result, { lines: [] });
    assert.deepEqual(await jobWhen(owner, second, Boolean), second);
});

test('at the deadline running and waiting jobs fail', async (t) => {
    const { owner, submitMenu } = await setUp(t, { aiEngines: { menu_upload: silentEngine }, aiTimeoutMs: 300 });
    for (const job of await Promise.all([submitMenu(), submitMenu(), submitMenu()])) {
        assert.deepEqual(await jobWhen(owner, job), { ...job, status: 'failed', error: 'job_timed_out' });
    }
});

test('a job that timed out after waiting for the reader is not one of the 30', async (t) => {
    const { server, owner, submit } = await setUp(t, { aiEngines: { menu_upload: silentEngine }, aiTimeoutMs: 1500 });
    const menu = { kind: 'menu_upload', input_key: await newPhoto(server, owner) };
    async function acceptedOf(count) {
        const accepted = (await Promise.all(Array.from({ length: count }, () => submit(menu)))).filter(({ id }) => id);
        for (const job of accepted) await jobWhen(owner, job);
        return accepted.length;
    }
    // The first of each crowd has the reader from the start, and counts. No more than 30 a day are free.
    assert.deepEqual([await acceptedOf(10), await acceptedOf(40), await acceptedOf(40)], [10, 29, 21]);
    assert.equal((await submit(menu)).error, 'ai_limit_reached');
});

test('the longest kirana list is taken, and a longer list or a larger body is refused', async (t) => {
    const { owner } = await setUp(t, { aiEngines: { kirana: silentEngine } });
    const names = { id: crypto.randomUUID(), name_en: 'Paneer butter masala', name_mr: 'पनीर बटर मसाला' };
    const missing = new Array(500).fill({ ...names, plates: 1000, veg: true });
    const lines = new Array(2000).fill({ ...names, unit: 'kg', qty: 120.125, spare: 12.5 });
    const post = (payload) => owner.send('POST', '/ai/jobs', { kind: 'kirana', payload });
    assert.equal((await post({ missing, lines })).status, 202);
    assert.deepEqual((await post({ lines: new Array(100_000).fill({}) })).body, {
        error: 'bad_request',
        field: 'lines',
    });
    assert.equal((await post({ lines: new Array(200_000).fill({}) })).status, 413);
});

test('the work stops at the deadline', async (t) => {
    const { owner, job, pid } = await startBlocked(t, { aiTimeoutMs: 4000 });
    assert.equal((await jobWhen(owner, job)).error, 'job_timed_out');
    assert.ok(isGone(pid));
});

test('a blocked engine shows progress, and stops when its account is erased', async (t) => {
    const { owner, job, pid } = await startBlocked(t);
    await jobWhen(owner, job, ({ progress }) => progress === 0.4);
    assert.equal((await owner.send('DELETE', '/account', { password: PASSWORD })).status, 204);
    await eventually(() => isGone(pid));
});

test('the real engines answer recipe and kirana jobs', async (t) => {
    const { owner, submit } = await setUp(t);
    const run = async (kind, payload) => jobWhen(owner, await submit({ kind, payload }));
    const { result } = await run('ingredients', { name_en: null, name_mr: 'साधा भात' });
    const [rice] = result.lines;
    assert.deepEqual(
        [result.based_on, result.estimate, rice.name_mr, rice.unit, rice.qty_per_100],
        ['Steamed rice', false, 'तांदूळ', 'kg', 6],
    );
    assert.equal((await run('ingredients', { name_en: 'Sushi' })).error, 'unknown_dish');
    const list = await run('kirana', { missing: [{ id: 'a', name_en: 'Plain rice', plates: 110 }] });
    assert.deepEqual([list.result.lines[0].estimated, list.result.lines[0].buy], [6.6, 7]);
});
