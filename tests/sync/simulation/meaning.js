import assert from 'node:assert/strict';
import { agreedPackagePrice, billOf, dishesOf } from '#domain/rules/bill.js';
import { bookingsToCheck, clashesOf } from '#domain/rules/clashes.js';
import { bookingsOf, customerOf } from '#domain/rules/customers.js';
import { duesOf } from '#domain/rules/dues.js';
import { balanceOf, occasionIdOf } from '#domain/rules/occasion.js';
import { openChoicesOf } from '#domain/rules/packageChoices.js';
import { monthFigures } from '#domain/rules/reports.js';
import { statusOf } from '#domain/rules/status.js';
import { stockOf } from '#domain/rules/stock.js';
import { referenceBill } from '../../support/referenceBill.js';
import { TODAY } from './bookingActions.js';
import { PACKAGES } from './business.js';

// Phones can agree and all be wrong, so these checks work each figure out again from the rows, the plain way.

const sum = (rows, pick) => rows.reduce((total, row) => total + pick(row), 0);
const paise = (rupees) => Math.round(rupees * 100);
const rowsOn = (records, table, bookings) =>
    records.all(table).filter((row) => !row.voided_at && bookings.some(({ id }) => id === row.booking_id));

function checkMenu(records, booking, { droppedDishes }) {
    const dishes = dishesOf(records, booking).map((row) => ({
        ...row,
        item: records.get('menu_item', row.menu_item_id),
    }));
    const names = dishes.map(({ item }) => item.name_en);
    assert.equal(new Set(dishes.map(({ item }) => item.id)).size, dishes.length, 'a dish is there twice');
    const terms = PACKAGES[records.get('package', booking.package_id)?.name];
    const open = sum(openChoicesOf(records, booking), ({ left }) => left);
    if (!terms) return assert.equal(open, 0, 'a choice is open with no package');

    const price = agreedPackagePrice(records, booking);
    assert.ok(price >= terms.price && price < terms.price + 10, `another package's price, ${price}`);
    for (const { item, from_package } of dishes)
        assert.ok(!from_package || terms.dishes.includes(item.name_en), `${item.name_en} is another package's`);
    for (const item of records.all('menu_item').filter(({ name_en }) => terms.dishes.includes(name_en)))
        assert.ok(
            names.includes(item.name_en) || droppedDishes.has(booking.id + item.id),
            `${item.name_en} is missing`,
        );
    const sweets = dishes.filter(({ item }) => records.get('category', item.category_id).name_en === 'Sweets');
    const isOver = ['completed', 'cancelled'].includes(booking.status);
    assert.equal(open, isOver ? 0 : Math.max(0, terms.sweets - sweets.length), 'the open choices are wrong');
}

function totalOf(records, booking) {
    const terms = { ...booking, package_price: agreedPackagePrice(records, booking) };
    return referenceBill(terms, dishesOf(records, booking), rowsOn(records, 'booking_line', [booking])).total;
}

/** Checks a booking's occasion, and gives what it owes in paise. */
function checkBalance(records, booking) {
    const functions = records
        .all('booking')
        .filter((one) => (one.occasion_id ?? one.id) === (booking.occasion_id ?? booking.id));
    const worth = (statuses) =>
        sum(functions, (one) => (statuses.includes(statusOf(records, one)) ? paise(totalOf(records, one)) : 0));
    const [paid, settled] = ['customer_payment', 'booking_adjustment'].map((table) =>
        sum(rowsOn(records, table, functions), ({ amount }) => paise(amount)),
    );
    const isFirm = functions.some((one) => ['confirmed', 'completed'].includes(statusOf(records, one)));
    const due = isFirm ? Math.max(0, worth(['confirmed', 'completed']) - paid - settled) : 0;
    const beyond = Math.max(0, paid - worth(['enquiry', 'confirmed', 'completed']));
    const balance = balanceOf(records, booking);
    assert.deepEqual(
        [isFirm ? balance.due : 0, balance.refundDue + balance.kept, balance.paid].map(paise),
        [due, beyond, paid],
        'the balance is wrong',
    );
    const clashes = clashesOf(records, booking, TODAY).map(({ kind }) => kind);
    assert.equal(clashes.includes('over_refunded'), paid < 0, 'refunds beyond what came in go unsaid');
    if (booking.status === 'completed' && booking.event_date >= TODAY)
        assert.ok(
            clashes.includes('completed_ahead') || clashes.includes('status'),
            'completed ahead, with no way out',
        );
    return functions[0] === booking ? due : 0;
}

function checkWages(records) {
    const completed = records.all('booking').filter(({ status }) => status === 'completed');
    for (const month of ['2027-04', '2027-05', '2027-11']) {
        const events = completed.filter(({ event_date }) => event_date.startsWith(month));
        const pay = sum(rowsOn(records, 'staff_assignment', events), (assignment) => assignment.pay);
        assert.equal(monthFigures(records, month).expenses, pay, 'the wages do not follow the crew');
    }
}

function checkStock(records, { id }) {
    const moves = records.all('stock_move').flatMap((move) => {
        const booking = records.get('booking', move.booking_id);
        if (move.ingredient_id !== id || (booking && booking.status !== 'completed')) return [];
        return { ...move, when: `${booking?.event_date ?? move.date} ${move.created_at} ${move.id}` };
    });
    moves.sort((a, b) => (a.when < b.when ? -1 : 1));
    const grams = moves.reduce((held, { counted, qty }) => Math.round((counted ?? held / 1000 + qty) * 1000), 0);
    assert.equal(Math.round(stockOf(records, id) * 1000), grams, 'the stock is wrong');
}

/** What the records mean, once every phone has synced. */
export function checkMeaning(records, ledger) {
    let due = 0;
    for (const booking of records.all('booking')) {
        checkMenu(records, booking, ledger);
        assert.equal(billOf(records, booking).total, totalOf(records, booking), 'the total is wrong');
        assert.ok(bookingsOf(records, customerOf(records, booking).id).includes(booking), 'a booking has no customer');
        assert.ok(records.get('customer', customerOf(records, booking).id), "a booking's customer is deleted");
        due += checkBalance(records, booking);
    }
    assert.equal(paise(duesOf(records, TODAY).total), due, 'the dues are wrong');
    const occasionsOf = (bookings) => new Set(bookings.map(occasionIdOf));
    assert.deepEqual(
        occasionsOf(bookingsToCheck(records, TODAY)),
        occasionsOf(records.all('booking').filter((booking) => clashesOf(records, booking, TODAY).length > 0)),
        'Home misses a clash',
    );
    checkWages(records);
    for (const ingredient of records.all('ingredient')) checkStock(records, ingredient);
}
