import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';

export const picture = (width = 120, height = 80) =>
    sharp({ create: { width, height, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 30 } } });

export async function upload(server, { token }, body, type = 'image/jpeg') {
    const headers = { authorization: `Bearer ${token}`, 'content-type': type };
    const response = await fetch(`${server.url}/media`, { method: 'POST', headers, body });
    return { status: response.status, ...(await response.json()) };
}

export async function download(server, { token }, key) {
    const response = await fetch(`${server.url}/media/${key}`, { headers: { authorization: `Bearer ${token}` } });
    const bytes = Buffer.from(await response.arrayBuffer());
    return { status: response.status, type: response.headers.get('content-type'), bytes };
}

export const newPhoto = async (server, owner) => (await upload(server, owner, await picture().jpeg().toBuffer())).key;

/** Asks until the answer is truthy, and returns it. */
export async function eventually(ask) {
    for (let tries = 0; tries < 1200; tries++) {
        const answer = await ask();
        if (answer) return answer;
        await sleep(25);
    }
    assert.fail('It never happened');
}

export const jobWhen = (owner, { id }, isReady = ({ status }) => status !== 'pending') =>
    eventually(async () => {
        const { body } = await owner.send('GET', `/ai/jobs/${id}`);
        return isReady(body) && body;
    });
