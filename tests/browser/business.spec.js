import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { button, dialog, expectFigure, field, press, row, shown, type } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { riceKitchen } from './support/riceKitchen.js';

test.use({ today: '2027-05-10' });

const { ids, rows: KITCHEN } = riceKitchen();
const BOOKING = `/bookings/${ids.booking}`;
const [cook, vendor_id] = [randomUUID(), randomUUID()];
const COOK = { staff: [{ id: cook, name: 'Ramesh', role: 'Cook', daily_rate: 1500 }] };
const VENDOR = { vendor: [{ id: vendor_id, name: 'Gupta Kirana' }] };

test('two offline phones complete one booking, and its wages and stock use post once', async ({
    page,
    secondPhone,
    seed,
    signIn,
    stored,
}) => {
    await seed({ ...KITCHEN, ...COOK, staff_assignment: [{ booking_id: ids.booking, staff_id: cook, pay: 1500 }] });
    const phones = [page, secondPhone];
    for (const phone of phones) {
        await signIn(phone, BOOKING);
        await press(phone, 'Mark completed');
        await phone.context().setOffline(true);
        await dialog(phone)
            .getByRole('button', { name: /1 ingredient/ })
            .click();
        await expect(dialog(phone)).toContainText(/Ramesh₹1,500.*Rice42.0 kg/);
        await press(dialog(phone), 'Mark completed');
        await press(phone, 'Go on anyway');
        await expect(button(phone, 'Pending sync')).toBeVisible();
    }
    for (const phone of phones) {
        await phone.context().setOffline(false);
        await expect(button(phone, 'Pending sync')).toBeHidden();
    }
    const { expense, expense_category, stock_move } = await stored();
    expect(expense).toMatchObject([{ amount: 1500, date: '2027-05-09' }]);
    expect(expense_category).toHaveLength(1);
    expect(stock_move.map(({ qty }) => qty).sort()).toEqual([-42, 30]);

    await page.goto('/settings');
    await page.getByRole('radio', { name: 'मराठी' }).click();
    await expect(page.getByRole('heading', { name: 'सेटिंग्ज' })).toBeVisible();
    await page.goto('/expenses');
    await expect(row(page, /कामगारांची मजुरी.*₹1,500/)).toBeVisible();
});

test('staff are assigned at their daily rate, with a warning for the same day', async ({ page, seed, signIn }) => {
    const other = { ...KITCHEN.booking[0], id: randomUUID() };
    await seed({
        ...KITCHEN,
        ...COOK,
        booking: [...KITCHEN.booking, other],
        staff_assignment: [{ booking_id: other.id, staff_id: cook }],
    });
    await signIn(page, BOOKING);
    await press(page, 'Assign staff');
    await press(page, 'Staff member: Choose');
    await page.getByRole('checkbox', { name: 'Ramesh' }).click();
    await expect(field(page, 'Pay')).toHaveValue('1500');
    await expect(dialog(page)).toContainText('Has another event that day');
    await press(dialog(page), 'Save');
    await expect(row(page, /Ramesh.*Cook.*another event.*₹1,500/)).toBeVisible();

    await page.goto(`/staff/${cook}`);
    await expect(row(page, /Sunita Patil/)).toHaveCount(2);
    await press(page, 'Edit staff member');
    await press(page, 'Delete');
    await expect(dialog(page)).toContainText('2 staff duties');
});

test('a kirana list for a range is grouped by vendor, copied, and bought into the godown', async ({
    page,
    seed,
    signIn,
}) => {
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await seed({ ...KITCHEN, ...VENDOR, ingredient: [{ ...KITCHEN.ingredient[0], default_vendor_id: vendor_id }] });
    await signIn(page, '/kirana?from=2027-05-01&to=2027-05-31');
    await press(page, 'Copy the text');
    await expect
        .poll(() => page.evaluate(() => navigator.clipboard.readText()))
        .toContain('*Gupta Kirana*\nRice: 12.0 kg');
    await page.getByRole('checkbox', { name: /Rice/ }).click();
    await press(page, 'Bought 1 item');
    await type(page, 'Rice', '१५');
    await press(page, 'Add to godown');
    await expect(page.getByText('The godown has enough of everything')).toBeVisible();
    await page.goto(`/godown/${ids.rice}`);
    await expectFigure(page, 'In stock', '45.0 kg');
});

