import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { billOf, dishesOf, linesOf, platesOf, totalOf } from '@catering/domain/rules/bill.js';
import { atListedPrices, repeatDifferences, repeatDraft } from '@catering/domain/rules/bookAgain.js';
import * as drafts from '@catering/domain/rules/bookingDraft.js';
import * as lines from '@catering/domain/rules/bookingLines.js';
import { historyOf } from '@catering/domain/rules/bookingLog.js';
import { openChoicesOf } from '@catering/domain/rules/packageChoices.js';
import { dishNamesOf, ID, MENU } from '../../../tests/support/orders.js';
import { FILLED, openShop, THALI } from '../../../tests/support/shop.js';
import { updateToTodaysPrices } from './bookingDishes.js';
import { deleteRecord } from './records.js';

const GSTIN = '27AAPFU0939F1ZV';
const CHILDREN = [
    { name_en: 'Children', name_mr: 'लहान मुले' },
    { unit: 'guest', qty: 30, rate: 225 },
];
const BIRYANI = [{ menu_item_id: ID.Biryani }, { unit: 'kg', qty: 2.5, rate: 900, plates: 20 }];
const TRANSPORT = [{ name_en: 'Transport' }, { rate: 3000 }];

test('a swap is charged its difference, and a dish added after a rate on top of that rate', async () => {
    const { blank, toggled, read, save, ask } = await openShop();
    const offerOn = (draft) => read(draft).uncharged?.rate;
    const swapped = toggled(blank(THALI), 'Jalebi', 'Basundi');
    assert.equal(offerOn(swapped), 330);
    assert.equal(offerOn(toggled(blank(THALI), 'Jalebi', 'Modak')), undefined);
    assert.equal(offerOn(ask(drafts.editDraft, await save(swapped))), 330);

    const charged = { ...swapped, id: randomUUID(), rate_per_plate: '330' };
    assert.deepEqual([offerOn(charged), offerOn(toggled(charged, 'Modak'))], [undefined, 355]);
    assert.equal(offerOn(toggled(ask(drafts.editDraft, await save(charged)), 'Modak')), 355);
});

test("a rate goes with its package, so that another package's price is charged", async () => {
    const { book, blank, read, save, ask } = await openShop();
    const id = await book({ ...THALI, rate_per_plate: '330' });
    const upgraded = drafts.withPackage(ask(drafts.editDraft, id), ID.Gold);
    const rateOf = (draft) => read(draft).price.perPlate;
    assert.deepEqual([rateOf(upgraded), rateOf(drafts.withPackage(upgraded, ID.Thali))], [600, 330]);
    assert.equal(ask(totalOf, await save(upgraded)), 120000);
    assert.equal(rateOf(drafts.withPackage(blank({ rate_per_plate: '550' }), ID.Gold)), 550);
});

test('choices are counted, a dish past the allowance is an add-on, and what was agreed stays', async () => {
    const { phone, blank, toggled, read, save, ask, set } = await openShop();
    const open = (id) => ask(openChoicesOf, id).map(({ category, left }) => `${category.name_en} ${left}`);
    const draft = toggled(blank({ package_id: ID.Pick }), 'Paneer', 'Jalebi');
    assert.equal(read(draft).uncharged, null);
    const id = await save(draft);
    assert.deepEqual([open(id), ask(totalOf, id)], [['Mains 1'], 80000]);
    assert.equal(read(toggled(ask(drafts.editDraft, id), 'Basundi')).uncharged.rate, 470);
    assert.equal(read(toggled(ask(drafts.editDraft, id), 'Basundi', 'Jalebi')).uncharged, null);

    const [mains, sweets] = MENU.package_choice.filter((row) => row.package_id === ID.Pick);
    await set('package_choice', mains.id, { count: 3 });
    await phone.run(deleteRecord({ table: 'package_choice', id: sweets.id }));
    await set('menu_item', ID.Jalebi, { category_id: ID.Mains });
    await save({ ...ask(drafts.editDraft, id), venue: 'Hall' });
    assert.deepEqual([open(id), read(ask(drafts.editDraft, id)).uncharged], [['Mains 1'], null]);
    await set('menu_item', ID.Jalebi, { category_id: ID.Sweets });
    await phone.run(updateToTodaysPrices({ id }));
    assert.deepEqual(open(id), ['Mains 2']);
});

test('a package that gains a choice leaves its earlier bookings alone', async () => {
    const { book, ask, set } = await openShop();
    const earlier = await book(THALI);
    await set('package_choice', randomUUID(), { package_id: ID.Thali, category_id: ID.Sweets, count: 1 });
    assert.deepEqual([ask(openChoicesOf, earlier).length, ask(openChoicesOf, await book(THALI)).length], [0, 1]);
});

