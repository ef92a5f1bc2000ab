import { derivedId } from '#domain/records/derivedId.js';
import { addDays, addMonths, daysBetween, monthOf } from '#domain/values/day.js';
import { neededQuantity, sumQuantity } from '#domain/values/quantity.js';
import { roundTo } from './chance.js';

const STAFF_PLANNED_DAYS_AHEAD = 14;
const GODOWN_KEPT_FOR_DAYS = 30;

// [category, note, share of the month's takings]
const RUNNING_COSTS = [
    ['Gas and fuel', 'Commercial cylinders', 0.04],
    ['Transport', 'Tempo hire', 0.03],
    ['Rent and power', 'Kitchen and godown', 0.04],
    ['Day labour', 'वाढपी व भांडी घासणारे', 0.08],
];

function addCrews({ chance, add, today }, { staff }, bookings) {
    const category_id = add('expense_category', {
        id: derivedId('expense_category', 'staff_wages'),
        name: 'Staff wages',
    }).id;
    for (const { id: booking_id, event_date: date, headcount, status } of bookings) {
        if (daysBetween(today, date) > STAFF_PLANNED_DAYS_AHEAD) continue;
        const day = [today, date].sort()[0];
        for (const { id: staff_id, name: note, daily_rate: pay } of chance.some(staff, headcount > 250 ? 3 : 1)) {
            const id = derivedId('staff_assignment', booking_id, staff_id);
            add('staff_assignment', { id, booking_id, staff_id, pay }, { day });
            if (status !== 'completed') continue;
            add('expense', {
                id: derivedId('expense', id),
                staff_assignment_id: id,
                category_id,
                date,
                amount: pay,
                note,
                booking_id,
            });
        }
    }
}

// Vendors bill twice a month, and are paid ten days later. Running costs are paid at the same times.
function addAccounts({ chance, add, today, firstDay }, { vendors }, served) {
    const categories = RUNNING_COSTS.map(([name]) => add('expense_category', { name }).id);
    let unbilled = served;
    for (let month = monthOf(firstDay); month <= monthOf(today); month = addMonths(month, 1)) {
        for (const date of [`${month}-03`, `${month}-18`].filter((day) => day <= today)) {
            const due = unbilled.filter(({ event_date }) => event_date <= date);
            unbilled = unbilled.slice(due.length);
            if (due.length === 0) continue;
            const takings = due.reduce((sum, { total }) => sum + total, 0);
            const part = (share) => roundTo(10, (takings * share * chance.between(85, 115)) / 100);
            RUNNING_COSTS.forEach(([, note, share], index) =>
                add('expense', { category_id: categories[index], date, amount: part(share), note }),
            );
            for (const { id: vendor_id, share } of vendors) {
                const amount = part(share);
                const paidOn = addDays(date, chance.between(10, 20));
                add('vendor_entry', { vendor_id, type: 'bill', date, amount });
                if (paidOn <= today) add('vendor_entry', { vendor_id, type: 'payment', date: paidOn, amount });
            }
        }
    }
}

// Fresh goods are bought for each event. Of those that are kept, every fourth ends below its reorder level.
function addGodown({ rows, add, today }, served) {
    const opened = addDays(today, -GODOWN_KEPT_FOR_DAYS);
    const recent = served.filter(({ event_date }) => event_date > opened).slice(-8);
    rows.ingredient.forEach(({ id: ingredient_id, unit }) => {
        const index = rows.stock_item.findIndex((item) => item.ingredient_id === ingredient_id);
        const lines = rows.recipe_line.filter((line) => line.ingredient_id === ingredient_id);
        const moves = recent.flatMap(({ id: booking_id, event_date: date, headcount: plates, dishes }) => {
            const cooked = lines.filter((line) => dishes.some((dish) => dish.id === line.menu_item_id));
            const servings = cooked.map((line) => ({ qtyPer100: line.qty_per_100, plates }));
            const qty = -neededQuantity(servings, unit);
            const id = derivedId('stock_move', booking_id, ingredient_id);
            return qty < 0 ? [{ id, type: 'used', qty, date, booking_id }] : [];
        });
        if (index < 0) {
            for (const use of moves) {
                add('stock_move', { ingredient_id, type: 'purchase', qty: -use.qty, date: use.date });
                add('stock_move', { ingredient_id, ...use });
            }
            return;
        }
        if (index % 5 === 2) moves.push({ type: 'wastage', qty: -1.5, date: addDays(today, -6) });
        const left = rows.stock_item[index].reorder_level * (index % 4 === 0 ? 0.5 : 2);
        const bought = Math.ceil(left - sumQuantity(moves, (move) => move.qty));
        for (const move of [{ type: 'purchase', qty: bought, date: opened }, ...moves]) {
            add('stock_move', { ingredient_id, ...move });
        }
    });
}

/** What the bookings cost: staff and their wages, vendors' ledgers, running expenses and stock. */
export function addCosts(notebook, business, bookings) {
    const firm = bookings
        .filter(({ status }) => status === 'confirmed' || status === 'completed')
        .sort((a, b) => a.event_date.localeCompare(b.event_date));
    const served = firm.filter(({ status }) => status === 'completed');
    addCrews(notebook, business, firm);
    addAccounts(notebook, business, served);
    addGodown(notebook, served);
}
