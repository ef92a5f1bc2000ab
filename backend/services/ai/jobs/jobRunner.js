import pLimit from 'p-limit';
import { updatePendingJob } from '../../../database/jobs.js';
import { loadPhoto } from '../../media/photos.js';
import JobFailure from './JobFailure.js';
import { runInChild } from './runInChild.js';

// An engine is a module whose default export is `(input, { onProgress }) => result`.
const ENGINES = {
    menu_upload: new URL('../engines/menuUpload.js', import.meta.url),
    ingredients: new URL('../engines/ingredients.js', import.meta.url),
    kirana: new URL('../engines/kirana.js', import.meta.url),
};

const HEARTBEAT_MS = 1000;
const QUICK_JOBS_AT_ONCE = 2;

const INTERRUPTED = { code: 'job_interrupted' };
export const TIMED_OUT = { code: 'job_timed_out' };
// Other jobs took some of its time. Clients see it as any time-out.
export const CROWDED_OUT = { code: `${TIMED_OUT.code}_after_waiting` };

const failedWith = ({ code }) => ({ status: 'failed', error: code });
export const AS_INTERRUPTED = failedWith(INTERRUPTED);

/** Runs the jobs that this server accepted. Menus have a lane of their own, so that quick jobs never wait for one. */
export function jobRunner(sql, { aiEngines, aiTimeoutMs, menuReaders }, report) {
    const [menuLane, quickLane] = [pLimit(menuReaders), pLimit(QUICK_JOBS_AT_ONCE)];
    const active = new Map();

    async function work({ kind, owner_id, input_key }, payload, controls) {
        controls.signal.throwIfAborted();
        const input = kind === 'menu_upload' ? await loadPhoto(sql, owner_id, input_key) : payload;
        return runInChild(aiEngines[kind] ?? ENGINES[kind], input, controls);
    }

    async function run(job, payload, { signal }, stop) {
        let progress = 0;
        const onProgress = (part) => {
            if (part >= 0 && part <= 1) progress = Math.max(progress, Math.floor(part * 100));
        };
        async function beat() {
            const stillWanted = await updatePendingJob(sql, job.id, { progress, seen_at: new Date().toISOString() });
            if (!stillWanted) stop(INTERRUPTED);
        }
        const heartbeat = setInterval(() => beat().catch(report), HEARTBEAT_MS);
        const lane = job.kind === 'menu_upload' ? menuLane : quickLane;
        const waits = lane.activeCount + lane.pendingCount >= lane.concurrency;
        // The jobs ahead have earlier deadlines, so a job's turn always comes by its own.
        const deadline = setTimeout(() => stop(waits ? CROWDED_OUT : TIMED_OUT), aiTimeoutMs);
        try {
            const result = await lane(() => work(job, payload, { signal, onProgress }));
            return { status: 'done', progress: 100, result: JSON.stringify(result) };
        } catch (fault) {
            if (fault instanceof JobFailure) return failedWith(fault);
            report(fault);
            return failedWith({ code: 'job_failed' });
        } finally {
            clearInterval(heartbeat);
            clearTimeout(deadline);
        }
    }

    return {
        start(job, payload) {
            const controller = new AbortController();
            const stop = ({ code }) => controller.abort(new JobFailure(code));
            const ended = run(job, payload, controller, stop)
                .then((outcome) => updatePendingJob(sql, job.id, outcome))
                .catch(report)
                .finally(() => active.delete(job.id));
            active.set(job.id, { stop, ended });
        },

        isRunning: (id) => active.has(id),

        async close() {
            const jobs = [...active.values()];
            for (const { stop } of jobs) stop(INTERRUPTED);
            await Promise.all(jobs.map(({ ended }) => ended));
        },
    };
}
