export const accountById = (sql, id) => sql.selectFrom('account').selectAll().where('id', '=', id).executeTakeFirst();

export const accountByEmail = (sql, email) =>
    sql.selectFrom('account').selectAll().where('email', '=', email).executeTakeFirst();

/** Resolves to false when the email is taken. */
export async function addAccount(sql, account) {
    const { numInsertedOrUpdatedRows } = await sql
        .insertInto('account')
        .values({ ...account, created_at: new Date().toISOString() })
        .onConflict((conflict) => conflict.column('email').doNothing())
        .executeTakeFirst();
    return numInsertedOrUpdatedRows > 0;
}

/** Reads an account and holds it until the transaction ends. An idle update, since SQLite has no FOR UPDATE. */
export const lockAccount = (transaction, id) =>
    transaction
        .updateTable('account')
        .set((row) => ({ last_stamp: row.ref('last_stamp') }))
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirst();

export const updateAccount = (sql, id, columns) =>
    sql.updateTable('account').set(columns).where('id', '=', id).execute();

/** Every table's `owner_id` cascades, so this removes all that the account holds. */
export const removeAccount = (sql, id) => sql.deleteFrom('account').where('id', '=', id).execute();

export const rememberDeleted = (sql, idHash) =>
    sql
        .insertInto('deleted_account')
        .values({ id_hash: idHash })
        .onConflict((conflict) => conflict.doNothing())
        .execute();

export const wasDeleted = async (sql, idHash) =>
    !!(await sql.selectFrom('deleted_account').select('id_hash').where('id_hash', '=', idHash).executeTakeFirst());