test('lines are edited, reordered and removed, and an open form revives none that has gone', async () => {
    const { book, edit, save, ask, linesFrom } = await openShop();
    const given = linesFrom(CHILDREN, BIRYANI, TRANSPORT);
    const [children, biryani, transport] = given.map((line) => line.id);
    const id = await book({ ...THALI, lines: given });
    assert.deepEqual([ask(totalOf, id), ask(platesOf, id)], [72000, 230]);

    const stale = ask(drafts.editDraft, id);
    await edit(id, { lines: lines.withoutLine(lines.withLineMoved(given, transport, -1), children) });
    await save({ ...stale, lines: lines.withLineStepped(lines.withLineStepped(given, children, 1), biryani, 1) });
    assert.deepEqual(
        ask(linesOf, id).map((line) => [line.id, line.qty, line.plates]),
        [
            [transport, 1, null],
            [biryani, 3, 24],
        ],
    );
    assert.equal(ask(totalOf, id), 65700);
    assert.ok(ask(historyOf, id).filter(({ kind }) => kind.startsWith('line_')).length >= 2);
});

test("a line starts at its last rate in that unit, in either language, else at the menu's", async () => {
    const { phone, book, linesFrom } = await openShop();
    const start = (what) => {
        const { unit, rate } = lines.startLine(phone.records, randomUUID(), what);
        return [unit, rate];
    };
    assert.deepEqual(
        [start(BIRYANI[0]), start({ name_en: 'Children', unit: 'guest' })],
        [
            ['plate', 150],
            ['guest', null],
        ],
    );
    await book({ ...THALI, lines: linesFrom(CHILDREN, BIRYANI) });
    await book({ ...THALI, lines: linesFrom([{ name_en: ' children' }, { qty: 5, rate: 240 }]) });
    assert.deepEqual(
        [start(BIRYANI[0]), start(CHILDREN[0])],
        [
            ['kg', 900],
            ['guest', 240],
        ],
    );
    assert.equal(lines.usualRateOf(phone.records, { ...BIRYANI[0], unit: 'plate' }), 150);
});

test("a line's wrong figure is named", () => {
    const codesOf = (typed) =>
        Object.values(lines.lineErrors({ ...CHILDREN[0], ...CHILDREN[1], ...typed })).map(({ code }) => code);
    const cases = [
        [{ unit: 'kg', qty: 0.25 }],
        [{ qty: 0 }, 'line_quantity_needed'],
        [{ qty: 2.5 }, 'not_whole'],
        [{ qty: 10001 }, 'too_large'],
        [{ rate: 999999999 }, 'total_too_large'],
        [{ name_en: null, name_mr: null }, 'required'],
    ];
    for (const [typed, ...codes] of cases) assert.deepEqual(codesOf(typed), codes);
});

test('an order of lines alone needs something to eat, and a headcount only once it has a menu', async () => {
    const { book, save, ask, toggled, linesFrom } = await openShop();
    await assert.rejects(book({ lines: linesFrom(TRANSPORT) }), { code: 'menu_needed' });
    const id = await book({ headcount: '', discount: '250', lines: linesFrom(BIRYANI, TRANSPORT) });
    assert.deepEqual([ask(totalOf, id), ask(platesOf, id)], [5000, 0]);
    await assert.rejects(save(toggled(ask(drafts.editDraft, id), 'Dal')), { field: 'headcount' });
    await assert.rejects(save({ ...ask(drafts.editDraft, id), discount: '5251' }), { code: 'discount_too_large' });
});

test("GST starts from the owner's usual choice once there is a GSTIN, and its rate stays with the booking", async () => {
    const settings = { id: randomUUID(), tax_rate: 5, tax_included: true };
    const { phone, blank, save, edit, read, ask, set } = await openShop({ settings: [settings] });
    assert.deepEqual(drafts.startingTax(phone.records), {});
    await set('settings', settings.id, { gstin: GSTIN });
    const preset = { ...THALI, ...drafts.startingTax(phone.records) };
    const id = await save({ ...drafts.newDraft(randomUUID(), preset), ...FILLED });
    await set('settings', settings.id, { tax_rate: 18 });
    await edit(id, { venue: 'Hall' });
    assert.deepEqual([ask(totalOf, id), ask(billOf, id).cgst], [60000, 1428.57]);

    const extra = drafts.withTaxMode(phone.records, blank(THALI), 'extra');
    assert.equal(read(extra).price.total, 70800);
    const unrated = read({ ...extra, tax_rate: '' });
    assert.deepEqual([unrated.price.total, unrated.errors.tax_rate.code], [null, 'tax_rate_needed']);
});

