import { test } from './support/fixtures.js';
import { expectFigure, press, type } from './support/controls.js';
import { BOOKINGS, SEASON, TODAY } from './support/smallSeason.js';

test.use({ today: TODAY });
test.beforeEach(({ seed }) => seed(SEASON));

test('a payer is found, and the balance paid in one tap', async ({ page, signIn }) => {
    await signIn(page, '/payments/new');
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

test("a payment offers to confirm the occasion's enquiries", async ({ page, signIn }) => {
    await signIn(page, `/bookings/${BOOKINGS.wedding.id}/pay`);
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
    await page.getByRole('button', { name: /Meera Kale/ }).click();
    await expectFigure(page, 'Due once confirmed', '₹24,000');
});
