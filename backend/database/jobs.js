const pending = (sql, columns) => sql.updateTable('ai_job').set(columns).where('status', '=', 'pending');

export const addJob = (sql, job) => sql.insertInto('ai_job').values(job).execute();

export const jobById = (sql, ownerId, id) =>
    sql.selectFrom('ai_job').selectAll().where('owner_id', '=', ownerId).where('id', '=', id).executeTakeFirst();

/** One entry for each job: its error, or null. */
export async function jobErrorsSince(sql, ownerId, since) {
    const rows = await sql
        .selectFrom('ai_job')
        .select('error')
        .where('owner_id', '=', ownerId)
        .where('created_at', '>=', since)
        .execute();
    return rows.map(({ error }) => error);
}

/** Resolves to false when the job has ended or been erased: an outcome, once written, never changes. */
export async function updatePendingJob(sql, id, columns) {
    const { numUpdatedRows } = await pending(sql, columns).where('id', '=', id).executeTakeFirst();
    return numUpdatedRows > 0;
}

export const updateAllPendingJobs = (sql, columns) => pending(sql, columns).execute();

export const removeJobsBefore = (sql, time) => sql.deleteFrom('ai_job').where('created_at', '<', time).execute();
