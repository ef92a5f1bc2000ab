import { randomUUID } from 'node:crypto';
import { silentEngine } from '../support/engines.js';
import { ENGLISH_MENU, menuPicture } from '../support/menuPictures.js';
import { fillBooking, saveBooking } from './support/bookingSteps.js';
import { button, dialog, expectFigure, press, pressInMenu, row, shown, type } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { pickPhoto } from './support/photoSteps.js';
import { riceKitchen } from './support/riceKitchen.js';

// The product's twelve acceptance checks, in Chromium at 390×844 against the real server.

test.use({ today: '2027-05-05' });

const { ids, rows: KITCHEN } = riceKitchen();
const BOOKING = `/bookings/${ids.booking}`;

test('1. blank start', async ({ page, server }) => {
    await page.goto('/sign-up');
    await type(page, 'Email', 'asha@example.com');
    await type(page, 'Password', 'long enough');
    const signedUp = page.waitForResponse('**/auth/signup');
    await press(page, 'Sign up');
    await page.getByRole('tab', { name: 'Bookings' }).click();
    await expect(page.getByText('No bookings yet')).toBeVisible();
    await expect(button(page, 'Add booking')).toBeVisible();
    const headers = { authorization: `Bearer ${(await (await signedUp).json()).token}` };
    expect((await (await fetch(`${server.url}/sync`, { headers })).json()).records).toEqual({});
});

test('2. pricing', async ({ page, seed, signIn }) => {
    await seed({ category: KITCHEN.category, menu_item: KITCHEN.menu_item });
    await signIn(page, '/bookings/new');
    await fillBooking(page, {
        name: 'Sunita Patil',
        phone: '9100000001',
        day: '2027-05-09',
        headcount: 200,
        dishes: ['Masale bhat'],
        extra: '1,000',
        discount: '2,000',
    });
    await saveBooking(page);
    await expectFigure(page, 'Total', '₹49,000');
    await press(page, 'Record payment');
    await type(page, 'Amount', '10,000');
    await press(page, 'Save');
    await expectFigure(page, 'Balance due', '₹39,000');
    await expect(shown(page, /^Confirmed$/)).toBeVisible();
});

test('3. ingredient requirement', async ({ page, seed, signIn }) => {
    await seed({ ...KITCHEN, ingredient: [], recipe_line: [], stock_move: [] });
    await signIn(page, BOOKING);
    await page.getByRole('tab', { name: 'Ingredients' }).click();
    await expect(page.getByText('Recipe missing')).toBeVisible();
    await row(page, /Masale bhat/).click();
    await press(page, 'Choose ingredients');
    await press(page, 'Add ingredient');
    await type(dialog(page), 'Name in English', 'Rice');
    await press(dialog(page), 'Save');
    await type(page, 'Rice', '12');
    await press(page, 'Save');
    await expectFigure(page, 'Rice', '42.0 kg');
});

test('4. shortfall', async ({ page, seed, signIn }) => {
    await seed(KITCHEN);
    await signIn(page, `${BOOKING}/ingredients`);
    await press(page, 'Compare with godown');
    await expect(page).toHaveURL(`${BOOKING}/kirana`);
    await expect(page.getByRole('checkbox')).toHaveText(/Rice.*Need 42.0 kg · godown 30.0 kg.*12.0 kg$/);
});

test('5. vendor balance', async ({ page, signIn }) => {
    await signIn(page, '/vendors');
    await press(page, 'Add vendor');
    await type(page, 'Name', 'Gupta Kirana');
    await press(page, 'Save');
    for (const [entry, amount] of [
        ['Add bill', '8,000'],
        ['Add payment', '5,000'],
    ]) {
        await press(page, entry);
        await type(page, 'Amount', amount);
        await press(page, 'Save');
    }
    await expectFigure(page, 'To pay', '₹3,000');
    await press(page, 'Go back');
    await expect(row(page, /Gupta Kirana.*₹3,000/)).toBeVisible();
});

test('6. completed booking with stock use', async ({ page, seed, signIn, setToday }) => {
    await seed(KITCHEN);
    await setToday(page, '2027-05-10');
    await signIn(page, BOOKING);
    await press(page, 'Mark completed');
    await expect(dialog(page).getByRole('checkbox', { name: 'Take the ingredients from the godown' })).toBeChecked();
    await press(dialog(page), 'Mark completed');
    await expect(dialog(page)).toContainText('Stock will go below zero');
    await press(page, 'Go on anyway');
    await expect(shown(page, /^Completed$/)).toBeVisible();
    await page.goto('/godown');
    await expect(row(page, /Rice.*−12.0 kg/)).toBeVisible();
});

test('7. monthly profit and loss', async ({ page, seed, signIn }) => {
    const [category_id, vendor_id] = [randomUUID(), randomUUID()];
    await seed({
        ...KITCHEN,
        customer_payment: [{ booking_id: ids.booking, date: '2027-05-01', amount: 10000 }],
        expense_category: [{ id: category_id, name: 'Gas' }],
        expense: [{ category_id, date: '2027-05-15', amount: 2000 }],
        vendor: [{ id: vendor_id, name: 'Gupta Kirana' }],
        vendor_entry: [{ vendor_id, type: 'bill', date: '2027-05-31', amount: 8000 }],
    });
    await signIn(page, '/reports?month=2027-05');
    for (const figure of [/Revenue.*₹10,000/, /Gas.*₹2,000/, /Vendor bills.*₹8,000/])
        await expect(row(page, figure)).toBeVisible();
    await expectFigure(page, 'Profit', '₹0');
});

