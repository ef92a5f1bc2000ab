import { expect, test } from './support/fixtures.js';
import { riceKitchen } from './support/riceKitchen.js';
import { dialog, expectFigure, press, type } from './support/controls.js';
import { BOOKINGS, SEASON, TODAY } from './support/smallSeason.js';

test.use({ today: TODAY });
test.beforeEach(({ seed }) => seed(SEASON));

test('an occasion has one balance, and cancelling a function keeps its payment in it', async ({ page, signIn }) => {
    await signIn(page, `/bookings/${BOOKINGS.haldi.id}`);
    await expectFigure(page, 'Balance due', '₹1,30,000');
    await expect(page.getByText('It can be completed from the day after the event.')).toBeVisible();
    await press(page, 'Cancel booking');
    await type(page, 'Reason for cancelling', 'Done at home');
    await press(page.getByRole('dialog'), 'Cancel booking');
    await expectFigure(page, 'Balance due', '₹1,00,000');
});

test('a cancellation with a part refund shows what was kept, and can be reopened', async ({ page, signIn }) => {
    await signIn(page, `/bookings/${BOOKINGS.dinner.id}/pay`);
    await type(page, 'Amount', '5000');
    await press(page, 'Save');
    await press(page, 'Cancel booking');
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
    await press(page, 'Delete booking');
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
    await press(page, 'Delete booking');
    await dialog(page)
        .getByRole('button', { name: /^Delete/ })
        .click();
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
    await expect.poll(async () => (await stored()).booking.map(({ id }) => id)).not.toContain(ids.booking);
});
