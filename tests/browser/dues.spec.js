import { expect, test } from './support/fixtures.js';
import { BOOKINGS, SEASON, TODAY } from './support/smallSeason.js';

test.use({ today: TODAY });

const duesOn = (page) => page.getByRole('button', { name: /of ₹/ });

test('with no dues the page says so', async ({ page, signIn }) => {
    await signIn(page, '/dues');
    await expect(page.getByText('Nobody owes you anything')).toBeVisible();
});

test.describe('with a season of bookings', () => {
    test.beforeEach(async ({ page, signIn, seed }) => {
        await seed(SEASON);
        await signIn(page, '/dues');
    });

    test('dues are listed oldest first, an occasion once, with the sum', async ({ page }) => {
        await expect(duesOn(page)).toHaveText([
            /^Anil JoshiBirthday.*10 days overdue.*₹30,000of ₹50,000$/,
            /^Anil JoshiEvent · Today₹15,000of ₹15,000$/,
            /^सुनीता पाटीलHaldi and Wedding · Fri, 21 May₹1,30,000of ₹2,30,000$/,
        ]);
        await expect(page.getByText('₹1,75,000')).toBeVisible();
        await expect(page.getByRole('button', { name: 'Call सुनीता पाटील' })).toBeVisible();
        await page.getByRole('textbox', { name: 'Search' }).fill('green lawns');
        await expect(duesOn(page)).toHaveText([/सुनीता पाटील/]);
    });

    test('an occasion is overdue only once its last function has passed', async ({ page, setToday }) => {
        await setToday(page, '2027-05-21');
        await page.reload();
        await expect(page.getByText('₹45,000 overdue')).toBeVisible();
        await setToday(page, '2027-05-22');
        await page.reload();
        await expect(duesOn(page).last()).toContainText('1 day overdue');
    });

    test('a payment that arrives takes its booking off the list', async ({ page, seed }) => {
        await seed({ customer_payment: [{ booking_id: BOOKINGS.wedding.id, date: TODAY, amount: 130_000 }] });
        await page.reload();
        await expect(duesOn(page)).toHaveText([/Anil Joshi/, /Anil Joshi/]);
        await expect(page.getByText('₹45,000')).toBeVisible();
    });

    test("a reminder and a payment open with the occasion's balance", async ({ page }) => {
        await page.getByRole('button', { name: 'Remind सुनीता पाटील' }).click();
        await expect(page).toHaveURL(new RegExp(`${BOOKINGS.haldi.id}.*reminder`));
        await expect(page.getByText('₹1,30,000').filter({ visible: true }).first()).toBeVisible();
        await page.getByRole('button', { name: 'Go back' }).click();
        await page.getByRole('button', { name: 'Record payment from सुनीता पाटील' }).click();
        await expect(page).toHaveURL(new RegExp(`${BOOKINGS.haldi.id}.*pay`));
        await expect(page.getByText('₹1,30,000').filter({ visible: true }).first()).toBeVisible();
    });
});
