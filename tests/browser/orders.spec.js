import { randomUUID } from 'node:crypto';
import { ID, MENU } from '../support/orders.js';
import { fillBooking, liveTotal, saveBooking } from './support/bookingSteps.js';
import { button, dialog, expectFigure, field, press, row, shown, type } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

test.use({ today: '2027-05-09' });

const CALLER = { name: 'Asha More', phone: '9100000002', day: '2027-05-20' };
const MORE = 'Items, parcel, labour only';

const tick = (page, name) => dialog(page).getByRole('checkbox', { name }).first();
const filter = (page, name) => dialog(page).getByRole('switch', { name, exact: true });

async function addLine(page, { search, pick = search, unit, qty, rate }) {
    await press(page, 'Add an item');
    if (search) await type(dialog(page), 'Search', search);
    await row(dialog(page), pick).last().click();
    if (unit) await dialog(page).getByRole('radio', { name: unit, exact: true }).click();
    if (qty) await type(dialog(page), 'Quantity', qty);
    if (rate) await dialog(page).getByRole('textbox', { name: /^Rate/ }).fill(rate);
    await press(dialog(page), 'Done');
}

async function payInFull(page, id, amount) {
    await page.goto(`/bookings/${id}/pay`);
    await press(page, `Full balance: ${amount}`);
    await press(page, 'Save');
    await expectFigure(page, 'Fully paid, balance', '₹0');
}

test('a mixed wedding with GST goes from the form to the last rupee', async ({ page, seed, signIn }) => {
    await seed({ ...MENU, settings: [{ gstin: '27AAPFU0939F1ZV', tax_rate: 5, tax_included: false }] });
    await signIn(page, '/bookings/new');
    await fillBooking(page, { ...CALLER, headcount: 300, eventType: 'Wedding', package: 'Pick' });

    await row(page, /Mains 0 of 2 chosen/).click();
    await tick(page, 'Paneer').click();
    await press(dialog(page), 'Next: Sweets');
    await tick(page, 'Jalebi').click();
    await expect(tick(page, 'Modak')).toContainText('+ ₹25');
    await tick(page, 'Modak').click();
    await expect(dialog(page)).toContainText('₹25 a plate is not charged');
    await press(dialog(page), 'Done');
    await expect(button(page, 'Set the rate to ₹425')).toBeVisible();
    await fillBooking(page, { rate: 450, discount: 4000, advance: 50000 });

    await row(page, MORE).click();
    await addLine(page, { pick: 'Children', qty: '29', rate: '225' });
    await press(page, 'More: Children');
    await addLine(page, { pick: 'Transport', rate: '3,000' });
    await addLine(page, { search: 'Biryani', qty: '80' });
    await addLine(page, { search: 'Basundi', unit: 'kg', qty: '२.५', rate: '900' });
    await press(page, 'Move down: Transport');
    await expect(liveTotal(page)).toHaveText('300 × ₹450 + ₹24,000 − ₹4,000 + 5% GSTTotal ₹1,62,750');
    await page.getByRole('radio', { name: 'Included' }).click();
    await expectFigure(page, 'Taxable value', '₹1,47,619.04');
    await page.getByRole('radio', { name: 'Extra', exact: true }).click();

    const id = await saveBooking(page);
    await expectFigure(page, 'Balance due', '₹1,12,750');
    await expectFigure(page, 'CGST 2.5%', '₹3,875');
    await expect(shown(page, /Children.*Biryani.*Transport.*Basundi/)).toBeVisible();
    await expect(shown(page, 'Mains: 1')).toBeVisible();
    await press(page, 'Choose now');
    await tick(page, 'Kofta').click();
    await press(dialog(page), 'Done');
    await saveBooking(page);
    await expect(button(page, 'Choose now')).toBeHidden();
    await payInFull(page, id, '₹1,12,750');
});

