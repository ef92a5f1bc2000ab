import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import diagnostics from 'node:diagnostics_channel';
import { after, before, it } from 'node:test';
import fc from 'fast-check';
import { TABLE_NAMES, TABLES } from '#domain/records/tables.js';
import { cannedEngine } from '../../tests/support/engines.js';
import { change, edit, minute, wedding } from '../testing/changes.js';
import { picture, upload } from '../testing/mediaAndJobs.js';
import { call, logIn, newOwner, PASSWORD, startTestServer } from '../testing/testServer.js';
import { API_URL } from './urls.js';

const PUBLIC = ['GET /health', 'POST /auth/signup', 'POST /auth/login', 'POST /auth/recover', 'POST /auth/standing'];

const routes = [];
let server;
let victim;
let owned;

before(async () => {
    // Fastify's own table, so that a new route cannot be forgotten here.
    diagnostics.subscribe('fastify.initialization', ({ fastify }) =>
        fastify.addHook('onRoute', ({ method, url }) => void (method !== 'HEAD' && routes.push(`${method} ${url}`))),
    );
    const engine = cannedEngine({});
    server = await startTestServer({
        guessStepMs: 0,
        aiEngines: { menu_upload: engine, ingredients: engine, kirana: engine },
    });
    victim = await newOwner(server);
    const { all, booking } = wedding();
    await victim.push(change(0, ...all));
    const photo = await picture(8, 8).jpeg().toBuffer();
    const { key } = await upload(server, victim, photo);
    const job = (await victim.send('POST', '/ai/jobs', { kind: 'menu_upload', input_key: key })).body;
    owned = { booking, photo, key, job, records: (await victim.pull()).records };
});
after(() => server.close());

const privateRoutes = () => routes.filter((route) => !PUBLIC.includes(route) && !route.endsWith(' /*'));
const aimed = (route) => route.replace(':key', owned.key).replace(':id', owned.job.id).split(' ');

it('refuses a missing, made-up or dead token on every private route', async () => {
    const leaver = await newOwner(server);
    await leaver.send('POST', '/auth/logout');
    for (const route of privateRoutes()) {
        assert.ok(API_URL.test(route.split(' ')[1]), route);
        for (const token of [undefined, 'made-up', leaver.token]) {
            assert.deepEqual(
                await call(server, ...aimed(route), { token }),
                { status: 401, body: { error: 'unauthorized' } },
                route,
            );
        }
    }
});

it("gives one account nothing of another's, on every private route", async () => {
    const claim = { owner_id: victim.owner_id, email: victim.email, password: PASSWORD, new_password: 'taken over' };
    const onItself = (status) => async (stranger, request) =>
        assert.equal((await stranger.send(...request, claim)).status, status);
    const notFound = (body) => async (stranger, request) =>
        assert.equal((await stranger.send(...request, body)).status, 404);
    const tries = {
        'POST /auth/logout': onItself(204),
        'POST /auth/logout-others': onItself(204),
        'POST /account/password': onItself(204),
        'POST /account/recovery-code': onItself(200),
        'DELETE /account': onItself(204),
        'GET /sync': async (stranger) =>
            assert.deepEqual((await stranger.send('GET', `/sync?owner_id=${victim.owner_id}`)).body.records, {}),
        'POST /sync': async (stranger) =>
            assert.deepEqual(
                await stranger.outcomes(
                    change(5, edit(owned.booking, { ...owned.booking.fields, owner_id: victim.owner_id })),
                ),
                ['unknown_link'],
            ),
        'POST /media': async (stranger) =>
            assert.notEqual((await upload(server, stranger, owned.photo)).key, owned.key),
        'GET /media/:key': notFound(),
        'POST /ai/jobs': notFound({ kind: 'menu_upload', input_key: owned.key }),
        'GET /ai/jobs/:id': notFound(),
    };
    assert.deepEqual(privateRoutes().sort(), Object.keys(tries).sort());
    for (const [route, attempt] of Object.entries(tries)) await attempt(await newOwner(server), aimed(route));

    assert.deepEqual((await victim.pull()).records, owned.records);
    assert.equal((await logIn(server, victim)).status, 200);
    const recovery = { email: victim.email, recovery_code: victim.recovery_code, password: PASSWORD };
    assert.equal((await call(server, 'POST', '/auth/recover', { body: recovery })).status, 200);
});

