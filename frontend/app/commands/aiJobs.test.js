import assert from 'node:assert/strict';
import { test } from 'node:test';
import Refusal from '@catering/domain/records/Refusal.js';
import { runJob } from './aiJobs.js';

/** Runs a job on a server that gives these answers in turn, each taking 25 seconds of the phone's clock. */
function runAgainst(...answers) {
    let now = 0;
    async function get() {
        now += 25_000;
        const answer = answers.shift();
        if (answer instanceof Error) throw answer;
        return answer;
    }
    const api = { post: async () => ({ id: 'job', status: 'pending' }), get };
    return runJob({}, { onProgress() {}, signal: new AbortController().signal })(null, null, {
        api,
        clock: { now: () => now },
    });
}

test('a job outlasts a dropped question, and is given up on after a minute', async () => {
    const dropped = new Refusal('needs_internet');
    assert.equal(await runAgainst(dropped, { status: 'done', result: 'read' }), 'read');
    await assert.rejects(runAgainst(dropped, dropped, dropped, { status: 'done' }), { code: 'job_timed_out' });
    await assert.rejects(runAgainst({ status: 'failed', error: 'unknown_dish' }), { code: 'unknown_dish' });
});
