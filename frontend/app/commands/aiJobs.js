import Refusal from '@catering/domain/records/Refusal.js';
import { LIMITS } from '@catering/domain/values/limits.js';

const FIRST_PAUSE_MS = 250;
const LONGEST_PAUSE_MS = 1000;
// For the server's own verdict on a slow job to arrive.
const GRACE_SECONDS = 3;

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** Asks about a job until it has ended, and resolves to it. Aborting `signal` stops the asking, but not the job. */
export async function followJob(accepted, { onProgress, signal }, { api, clock }) {
    let job = accepted;
    const deadline = clock.now() + (LIMITS.aiJobSeconds + GRACE_SECONDS) * 1000;
    for (let ms = FIRST_PAUSE_MS; job.status === 'pending'; ms = Math.min(ms * 2, LONGEST_PAUSE_MS)) {
        onProgress(job.progress);
        await pause(ms);
        const timeout = deadline - clock.now();
        if (timeout <= 0 || signal.aborted) throw new Refusal('job_timed_out');
        // A weak network drops a question now and then while the job goes on.
        job = await api.get(`/ai/jobs/${job.id}`, { timeout }).catch((error) => {
            if (error.code === 'needs_internet' || error.status >= 500) return job;
            if (error.status === 404) return { status: 'failed', error: 'job_interrupted' };
            throw error;
        });
    }
    return job;
}

export function resultOf(job) {
    if (job.status === 'failed') throw new Refusal(job.error);
    return job.result;
}

/** Starts a job, `{ kind, input_key?, payload? }`, and resolves to its result. */
export const runJob = (request, controls) => async (dispatch, getState, services) =>
    resultOf(await followJob(await services.api.post('/ai/jobs', request), controls, services));
