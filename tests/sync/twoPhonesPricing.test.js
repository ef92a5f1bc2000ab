import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { billOf, dishesOf, linesOf } from '#domain/rules/bill.js';
import { editDraft, newDraft, withDish, withPackage, withTaxMode } from '#domain/rules/bookingDraft.js';
import { startLine, withLine, withLineStepped, withoutLine } from '#domain/rules/bookingLines.js';
import { openChoicesOf } from '#domain/rules/packageChoices.js';
import { updateToTodaysPrices } from '../../frontend/app/commands/bookingDishes.js';
import { saveBooking } from '../../frontend/app/commands/bookings.js';
import { save, twoPhones } from '../support/family.js';
import { dishNamesOf, ID, MENU } from '../support/orders.js';

const edit = (change) => (phone, id) =>
    phone.run(saveBooking(change(editDraft(phone.records, phone.records.get('booking', id)), phone.records)));
const typing = (typed) => edit((draft) => ({ ...draft, ...typed }));
const choosing = (name) => edit((draft) => withPackage(draft, ID[name] ?? null));
const serving = (name, isWanted) => edit((draft, records) => withDish(records, draft, ID[name], isWanted));
const lining = (change) => edit((draft, records) => ({ ...draft, lines: change(draft.lines, records) }));
const taxing = (mode, tax_rate) => edit((draft, records) => ({ ...withTaxMode(records, draft, mode), tax_rate }));
const aLine = (records, name_en, rate) => ({ ...startLine(records, randomUUID(), { name_en }), rate });

const ACTIONS = {
    gold: choosing('Gold'),
    pearl: choosing('Pearl'),
    pick: choosing('Pick'),
    noPackage: choosing('none'),
    discount: typing({ discount: '1000' }),
    rate: typing({ rate_per_plate: '320' }),
    addPaneer: serving('Paneer', true),
    addJalebi: serving('Jalebi', true),
    dropRice: serving('Rice', false),
    dropModak: serving('Modak', false),
    updatePrices: (phone, id) => phone.run(updateToTodaysPrices({ id })),
    extraTax: taxing('extra', '12'),
    includedTax: taxing('included', '5'),
    addLine: lining((lines, records) => withLine(lines, aLine(records, 'Gas', 900))),
    stepLine: lining((lines) => withLineStepped(lines, lines[0]?.id, 1)),
    dropLine: lining((lines) => withoutLine(lines, lines[0].id)),
};

function meaningOf({ records }, id) {
    const booking = records.get('booking', id);
    const isFromPackage = (dish) => dish.from_package;
    return JSON.stringify({
        package: records.stored('package', booking.package_id)?.name,
        total: billOf(records, booking).total,
        dishes: dishNamesOf(records, booking),
        fromPackage: dishesOf(records, booking).filter(isFromPackage).length,
        open: openChoicesOf(records, booking).map(({ category, left }) => [category.name_en, left]),
        lines: linesOf(records, booking).map((line) => [line.name_en, line.qty]),
    });
}

/** Two phones with the menu, and `book(count)` for Silver bookings of 200 plates, made before Silver's price rose. */
async function openKitchen(t) {
    const family = await twoPhones(t);
    const { a, syncAll } = family;
    for (const [table, rows] of Object.entries(MENU)) for (const { id, ...row } of rows) await save(a, table, row, id);
    const preset = { customer_id: a.records.all('customer')[0].id, event_date: '2099-01-01', headcount: 200 };
    const silver = () => ({
        ...newDraft(randomUUID(), { ...preset, package_id: ID.Silver }),
        added_ids: [ID.Modak, ID.Biryani],
        lines: withLine([], aLine(a.records, 'Transport', 0)),
    });
    async function book(count) {
        const ids = [];
        while (ids.length < count) ids.push(await a.run(saveBooking(silver())));
        await save(a, 'package', { price_per_plate: 280 }, ID.Silver);
        await syncAll();
        return ids;
    }
    async function apart(id, first, second) {
        await first(a, id);
        await sleep(3);
        await second(family.b, id);
    }
    return { ...family, book, apart };
}

test('any two edits of a price or a menu on two phones end as one phone would have them, in some order', async (t) => {
    const { a, b, book, apart, syncAll } = await openKitchen(t);
    const names = Object.keys(ACTIONS);
    const pairs = names.flatMap((first) => names.filter((second) => second !== first).map((second) => [first, second]));
    const ids = await book(pairs.length * 2);
    const inTurn = new Map();
    for (const [at, [first, second]] of pairs.entries()) {
        await apart(ids[at * 2], ACTIONS[first], ACTIONS[second]);
        for (const name of [first, second]) await ACTIONS[name](a, ids[at * 2 + 1]);
        inTurn.set(`${first} ${second}`, meaningOf(a, ids[at * 2 + 1]));
        if (at % 10 === 0) await syncAll();
    }
    await syncAll();
    for (const [at, [first, second]] of pairs.entries()) {
        const orders = [inTurn.get(`${first} ${second}`), inTurn.get(`${second} ${first}`)];
        const got = meaningOf(a, ids[at * 2]);
        assert.ok(orders.includes(got), `${first}, then ${second}: ${got} is neither of ${orders.join(' and ')}`);
        assert.equal(meaningOf(b, ids[at * 2]), got);
    }
});

test('a new package and a discount both hold, and of a manual total and a rate the later does', async (t) => {
    const { a, book, apart, syncAll } = await openKitchen(t);
    const ids = await book(4);
    const manual = typing({ manual_total: '90000' });
    await apart(ids[0], ACTIONS.gold, ACTIONS.discount);
    await apart(ids[1], manual, ACTIONS.rate);
    await apart(ids[2], ACTIONS.rate, manual);
    await apart(ids[3], ACTIONS.gold, ACTIONS.pearl);
    await syncAll();
    const meanings = () => ids.map((id) => JSON.parse(meaningOf(a, id)));
    assert.deepEqual(
        meanings().map(({ total }) => total),
        [119000, 64000, 90000, 50000],
    );
    assert.deepEqual(meanings()[0].dishes, ['Basundi', 'Biryani', 'Modak', 'Paneer', 'Rice']);

    // What the losing phone wrote is still stored, and must not show when its package is chosen again.
    await edit((draft, records) => withDish(records, withPackage(draft, ID.Gold), ID.Paneer, false))(a, ids[3]);
    assert.deepEqual(meanings()[3].dishes, ['Basundi', 'Biryani', 'Modak', 'Rice']);
});
