/** An id that changes when the database is restored from a backup. */
export async function currentEpoch(sql) {
    const { epoch } = await sql.selectFrom('installation').select('epoch').executeTakeFirstOrThrow();
    return epoch;
}