const AWKWARD = [
    '',
    '\0',
    '\ud800',
    'x'.repeat(3000),
    '__proto__',
    'constructor',
    -0.5,
    1e308,
    '0000-01-01',
    '9999-12-31T23:59:59.999Z',
];
const junk = fc.oneof(fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }), fc.constantFrom(...AWKWARD));
const mostly = (good) => fc.oneof({ arbitrary: good, weight: 4 }, { arbitrary: junk, weight: 1 });
const oneOf = (...values) => mostly(fc.constantFrom(...values));
const someOf = (shape) => mostly(fc.record(shape, { requiredKeys: [] }));
const listOf = (entry) => mostly(fc.array(entry, { maxLength: 3 }));

function bodies({ email }, saved) {
    const values = oneOf(
        ...saved.map(({ id }) => id),
        'Patil',
        '9100000001',
        '2027-05-09',
        minute(1),
        5,
        true,
        null,
        'kg',
        ...AWKWARD,
    );
    const fieldsOf = (table) =>
        fc.dictionary(fc.constantFrom(...Object.keys(TABLES[table].fields), 'toString'), values, { maxKeys: 4 });
    const write = fc
        .constantFrom(...saved, ...TABLE_NAMES.map((table) => ({ table, id: randomUUID() })))
        .chain(({ table, id }) =>
            mostly(fc.record({ table: oneOf(table), id: oneOf(id), fields: mostly(fieldsOf(table)) })),
        );
    const line = someOf({ id: values, name_en: values, plates: values, qty: values, unit: values });
    return someOf({
        email: oneOf(email, 'new@example.com'),
        password: oneOf('a wrong one'),
        new_password: values,
        recovery_code: values,
        changes: listOf(fc.record({ id: fc.uuid(), updated_at: oneOf(minute(2)), writes: listOf(write) })),
        kind: oneOf('menu_upload', 'ingredients', 'kirana'),
        input_key: values,
        payload: someOf({ name_en: values, missing: listOf(line), lines: listOf(line) }),
    });
}

it('answers no malformed body, parameter or photo with a 500', async () => {
    const owner = await newOwner(server);
    const { all } = wedding();
    await owner.push(change(0, ...all));
    const holds = (arbitrary, request, numRuns = 200) =>
        fc.assert(
            fc.asyncProperty(arbitrary, async (input) => (await request(input)).status < 500),
            { seed: 20270106, numRuns },
        );

    for (const route of routes.filter((one) => /^(POST|DELETE)/.test(one) && one !== 'POST /auth/logout')) {
        const texts = fc.oneof(
            { arbitrary: bodies(owner, all).map((body) => JSON.stringify(body)), weight: 9 },
            { arbitrary: fc.string(), weight: 1 },
        );
        await holds(texts, (text) => owner.send(...route.split(' '), text), route === 'POST /sync' ? 2000 : 200);
    }
    const parameter = junk.map((value) =>
        encodeURIComponent(String(typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed()),
    );
    for (const start of ['/sync?since=', '/media/x', '/ai/jobs/x'])
        await holds(parameter, (text) => owner.send('GET', start + text));
    const broken = fc
        .tuple(fc.nat(owned.photo.length), fc.uint8Array())
        .map(([at, bytes]) => Buffer.concat([owned.photo.subarray(0, at), bytes]));
    await holds(broken, (bytes) => upload(server, owner, bytes));
    assert.equal((await owner.send('GET', '/sync')).status, 200);
});
