import Refusal from '@catering/domain/records/Refusal.js';
import { LIMITS } from '@catering/domain/values/limits.js';

const FIRST_PAUSE_MS = 250;
const LONGEST_PAUSE_MS = 1000;

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** Starts a job, `{ kind, input_key?, payload? }`, and resolves to its result. Aborting `signal` stops the asking. */
export const runJob =
    (request, { onProgress, signal }) =>
    async (dispatch, getState, { api, clock }) => {
        let job = await api.post('/ai/jobs', request);
        const deadline = clock.now() + LIMITS.aiJobSeconds * 1000;
        for (let ms = FIRST_PAUSE_MS; job.status === 'pending'; ms = Math.min(ms * 2, LONGEST_PAUSE_MS)) {
            onProgress(job.progress);
            await pause(ms);
            const timeout = deadline - clock.now();
            if (timeout <= 0 || signal.aborted) throw new Refusal('job_timed_out');
            // A weak network drops a question now and then while the job goes on.
            job = await api.get(`/ai/jobs/${job.id}`, { timeout }).catch((error) => {
                if (error.code === 'needs_internet' || error.status >= 500) return job;
                throw error;
            });
        }
        if (job.status === 'failed') throw new Refusal(job.error);
        return job.result;
    };