test('"Book again" keeps the agreed prices and lines, and says where today differs', async () => {
    const { phone, book, save, read, ask, set, linesFrom } = await openShop();
    const chicken = [{ menu_item_id: ID.Biryani }, { qty: 80 }];
    const first = await book({ ...THALI, discount: '2000', lines: linesFrom(chicken, TRANSPORT) });
    const again = (id) => ({ ...ask(repeatDraft, id, randomUUID()), event_date: '2027-06-01' });
    const differences = (draft) => repeatDifferences(phone.records, draft, read(draft).price);
    assert.deepEqual(differences(again(first)), { plate: null, lines: [], retired: [], discount: 2000 });

    await set('package', ID.Thali, { price_per_plate: 350 });
    await set('menu_item', ID.Biryani, { price_per_plate: 180 });
    const { plate, lines: dearer } = differences(again(first));
    assert.deepEqual([plate, dearer.map(({ from, to }) => [from, to])], [{ from: 300, to: 350 }, [[150, 180]]]);
    assert.equal(ask(totalOf, await save(again(first))), 75000);
    assert.equal(ask(totalOf, await save(atListedPrices(phone.records, again(first)))), 87400);
    assert.equal(ask(linesOf, first).length, 2);

    const bargain = await book({ ...THALI, rate_per_plate: '280' });
    assert.deepEqual(differences(again(bargain)).plate, { from: 280, to: 350 });
    await set('package', ID.Thali, { archived: true });
    const retired = await save(again(first));
    assert.deepEqual([ask(totalOf, retired), ask(dishNamesOf, retired)], [75000, ['Dal', 'Jalebi']]);
    assert.equal(phone.records.get('booking', retired).package_price, null);
});

test('a choice package keeps its chosen dishes through "Book again" and a price update, and follows the allowance', async () => {
    const { phone, blank, save, toggled, read, ask, set } = await openShop();
    const first = await save(toggled(blank({ package_id: ID.Pick }), 'Paneer', 'Kofta', 'Basundi'));
    const mains = MENU.package_choice.find((row) => row.package_id === ID.Pick && row.category_id === ID.Mains);
    await set('package', ID.Pick, { price_per_plate: 450 });
    const again = () => ({ ...ask(repeatDraft, first, randomUUID()), event_date: '2027-06-01' });
    const second = await save(again());
    const standing = (id) => [ask(totalOf, id), ask(dishNamesOf, id), ask(openChoicesOf, id).map(({ left }) => left)];
    const menu = ['Basundi', 'Kofta', 'Paneer', 'Rice'];
    assert.deepEqual([standing(second), read(again()).uncharged], [[80000, menu, []], null]);

    await set('package_choice', mains.id, { count: 3 });
    assert.deepEqual(standing(second), [80000, menu, []]);
    await phone.run(updateToTodaysPrices({ id: second }));
    assert.deepEqual(standing(second), [90000, menu, [1]]);
    await set('package_choice', mains.id, { count: 1 });
    assert.equal(read(again()).uncharged.dishes.length, 1);
});

test("at today's prices, the same dish is the add-on as last time", async () => {
    const { phone, blank, save, toggled, read, ask, set } = await openShop();
    await set('package', ID.Pick, { price_per_plate: 480 });
    const id = await save(toggled(blank({ package_id: ID.Pick, rate_per_plate: '450' }), 'Jalebi', 'Modak'));
    async function todaysRateWithChosen(name) {
        for (const row of ask(dishesOf, id))
            await set('booking_item', row.id, { chosen_for: row.menu_item_id === ID[name] ? ID.Sweets : null });
        return read(atListedPrices(phone.records, ask(repeatDraft, id, randomUUID()))).price.perPlate;
    }
    assert.deepEqual([await todaysRateWithChosen('Jalebi'), await todaysRateWithChosen('Modak')], [505, 520]);
});

test('a booking made from a call note closes the note', async () => {
    const call = { id: randomUUID(), name: 'Kale', phone: '9100000002', note: 'A wedding in May' };
    const { phone, save } = await openShop({ call_note: [call] });
    const draft = drafts.callDraft(phone.records, call, randomUUID());
    const id = await save({ ...draft, ...THALI, event_date: '2027-05-09', headcount: '500' });
    const { closed_at, booking_id } = phone.records.get('call_note', call.id);
    assert.deepEqual([!!closed_at, booking_id, phone.records.get('booking', id).notes], [true, id, call.note]);
    assert.equal(phone.records.all('customer')[0].name, 'Kale');
});
