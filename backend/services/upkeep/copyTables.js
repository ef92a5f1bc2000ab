import { addRows } from '../../database/wholeDatabase.js';

/** Copies tables from an open database, as they all stood at one moment, into a transaction on another. */
export function copyTables(source, transaction, tables, isWanted = () => true) {
    return source.snapshot(async (batchesOf) => {
        for (const table of tables) {
            for await (const batch of batchesOf(table)) {
                const rows = batch.filter((row) => isWanted(table, row));
                if (rows.length > 0) await addRows(transaction, table, rows);
            }
        }
    });
}
