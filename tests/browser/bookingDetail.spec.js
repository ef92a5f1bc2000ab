import { randomUUID } from 'node:crypto';
import { chooseDay } from './support/bookingSteps.js';
import { expect, test } from './support/fixtures.js';
import { riceKitchen } from './support/riceKitchen.js';
import { dialog, expectFigure, press, pressInMenu, shown, type } from './support/controls.js';
import { BOOKINGS, SEASON, TODAY } from './support/smallSeason.js';

test.use({ today: TODAY });
test.beforeEach(({ seed }) => seed(SEASON));

test('an occasion has one balance, and cancelling a function keeps its payment in it', async ({ page, signIn }) => {
    await signIn(page, `/bookings/${BOOKINGS.haldi.id}`);
    await expectFigure(page, 'Balance due', '₹1,30,000');
    await expectFigure(page, 'Quoted for all functions', '₹3,10,000');
    await press(page, 'More actions');
    await expect(dialog(page)).toContainText('It can be completed from the day after the event.');
    await press(page, 'Cancel booking');
    await type(page, 'Reason for cancelling', 'Done at home');
    await press(page.getByRole('dialog'), 'Cancel booking');
    await expectFigure(page, 'Balance due', '₹1,00,000');
});

test('a cancellation with a part refund shows what was kept, and can be reopened', async ({ page, signIn }) => {
    await signIn(page, `/bookings/${BOOKINGS.dinner.id}/pay`);
    await type(page, 'Amount', '5000');
    await press(page, 'Save');
    await pressInMenu(page, 'Cancel booking');
    const dialog = page.getByRole('dialog');
    await press(dialog, 'Cancel booking');
    await expect(page.getByText('Write the reason.')).toBeVisible();
    await type(page, 'Reason for cancelling', 'Illness');
    await type(page, 'Refund now, if any', '6000');
    await press(dialog, 'Cancel booking');
    await expect(page.getByText('You can refund at most ₹5,000')).toBeVisible();
    await type(page, 'Refund now, if any', '3000');
    await press(dialog, 'Cancel booking');
    await expectFigure(page, 'Kept on cancelling', '₹2,000');
    await press(page, 'History');
    await expect(page.getByText('Refunded ₹3,000')).toBeVisible();
    await press(page, 'Reopen booking');
    await press(dialog, 'Reopen booking');
    await expectFigure(page, 'Balance due', '₹13,000');
});

test('a booking with payments says why it cannot be deleted', async ({ page, signIn }) => {
    await signIn(page, `/bookings/${BOOKINGS.cancelled.id}`);
    await expectFigure(page, 'Kept on cancelling', '₹20,000');
    await pressInMenu(page, 'Delete booking');
    await expect(page.getByText('cannot be deleted, only cancelled')).toBeVisible();
});

test('Home asks about passed events oldest first, and remembers "Not now"', async ({ page, signIn, setToday }) => {
    await setToday(page, '2027-05-21');
    await signIn(page, '/');
    await expect(page.getByText('Anil Joshi · Event · 9 May 2027')).toBeVisible();
    await press(page, 'Not now');
    await expect(page.getByText('Haldi · 20 May 2027')).toBeVisible();
    await press(page, 'Mark completed');
    await press(page.getByRole('dialog'), 'Mark completed');
    await expect(page.getByText('Did this event take place?')).toBeHidden();
    await page.reload();
    await expect(page.getByText('Annapurna Caterers')).toBeVisible();
    await expect(page.getByText('Did this event take place?')).toBeHidden();
});

test("a booking is updated to today's prices after showing both totals, and can then be deleted", async ({
    page,
    seed,
    signIn,
    stored,
}) => {
    const { ids, rows } = riceKitchen();
    await seed({ ...rows, menu_item: [{ ...rows.menu_item[0], price_per_plate: 300 }] });
    await signIn(page, `/bookings/${ids.booking}`);
    await press(page, "Update to today's prices");
    await expect(dialog(page)).toContainText('from ₹87,500 to ₹1,05,000');
    await press(page, 'Update');
    await expectFigure(page, 'Total', '₹1,05,000');
    await pressInMenu(page, 'Delete booking');
    await dialog(page)
        .getByRole('button', { name: /^Delete/ })
        .click();
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
    await expect.poll(async () => (await stored()).booking.map(({ id }) => id)).not.toContain(ids.booking);
});

test('on a small phone, the day, the balance and the next step need no scrolling', async ({ page, signIn }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await signIn(page, `/bookings/${BOOKINGS.lunch.id}`);
    for (const text of ['Sunday, 9 May 2027', '120 plates', 'Due once confirmed', 'Record payment', 'Confirm booking'])
        await expect(shown(page, text)).toBeInViewport({ ratio: 1 });
    await expect(page.getByText('Cancel booking')).toHaveCount(0);
});

test('postponing a wedding shows what each function meets on its new day', async ({ page, seed, signIn }) => {
    const staff_id = randomUUID();
    await seed({
        staff: [{ id: staff_id, name: 'Ganesh' }],
        staff_assignment: [BOOKINGS.haldi, BOOKINGS.dinner].map(({ id }) => ({ booking_id: id, staff_id })),
    });
    await signIn(page, `/bookings/${BOOKINGS.wedding.id}`);
    await pressInMenu(page, 'Postpone');
    await chooseDay(page, '2027-05-10', 'New date');
    await expect(dialog(page)).toContainText(/Haldi · Sun, 9 May.*Anil Joshi.*working there: Ganesh.*Wedding/s);
    await press(dialog(page), 'Save');
    await expect(page.getByRole('button', { name: /^Reception.*21 May/ })).toBeVisible();
});

test('completing asks for the plates served, and can be undone', async ({ page, seed, signIn }) => {
    const { id } = BOOKINGS.dinner;
    await seed({
        booking: [{ id, event_date: '2027-05-08', headcount: 300, manual_total: null, rate_per_plate: 450 }],
        booking_line: [{ booking_id: id, name_en: 'Drivers', unit: 'guest', qty: 10, rate: 0 }],
    });
    await signIn(page, `/bookings/${id}`);
    await press(page, 'Mark completed');
    await expect(dialog(page)).toContainText('Do not count guests who have a rate of their own');
    await type(page, 'Plates served', '340');
    await expect(dialog(page)).toContainText('from ₹1,35,000 to ₹1,53,000');
    await press(dialog(page), 'Mark completed');
    await expect(shown(page, '300 agreed, 340 served')).toBeVisible();
    await pressInMenu(page, 'Undo completion');
    await press(dialog(page), 'Undo completion');
    await expectFigure(page, 'Balance overdue', '₹1,35,000');
});

test('a payment that two phones entered is raised on Home, and one of them voided', async ({ page, seed, signIn }) => {
    const twice = { booking_id: BOOKINGS.dinner.id, date: TODAY, amount: 5000 };
    await seed({ customer_payment: [twice, twice] });
    await signIn(page);
    await page
        .getByRole('heading', { name: 'Please check this' })
        .locator('xpath=following::*[@role="button"][1]')
        .click();
    await press(page, 'Void one');
    await press(dialog(page), 'Void entry');
    await expectFigure(page, 'Balance due', '₹10,000');
    await expect(shown(page, 'Please check this')).toBeHidden();
    await page.goBack();
    await expect(shown(page, 'Total to collect')).toBeVisible();
    await expect(shown(page, 'Please check this')).toBeHidden();
});
