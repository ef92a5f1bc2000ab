import { randomUUID } from 'node:crypto';
import { LIMITS } from '#domain/values/limits.js';
import { lockAccount } from '../../../database/accounts.js';
import * as jobs from '../../../database/jobs.js';
import ApiError from '../../ApiError.js';
import { claimForJob, removeUnusedPhotos } from '../../media/photos.js';
import { AS_INTERRUPTED, CROWDED_OUT, jobRunner, TIMED_OUT } from './jobRunner.js';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const INDIA_OFFSET_MS = 5.5 * HOUR_MS;
const JOBS_KEPT_MS = 7 * DAY_MS;
// A server that has not touched its job for this long is taken to be dead.
const SILENCE_MS = 15_000;

const startOfIndianDay = (now) => new Date(now - ((now.getTime() + INDIA_OFFSET_MS) % DAY_MS));

const shown = ({ id, kind, status, input_key, progress, result = null, error = null, created_at }) => ({
    id,
    kind,
    status,
    input_key,
    progress: progress / 100,
    result: JSON.parse(result),
    error: error === CROWDED_OUT.code ? TIMED_OUT.code : error,
    created_at,
});

// Jobs that timed out after waiting are free, up to a second day's worth, so that no account can hold the reader all day.
async function jobsUsedToday(sql, ownerId, now) {
    const errors = await jobs.jobErrorsSince(sql, ownerId, startOfIndianDay(now).toISOString());
    const crowdedOut = errors.filter((error) => error === CROWDED_OUT.code).length;
    return errors.length - Math.min(crowdedOut, LIMITS.aiJobsPerDay);
}

async function tidy(sql) {
    const now = new Date();
    await jobs.removeJobsBefore(sql, new Date(now - JOBS_KEPT_MS).toISOString());
    await removeUnusedPhotos(sql, now);
}

/** Takes, runs and reads AI jobs, and clears away old jobs and photos each hour. `report` logs a fault. */
export async function startJobService(sql, settings, report) {
    // SQLite has one server, so whatever is pending at its start died with the last one.
    if (!settings.databaseUrl) await jobs.updateAllPendingJobs(sql, AS_INTERRUPTED);
    const runner = jobRunner(sql, settings, report);
    let tidying = tidy(sql).catch(report);
    const hourly = setInterval(() => (tidying = tidy(sql).catch(report)), HOUR_MS).unref();

    const isAbandoned = ({ id, status, seen_at }) =>
        status === 'pending' && !runner.isRunning(id) && Date.now() - Date.parse(seen_at) > SILENCE_MS;

    async function read(ownerId, id) {
        const job = await jobs.jobById(sql, ownerId, id);
        if (!job) throw new ApiError('not_found');
        if (!isAbandoned(job)) return shown(job);
        await jobs.updatePendingJob(sql, id, AS_INTERRUPTED);
        return read(ownerId, id);
    }

    return {
        read,

        async submit(ownerId, { kind, input_key = null, payload }) {
            const job = await sql.transaction().execute(async (transaction) => {
                // The lock makes counting and adding one step, on any number of servers.
                if (!(await lockAccount(transaction, ownerId))) throw new ApiError('unauthorized');
                const now = new Date();
                const used = await jobsUsedToday(transaction, ownerId, now);
                if (used >= LIMITS.aiJobsPerDay) throw new ApiError('ai_limit_reached');
                if (input_key) await claimForJob(transaction, ownerId, input_key);
                const times = { created_at: now.toISOString(), seen_at: now.toISOString() };
                const row = {
                    id: randomUUID(),
                    owner_id: ownerId,
                    kind,
                    input_key,
                    status: 'pending',
                    progress: 0,
                    ...times,
                };
                await jobs.addJob(transaction, row);
                return row;
            });
            runner.start(job, payload);
            return shown(job);
        },

        async close() {
            clearInterval(hourly);
            await Promise.all([runner.close(), tidying]);
        },
    };
}
