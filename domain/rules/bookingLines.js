import { name } from '../records/fields.js';
import { fieldTime } from '../records/merge.js';
import { TABLES } from '../records/tables.js';
import { cached } from '../values/caches.js';
import { pick } from '../values/collections.js';
import { LIMITS } from '../values/limits.js';
import { sumQuantity } from '../values/quantity.js';
import { nameKey } from '../values/sameName.js';
import { amountOfLine } from './bill.js';
import { descending } from './sorting.js';

const { unit, qty, rate, plates } = TABLES.booking_line.fields;

/** What the owner types for a line. */
export const LINE_FIELDS = { name_en: name(), name_mr: name(), unit, qty, rate, plates };

/** What a draft holds of a line, beside its id. */
export const LINE_KEYS = [...Object.keys(LINE_FIELDS), 'menu_item_id', 'sort'];

export const draftLine = (row) => pick(row, ['id', ...LINE_KEYS]);

export const isWeighed = (line) => line.unit === 'kg' || line.unit === 'L';
const countsPeople = (line) => line.unit === 'guest' || line.unit === 'plate';

/** Sold by measure, so that only its `plates` tell the kitchen how much to cook. */
export const isByMeasure = (line) => isWeighed(line) || line.unit === 'pcs';

/** Something to eat, as more guests and transport are not. One such line is enough for an order. */
export const isFood = (line) => !!line.menu_item_id || line.unit === 'plate' || isByMeasure(line);

/** Such guests are charged on their lines, so counting them among the plates served would charge them twice. */
export const hasGuestLines = (lines) => lines.some((line) => line.unit === 'guest');

function qtyError(line) {
    if (line.qty === 0) return { code: 'line_quantity_needed' };
    if (line.qty && !isWeighed(line) && !Number.isInteger(line.qty)) return { code: 'not_whole' };
    const isTooMany = countsPeople(line) && line.qty > LIMITS.headcount;
    return isTooMany && { code: 'too_large', values: { max: LIMITS.headcount } };
}

/** The errors of a line's values, by field. */
export function lineErrors(line) {
    const found = {
        name_en: !line.menu_item_id && !line.name_en && !line.name_mr && { code: 'required' },
        qty: qtyError(line),
        rate: amountOfLine(line) > LIMITS.amount && { code: 'total_too_large', values: { max: LIMITS.amount } },
    };
    return Object.fromEntries(Object.entries(found).filter(([, error]) => error));
}

/** `lines` with this one in its place, or at the end if it is new. */
export function withLine(lines, given) {
    const line = { ...given, plates: given.menu_item_id && isByMeasure(given) ? given.plates : null };
    if (lines.some(({ id }) => id === line.id))
        return lines.map((old) => (old.id === line.id ? draftLine({ ...line, sort: old.sort }) : old));
    return [...lines, draftLine({ ...line, sort: (lines.at(-1)?.sort ?? -1) + 1 })];
}

export const withoutLine = (lines, id) => lines.filter((line) => line.id !== id);

/** Moves a line up (-1) or down (1). */
export function withLineMoved(lines, id, by) {
    const from = lines.findIndex((line) => line.id === id);
    if (from < 0 || !lines[from + by]) return lines;
    const moved = withoutLine(lines, id);
    moved.splice(from + by, 0, lines[from]);
    return moved.map((line, sort) => ({ ...line, sort }));
}

/** The quantity one step down (-1) or up (1), or null where the line cannot have it. */
export function steppedQty(line, by) {
    const stepped = sumQuantity([line.qty, by * (isWeighed(line) ? 0.5 : 1)]);
    return stepped > 0 && stepped <= LIMITS.quantity && !qtyError({ ...line, qty: stepped }) ? stepped : null;
}

/** A step in the quantity takes the plates that it feeds along, in proportion. */
export function withLineStepped(lines, id, by) {
    return lines.map((line) => {
        const stepped = line.id === id && steppedQty(line, by);
        if (!stepped) return line;
        const fed =
            line.plates && Math.min(LIMITS.headcount, Math.max(1, Math.round((line.plates * stepped) / line.qty)));
        return { ...line, qty: stepped, plates: fed };
    });
}

const keysOf = (line) =>
    line.menu_item_id ? [line.menu_item_id] : [line.name_en, line.name_mr].filter(Boolean).map(nameKey);

const newestRateFirst = descending(
    (line) => fieldTime(line, 'rate'),
    (line) => line.id,
);

const memoryOf = cached((all) => {
    const latest = new Map();
    const typed = [];
    for (const line of [...all].sort(newestRateFirst)) {
        const keys = keysOf(line);
        if (!line.menu_item_id && keys.length > 0 && !keys.some((key) => latest.has(key))) typed.push(line);
        for (const key of keys.flatMap((one) => [one, `${one}/${line.unit}`]))
            if (!latest.has(key)) latest.set(key, line);
    }
    return { latest, typed };
});

/** The latest line of each typed name on any booking, newest first. */
export const earlierLines = (records) => memoryOf(records.all('booking_line')).typed;

/** The latest line of the same dish or name: in that unit, if one is given. */
function lastLike(records, line, inUnit) {
    const { latest } = memoryOf(records.all('booking_line'));
    const found = keysOf(line).map((key) => latest.get(inUnit ? `${key}/${inUnit}` : key));
    return found.filter(Boolean).sort(newestRateFirst)[0];
}

/** The menu's price for a line of a dish by the plate, or null. */
export const menuRateOf = (records, line) =>
    (line.unit === 'plate' && records.stored('menu_item', line.menu_item_id)?.price_per_plate) || null;

/** The rate that a line starts at: its last in that unit, else the menu's, else null. */
export const usualRateOf = (records, line) => lastLike(records, line, line.unit)?.rate ?? menuRateOf(records, line);

/** A new line of a dish or a name, `{ menu_item_id }` or `{ name_en?, name_mr?, unit? }`, as it was last sold. */
export function startLine(records, id, what) {
    const line = { id, name_en: null, name_mr: null, menu_item_id: null, plates: null, ...what };
    line.unit = lastLike(records, line)?.unit ?? what.unit ?? (what.menu_item_id ? 'plate' : 'lump');
    return { ...line, qty: line.unit === 'lump' ? 1 : null, rate: usualRateOf(records, line) };
}
