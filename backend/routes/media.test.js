import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import sharp from 'sharp';
import { LIMITS } from '#domain/values/limits.js';
import { change, edit, remove, wedding } from '../testing/changes.js';
import { download, newPhoto, picture, upload } from '../testing/mediaAndJobs.js';
import { newOwner, startTestServer } from '../testing/testServer.js';

let server, owner;
before(async () => {
    server = await startTestServer();
    owner = await newOwner(server);
});
after(() => server.close());

const stored = async (bytes) => download(server, owner, (await upload(server, owner, bytes)).key);

test('a clean photo comes back byte for byte', async () => {
    for (const progressive of [false, true]) {
        const bytes = await picture(1600, 300).jpeg({ progressive }).toBuffer();
        assert.equal((await upload(server, owner, bytes)).status, 201);
        assert.deepEqual(await stored(bytes), { status: 200, type: 'image/jpeg', bytes });
    }
});

test('a photo is private to its account', async () => {
    const key = await newPhoto(server, owner);
    assert.equal((await download(server, await newOwner(server), key)).status, 404);
    assert.equal((await download(server, { token: 'none' }, key)).status, 401);
    assert.equal((await download(server, owner, 'a%00b')).status, 404);
});

test('metadata and trailing data are dropped, and the pixels are kept', async () => {
    const tagged = await picture()
        .withExif({ IFD0: { Artist: 'SECRET' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '18/1 31/1 0/1' } })
        .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">SECRET</x:xmpmeta>')
        .jpeg()
        .toBuffer();
    const comment = Buffer.from('\xff\xfe\x00\x08SECRET', 'latin1');
    const parts = [tagged.subarray(0, -2), comment, tagged.subarray(-2), Buffer.from('SECRET')];
    const { bytes } = await stored(Buffer.concat(parts));
    assert.equal(bytes.includes('SECRET'), false);
    assert.equal((await sharp(bytes).metadata()).exif, undefined);
    assert.deepEqual(await sharp(bytes).raw().toBuffer(), await sharp(tagged).raw().toBuffer());
});

test('a photo that only its metadata held upright is turned', async () => {
    const { bytes } = await stored(await picture(120, 80).withMetadata({ orientation: 6 }).jpeg().toBuffer());
    const { width, height, exif } = await sharp(bytes).metadata();
    assert.deepEqual([width, height, exif], [80, 120, undefined]);
});

test('what is not a whole JPEG is refused', async () => {
    const jpeg = await picture().jpeg().toBuffer();
    const empty = Buffer.from([0xff, 0xd8, 0xff, 0xd9]);
    for (const bytes of [await picture().png().toBuffer(), jpeg.subarray(0, -500), empty, 'text', '']) {
        assert.deepEqual(await upload(server, owner, bytes), { status: 415, error: 'not_a_photo' });
    }
    for (const type of ['image/png', 'application/json']) {
        assert.deepEqual(await upload(server, owner, jpeg, type), { status: 415, error: 'unsupported_type' });
    }
});

test('a photo past either limit is refused', async () => {
    const heavy = Buffer.concat([await picture().jpeg().toBuffer()], LIMITS.photoBytes + 1);
    for (const bytes of [await picture(10, 1601).jpeg().toBuffer(), heavy]) {
        assert.deepEqual(await upload(server, owner, bytes), { status: 413, error: 'photo_too_large' });
    }
    assert.equal((await upload(server, owner, heavy.subarray(0, -1))).status, 201);
});

test('the cap on an account holds under concurrent uploads, and spares other accounts', async (t) => {
    const bytes = await picture().jpeg().toBuffer();
    const small = await startTestServer({ photoBytesPerAccount: bytes.length * 3 });
    t.after(() => small.close());
    const [full, other] = [await newOwner(small), await newOwner(small)];
    const replies = await Promise.all(Array.from({ length: 5 }, () => upload(small, full, bytes)));
    const outcomes = replies.map(({ status, error }) => error ?? status).sort();
    assert.deepEqual(outcomes, [201, 201, 201, 'photo_space_full', 'photo_space_full']);
    assert.equal((await upload(small, other, bytes)).status, 201);
});

test('a photo is freed when the last record that names it is deleted or takes another', async (t) => {
    const bytes = await picture().jpeg().toBuffer();
    const small = await startTestServer({ photoBytesPerAccount: bytes.length * 2 });
    t.after(() => small.close());
    const cook = await newOwner(small);
    const keyOfUpload = async () => (await upload(small, cook, bytes)).key;
    const statuses = (...keys) => Promise.all(keys.map(async (key) => (await download(small, cook, key)).status));
    const [shared, other] = [await keyOfUpload(), await keyOfUpload()];
    const { all, dish } = wedding();
    const twin = { ...dish, id: randomUUID(), fields: { ...dish.fields, photo_key: shared } };
    await cook.push(change(0, ...all, twin), change(1, edit(dish, { photo_key: shared })));

    await cook.push(change(2, edit(dish, { photo_key: other })));
    assert.deepEqual(await statuses(shared, other), [200, 200]);
    assert.equal(await keyOfUpload(), undefined);
    await cook.push(change(3, remove(twin)));
    assert.deepEqual(await statuses(shared, other), [404, 200]);
    await cook.push(change(4, edit(dish, { photo_key: await keyOfUpload() })));
    assert.deepEqual(await statuses(other, (await cook.read(dish)).photo_key), [404, 200]);
});

test('a deleted dish that another phone has booked comes back with its photo', async (t) => {
    const server = await startTestServer();
    t.after(() => server.close());
    const cook = await newOwner(server);
    const { key } = await upload(server, cook, await picture().jpeg().toBuffer());
    const { customer, category, dish, booking, item } = wedding();
    await cook.push(change(0, customer, category, dish), change(1, edit(dish, { photo_key: key })));
    await cook.push(change(2, remove(dish)));
    assert.equal((await download(server, cook, key)).status, 404);
    await cook.push(change(3, booking, item));
    assert.equal((await download(server, cook, key)).status, 200);
});