test('a parcel order of lines alone asks for no headcount, and the next knows its rates', async ({
    page,
    seed,
    signIn,
    stored,
}) => {
    await seed(MENU);
    await signIn(page, '/bookings/new');
    await expect(page.getByRole('radio', { name: 'No GST' })).toBeHidden();
    await fillBooking(page, CALLER);
    await row(page, MORE).click();
    await addLine(page, { search: 'Biryani', unit: 'kg', qty: '2.5', rate: '900' });
    await addLine(page, { search: 'Karanji', unit: 'pcs', qty: '5.1', rate: '22.50' });
    await expect(dialog(page).getByRole('alert')).toHaveText(/whole number/);
    await type(dialog(page), 'Quantity', '51');
    await press(dialog(page), 'Done');
    await expect(field(page, 'Headcount')).toBeHidden();
    await expect(liveTotal(page)).toContainText('Total ₹3,397.50');

    await press(page, 'Save and add another');
    await expect(field(page, 'Customer name')).toHaveValue('');
    await row(page, MORE).click();
    await addLine(page, { pick: 'Karanji', qty: '10' });
    await expect(liveTotal(page)).toContainText('Total ₹225');
    await row(page, /^Karanji/).click();
    await press(dialog(page), 'Remove');
    await expect(field(page, 'Headcount')).toBeVisible();

    await expect.poll(async () => (await stored()).booking?.length).toBe(1);
    await payInFull(page, (await stored()).booking[0].id, '₹3,397.50');
});

test('the picker leads through 850 dishes on a small phone', async ({ page, seed, signIn }) => {
    const category = Array.from({ length: 34 }, (_, sort) => ({
        id: randomUUID(),
        name_en: `Course ${sort + 10}`,
        sort,
    }));
    const menu_item = Array.from({ length: 850 }, (_, at) => ({
        id: randomUUID(),
        category_id: category[Math.floor(at / 25)].id,
        name_en: `Dish ${at + 100}`,
        veg: at % 5 > 0,
        price_per_plate: 10,
    }));
    const [customer_id, booking_id] = [randomUUID(), randomUUID()];
    await seed({
        category,
        menu_item,
        customer: [{ id: customer_id, name: 'Kale', phone: '9100000001' }],
        booking: [{ id: booking_id, customer_id, event_date: CALLER.day, headcount: 10 }],
        booking_item: [{ booking_id, menu_item_id: menu_item[841].id }],
    });
    await page.setViewportSize({ width: 320, height: 568 });
    await signIn(page, '/bookings/new');
    await press(page, 'Choose dishes');
    const dishes = dialog(page).getByRole('checkbox');
    await expect(dishes.first()).toContainText('Dish 941');

    await filter(page, 'Categories').click();
    await row(dialog(page), 'Course 16').click();
    await tick(page, 'Dish 251').click();
    await expect(dishes.nth(4)).toBeInViewport({ ratio: 1 });
    await filter(page, 'Non-veg').click();
    await expect(dishes).toHaveText([/Dish 250/, /Dish 255/, /Dish 260/, /Dish 265/, /Dish 270/]);
    await tick(page, 'Dish 255').click();
    await dialog(page)
        .getByRole('button', { name: /Dish 251/ })
        .click();
    await expect(dialog(page).getByRole('button', { name: /Dish \d/ })).toHaveText([/Dish 255/]);
});

test('a call note opens the form with its caller', async ({ page, seed, signIn, stored }) => {
    const call = { id: randomUUID(), name: 'Deshmukh', phone: '9100000003' };
    await seed({ ...MENU, call_note: [call] });
    await signIn(page, `/bookings/new?callNoteId=${call.id}`);
    await fillBooking(page, { day: CALLER.day, headcount: 500, package: 'Gold' });
    const booking_id = await saveBooking(page);
    await expect.poll(stored).toMatchObject({
        call_note: [{ booking_id }],
        customer: [{ name: 'Deshmukh' }],
        booking: [{ package_id: ID.Gold }],
    });
});
