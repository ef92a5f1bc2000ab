import { randomUUID } from 'node:crypto';
import { fillBooking, liveTotal, saveBooking, typeIn } from './support/bookingSteps.js';
import { button, dialog, expectFigure, field, shown } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

test.use({ today: '2027-04-01' });

test('a whole wedding, from the first phone call to the last rupee', async ({
    page,
    seed,
    signIn,
    setToday,
    stored,
}) => {
    const [category_id, thali] = [randomUUID(), randomUUID()];
    await seed({
        category: [{ id: category_id, name_en: 'Meals' }],
        menu_item: [
            { id: thali, category_id, name_en: 'Wedding thali', price_per_plate: 400 },
            { category_id, name_en: 'Kande pohe', price_per_plate: 60 },
        ],
    });
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await signIn(page);

    async function pay(enterAmount) {
        await button(page, 'Record payment').click();
        await enterAmount();
        await button(page, 'Save').click();
    }

    await button(page, 'Add booking').click();
    await fillBooking(page, {
        name: 'Sunita Patil',
        phone: '+91 91000 00001',
        day: '2027-05-09',
        headcount: 350,
        eventType: 'Wedding',
        dishes: ['Wedding thali'],
    });
    const wedding = await saveBooking(page);
    await expect(page.getByText('Enquiry', { exact: true }).filter({ visible: true })).toBeVisible();

    await test.step('the quotation', async () => {
        await button(page, 'Send quotation').click();
        await button(page, 'Copy the text').click();
        await expect
            .poll(() => page.evaluate(() => navigator.clipboard.readText()))
            .toMatch(/₹1,40,000.*One Lakh Forty Thousand.*Wedding thali/s);
        await button(page, 'Go back').click();
    });

    await test.step('the advance', async () => {
        await pay(() => field(page, 'Amount').fill('Rs. 50,000/-'));
        await expectFigure(page, 'Balance due', '₹90,000');
    });

    const haldi = await test.step('a second function', async () => {
        await button(page, 'Add a function').click();
        await fillBooking(page, { functionName: 'Haldi', day: '2027-05-08', headcount: 100, dishes: ['Kande pohe'] });
        const id = await saveBooking(page);
        await expectFigure(page, 'Balance due', '₹96,000');
        return id;
    });

    await test.step('a price rise leaves the agreed price', async () => {
        await page.goto(`/menu/items/${thali}`);
        await field(page, 'Price per plate').fill('450');
        await button(page, 'Save').click();
        await expect(shown(page, '₹96,000')).toBeVisible();
    });

    await test.step('the morning after: a new headcount, and completion', async () => {
        await setToday(page, '2027-05-10');
        await page.goto(`/bookings/${wedding}`);
        await button(page, 'Edit booking').click();
        await typeIn(page, 'Headcount', 380);
        await expect(liveTotal(page)).toContainText('₹1,52,000');
        await saveBooking(page);
        await expectFigure(page, 'Balance overdue', '₹1,08,000');
        await page.goto('/');
        for (const name of ['Haldi', 'Wedding']) {
            await expect(shown(page, new RegExp(`Sunita Patil · ${name}`))).toBeVisible();
            await button(page, 'Mark completed').click();
            await button(dialog(page), 'Mark completed').click();
        }
        await expect(button(page, 'Mark completed')).toHaveCount(0);
    });

    await test.step('the last payment', async () => {
        await page.goto(`/bookings/${haldi}`);
        await pay(() => button(page, 'Full balance: ₹1,08,000').click());
        await expectFigure(page, 'Received', '₹1,58,000');
        await expect
            .poll(async () => (await stored()).customer_payment.map(({ date, amount }) => [date, amount]).sort())
            .toEqual([
                ['2027-04-01', 50000],
                ['2027-05-10', 108000],
            ]);
        expect((await stored()).booking.map(({ status }) => status)).toEqual(['completed', 'completed']);
        await page.goto('/dues');
        await expect(page.getByText('Sunita Patil')).toBeHidden();
    });
});
