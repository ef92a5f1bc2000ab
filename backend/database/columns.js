export const notNull = (column) => column.notNull();

/** Makes a column name the row's account. Deleting the account then deletes the row. */
export const owner = (column) => column.notNull().references('account.id').onDelete('cascade');