test('stock that falls below its level shows on Home, and below zero on the kirana list', async ({
    page,
    seed,
    signIn,
}) => {
    await seed(KITCHEN);
    await signIn(page, `/godown/${ids.rice}`);
    await press(page, 'Set reorder level');
    await type(page, 'Reorder level', '20');
    await press(page, 'Save');
    await press(page, 'Add stock entry');
    await page.getByRole('radio', { name: 'Wastage' }).click();
    await type(page, 'Quantity', '31');
    await press(page, 'Save');
    await press(page, 'Go on anyway');
    await expectFigure(page, 'In stock', '−1.0 kg');
    await press(page, 'Go back');
    await expect(page.getByRole('heading', { name: 'Low stock' })).toBeVisible();
    await page.goto(`${BOOKING}/kirana`);
    await expect(page.getByRole('checkbox')).toHaveText(/Stock is below zero.*43.0 kg/);

    await page.goto(`/ingredients/${ids.rice}`);
    await page.getByRole('radio', { name: 'g', exact: true }).click();
    await press(page, 'Save');
    await expect(page.getByRole('alert')).toContainText('cannot change');
});

test("a bill can be corrected, linked and deleted, and counts in its booking's profit", async ({
    page,
    seed,
    signIn,
}) => {
    const entries = [
        { type: 'bill', amount: 8000 },
        { type: 'payment', amount: 5000 },
    ];
    await seed({
        ...KITCHEN,
        ...VENDOR,
        vendor_entry: entries.map((entry) => ({ ...entry, vendor_id, date: '2027-05-08' })),
    });
    await signIn(page, `/vendors/${vendor_id}`);
    await row(page, /^Bill/).click();
    await type(page, 'Amount', '4000');
    await press(page, 'Booking: Choose');
    await page.getByRole('checkbox', { name: /Sunita Patil/ }).click();
    await press(page, 'Save');
    await expectFigure(page, 'Advance given', '₹1,000');
    await row(page, /^Paid/).click();
    await press(page, 'Delete');
    await press(dialog(page), 'Delete');
    await expectFigure(page, 'To pay', '₹4,000');

    await page.goto(BOOKING);
    await press(page, 'Costs and profit');
    await expectFigure(page, 'Profit', '₹83,500');
    await page.goto('/');
    await expect(row(page, /To pay vendors.*₹4,000/)).toBeVisible();
    await row(page, /Loss.*−₹4,000/).click();
    await expect(page.getByRole('img', { name: /April 2027: ₹0, May 2027: −₹4,000/ })).toBeVisible();
});

test('expenses are filtered by month and category, and a link with a bad month opens this one', async ({
    page,
    seed,
    signIn,
}) => {
    const [gas, rent] = [randomUUID(), randomUUID()];
    const spent = [
        [gas, '2027-05-01', 2000],
        [rent, '2027-05-02', 9000],
        [gas, '2027-04-30', 700],
    ];
    await seed({
        expense_category: [
            { id: gas, name: 'Gas' },
            { id: rent, name: 'Rent' },
        ],
        expense: spent.map(([category_id, date, amount]) => ({ category_id, date, amount })),
    });
    await signIn(page, '/expenses?month=2027-13');
    await expectFigure(page, 'Total', '₹11,000');
    await page.getByRole('radio', { name: 'Gas' }).click();
    await expectFigure(page, 'Total', '₹2,000');
    await press(page, 'Previous month');
    await expectFigure(page, 'Total', '₹700');
    await press(page, 'Categories');
    await press(page, 'Gas');
    await type(page, 'Name', 'Fuel');
    await press(page, 'Save');
    await expect(shown(page, 'Fuel')).toBeVisible();
});

test('an export downloads with Marathi intact', async ({ page, seed, signIn }) => {
    await seed({ ...KITCHEN, customer: [{ ...KITCHEN.customer[0], name: '=पाटील' }] });
    await signIn(page, '/settings/export');
    const download = page.waitForEvent('download');
    await press(page, 'Bookings');
    expect(readFileSync(await (await download).path(), 'utf8')).toMatch(/^\uFEFFBooking reference,.*"'=पाटील".*87500/s);
});

test("the chart's figures stand clear of their bars, a loss's too", async ({ page, seed, signIn }) => {
    await seed({
        ...KITCHEN,
        ...VENDOR,
        customer_payment: [{ booking_id: ids.booking, date: '2027-05-01', amount: 12000 }],
        vendor_entry: [{ vendor_id, type: 'bill', date: '2027-04-20', amount: 8000 }],
    });
    await signIn(page, '/reports');
    const chart = page.getByRole('img', { name: /April 2027/ });
    const boxOf = (text) => chart.getByText(text, { exact: true }).boundingBox();
    const middle = ({ y, height }) => y + height / 2;
    const [profit, loss, month] = [await boxOf('12'), await boxOf('−8'), await boxOf('Apr')].map(middle);
    const [april, may] = await Promise.all([-2, -1].map((at) => chart.locator('rect').nth(at).boundingBox()));
    expect(may.y - profit).toBeGreaterThan(5);
    expect(loss - (april.y + april.height)).toBeGreaterThan(5);
    expect(month - loss).toBeGreaterThan(12);
});
