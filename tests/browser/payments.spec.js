import { randomUUID } from 'node:crypto';
import { addDays, dayOf } from '#domain/values/day.js';
import { languageKit } from '../../frontend/app/i18n/languageKit.js';
import { chooseDay } from './support/bookingSteps.js';
import { expect, test } from './support/fixtures.js';
import { dialog, expectFigure, field, press, pressInMenu, row, shown, type } from './support/controls.js';
import { BOOKINGS, SEASON, TODAY } from './support/smallSeason.js';

test.use({ today: TODAY });
test.beforeEach(({ seed }) => seed(SEASON));

test('a payer is found, and the balance paid in one tap', async ({ page, signIn }) => {
    await signIn(page, '/payments/new');
    await expect(row(page, /सुनीता पाटील/)).toHaveCount(1);
    await type(page, 'Search', 'shubham');
    await page.getByRole('button', { name: /Birthday/ }).click();
    await press(page, 'Full balance: ₹30,000');
    await press(page, 'Save');
    await expectFigure(page, 'Fully paid, balance', '₹0');
});

test('paying too much asks first, and the refund settles it', async ({ page, signIn }) => {
    await signIn(page, `/bookings/${BOOKINGS.dinner.id}/pay`);
    await type(page, 'Amount', '२१,०००');
    await press(page, 'Save');
    await press(page, 'Yes, record it');
    await expectFigure(page, 'Refund due', '₹6,000');
    await press(page, 'Record refund');
    await press(page.getByRole('dialog'), 'Save');
    await expectFigure(page, 'Fully paid, balance', '₹0');
});

test('a payment confirms a function that was left out only when it is ticked', async ({ page, signIn }) => {
    await signIn(page, `/bookings/${BOOKINGS.wedding.id}/pay`);
    await expectFigure(page, 'Balance due', '₹1,30,000');
    await page.getByRole('checkbox', { name: 'Also confirm Reception' }).click();
    await type(page, 'Amount', '10000');
    await press(page, 'Save');
    await expectFigure(page, 'Balance due', '₹2,00,000');
});

test('an advance is corrected, and voiding it makes an enquiry again', async ({ page, signIn }) => {
    await signIn(page, `/bookings/${BOOKINGS.lunch.id}/pay`);
    await type(page, 'Amount', '1000');
    await press(page, 'Save');
    await expectFigure(page, 'Balance due', '₹23,000');
    await page.getByRole('button', { name: /Cash/ }).click();
    await press(page, 'Correct entry');
    await type(page, 'Amount', '10000');
    await press(page, 'Save');
    await expectFigure(page, 'Amount received', '₹10,000');
    await press(page, 'Void entry');
    await type(page, 'Reason', 'Wrong booking');
    await press(page.getByRole('dialog'), 'Void entry');
    await row(page, /9 May 2027/).click();
    await expectFigure(page, 'Due once confirmed', '₹24,000');
});

// The server stamps nothing later than its own clock, so what was entered today needs the real day.
test.describe('on the real day', () => {
    test.use({ today: dayOf(new Date()) });
    const { format } = languageKit();
    const advance = SEASON.customer_payment.find(({ booking_id }) => booking_id === BOOKINGS.overdue.id);

    test('"Send receipt" is for the entry just made, though it is back-dated or a refund', async ({
        page,
        seed,
        signIn,
        today,
    }) => {
        const { id } = BOOKINGS.overdue;
        await seed({
            booking: [{ id, event_date: addDays(today, -40) }],
            customer_payment: [{ id: advance.id, date: addDays(today, -30) }],
        });
        await signIn(page, `/bookings/${id}/pay`);
        await expect(row(page, /^Date: /)).toContainText(format.fullDay(today));
        await type(page, 'Amount', '29,500');
        await page.getByRole('radio', { name: 'Let go' }).click();
        await chooseDay(page, addDays(today, 1));
        await press(page, 'Save');
        await expect(shown(page, 'This day has not come yet.')).toBeVisible();
        await chooseDay(page, addDays(today, -45));
        await press(page, 'Save');
        await expectFigure(page, 'Let go', '₹500');
        await press(page, 'Send receipt');
        await expect(shown(page, /Twenty Nine Thousand Five Hundred/)).toBeVisible();
        await press(page, 'Go back');

        await pressInMenu(page, 'Record refund');
        await type(dialog(page), 'Amount', '2000');
        await press(dialog(page), 'Save');
        await expectFigure(page, 'Settled, balance', '₹0');
        await press(page, 'Send receipt');
        await expect(shown(page, /Two Thousand Rupees/)).toBeVisible();
    });
});

test("a company's month of lunches is paid at once, less TDS", async ({ page, seed, signIn, stored }) => {
    const customer_id = randomUUID();
    const lunch = (event_date, status) => ({ customer_id, event_date, status, headcount: 40, rate_per_plate: 125 });
    const april = Array.from({ length: 20 }, (_, at) => lunch(`2027-04-${at + 10}`, 'completed'));
    await seed({
        customer: [{ id: customer_id, name: 'Sahyadri Tools', phone: '9600000006' }],
        booking: [...april, lunch('2027-05-12', 'confirmed')],
    });
    await signIn(page, '/payments/new');
    await row(page, /Sahyadri Tools.*10 Apr/).click();
    await press(page, 'One payment for all 21 bookings');
    await expectFigure(page, 'Balance due', '₹1,05,000');
    await type(page, 'Amount', '98,000');
    await page.getByRole('radio', { name: 'TDS' }).click();
    await expect(field(page, 'TDS amount')).toHaveValue('2000');
    await page.getByRole('radio', { name: 'Bank' }).click();
    await press(page, 'Save');

    await expectFigure(page, 'Amount received', '₹98,000');
    await expectFigure(page, 'TDS deducted', '₹2,000');
    await press(page, 'Send receipt');
    await expect(shown(page, /Ninety Eight Thousand/)).toBeVisible();
    await expect
        .poll(async () => ((await stored()).booking_adjustment ?? []).map(({ kind, amount }) => [kind, amount]))
        .toEqual(Array(20).fill(['tds', 100]));
    await page.goto('/dues');
    await expect(row(page, /^Sahyadri Tools/)).toHaveText([/₹5,000of ₹5,000/]);
    await page.goto('/reports?month=2027-05');
    await expect(shown(page, '₹98,000')).toBeVisible();
});