test('8. cancellation', async ({ page, seed, signIn }) => {
    await seed(KITCHEN);
    await signIn(page);
    const busyDay = row(page, /9 May 2027, \w/);
    await page.goto('/kirana');
    await expect(page.getByRole('checkbox', { name: /Rice/ })).toBeVisible();
    await page.goto('/calendar');
    await expect(busyDay).toBeVisible();

    await page.goto(BOOKING);
    await pressInMenu(page, 'Cancel booking');
    await press(dialog(page), 'Cancel booking');
    await expect(dialog(page).getByRole('alert')).toContainText(/reason/i);
    await type(page, 'Reason for cancelling', 'Called off');
    await press(dialog(page), 'Cancel booking');
    await expect(shown(page, /^Cancelled$/)).toBeVisible();

    await page.goto('/kirana');
    await expect(page.getByText('There is no confirmed event')).toBeVisible();
    await expect(page.getByRole('checkbox')).toHaveCount(0);
    await page.goto('/calendar');
    await expect(button(page, 'Sunday, 9 May 2027')).toBeVisible();
    await page.getByRole('radio', { name: 'Cancelled' }).click();
    await expect(busyDay).toBeVisible();
});

// walk.spec.js visits every screen in Marathi.
test('9. language', async ({ page, seed, signIn }) => {
    await seed(KITCHEN);
    await signIn(page, '/settings');
    await page.getByRole('radio', { name: 'मराठी' }).click();
    await expect(page.getByRole('heading', { name: 'सेटिंग्ज' })).toBeVisible();
    await press(page, 'मागे जा');
    await expect(page.getByRole('tab')).toHaveText([/मुख्य पान/, /कॅलेंडर/, /बुकिंग/, /मेनू/, /आणखी/]);
    await page.getByRole('tab', { name: 'मेनू' }).click();
    await expect(row(page, /^भात/)).toBeVisible();
    await expect(row(page, /Masale bhat/)).toBeVisible();
});

test('10. offline write: an expense', async ({ page, secondPhone, signIn }) => {
    await signIn(page);
    await page.context().setOffline(true);
    await press(page, 'Add expense');
    await type(page, 'Amount', '2,000');
    await press(page, 'Category: Choose');
    await press(page, 'Add category');
    await type(dialog(page), 'Name', 'Gas');
    await press(dialog(page), 'Save');
    await expect(button(page, 'Category: Gas')).toBeVisible();
    await press(page, 'Save');
    await expect(row(page, /Expenses and bills.*₹2,000/)).toBeVisible();
    await expect(button(page, 'Pending sync')).toBeVisible();

    await page.context().setOffline(false);
    await expect(button(page, 'Pending sync')).toBeHidden();
    await signIn(secondPhone, '/expenses');
    await expect(row(secondPhone, /Gas.*₹2,000/)).toBeVisible();
});

test('10. offline write: a payment, with a reload while it is queued', async ({
    page,
    secondPhone,
    server,
    seed,
    signIn,
}) => {
    await seed(KITCHEN);
    await signIn(page, BOOKING);
    await expectFigure(page, 'Balance due', '₹87,500');
    server.fail('dropRequest');
    await press(page, 'Record payment');
    await type(page, 'Amount', '10000');
    await press(page, 'Save');
    await expectFigure(page, 'Balance due', '₹77,500');
    await page.reload();
    await expectFigure(page, 'Balance due', '₹77,500');
    await expect(button(page, 'Pending sync')).toBeVisible();

    server.heal();
    await expect(button(page, 'Pending sync')).toBeHidden({ timeout: 30_000 });
    await signIn(secondPhone, BOOKING);
    await expectFigure(secondPhone, 'Balance due', '₹77,500');
});

const isEmpty = (records) => Object.values(records).every((rows) => rows.length === 0);

test('11. AI menu upload', async ({ page, signIn, stored }) => {
    await signIn(page, '/menu');
    await press(page, 'AI menu upload');
    await pickPhoto(page, await menuPicture(ENGLISH_MENU));
    await expect(page.getByRole('progressbar')).toBeVisible();
    await expect(page.getByRole('checkbox', { name: /Paneer Tikka/ })).toBeChecked({ timeout: 65_000 });
    await press(page, 'Reject all');
    await press(dialog(page), 'Reject all');
    await expect(page.getByText('No dishes yet')).toBeVisible();
    expect(isEmpty(await stored())).toBe(true);
});

test.describe(() => {
    test.use({ standInOptions: { aiEngines: { menu_upload: silentEngine }, aiTimeoutMs: 2000 } });

    test('12. AI failure', async ({ page, signIn, stored }) => {
        await signIn(page, '/menu/upload');
        await pickPhoto(page, await menuPicture(ENGLISH_MENU));
        await expect(page.getByRole('alert')).toContainText(/Failed.*took too long/);
        await press(page, 'Try again');
        await expect(page.getByRole('progressbar')).toBeVisible();
        await expect(page.getByRole('alert')).toContainText('Failed');
        expect(isEmpty(await stored())).toBe(true);
    });
});
