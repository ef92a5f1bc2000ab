import { TABLES, TABLE_NAMES } from '#domain/records/tables.js';
import { addDays, dateOf } from '#domain/values/day.js';
import { chanceFrom } from './chance.js';

const PHONES = 9999;

/** What the parts of the generator share: the rows so far, the dice, and the days from `firstDay` to `today`. */
export function openNotebook({ seed, today, daysOpen }) {
    const chance = chanceFrom(seed);
    const rows = Object.fromEntries(TABLE_NAMES.map((table) => [table, []]));
    const firstDay = addDays(today, -daysOpen);
    let phones = 0;
    return {
        chance,
        rows,
        today,
        firstDay,
        nextPhone: () => String(9_100_000_001 + (phones++ % PHONES)),

        /** Writes a row down on a day (by default its own, else the first), and returns it with its defaults. */
        add(table, fields, { day = fields.date ?? firstDay, time = '10:00' } = {}) {
            const row = { id: chance.id(), created_at: dateOf(day, time).toISOString(), ...fields };
            rows[table].push(row);
            return { ...TABLES[table].defaults, ...row };
        },
    };
}
