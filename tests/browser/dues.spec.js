import { chooseDay } from './support/bookingSteps.js';
import { expectFigure, press, pressInMenu, shown, type } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { BOOKINGS, SEASON, TODAY } from './support/smallSeason.js';

test.use({ today: TODAY });

const duesOn = (page) => page.getByRole('button', { name: /of ₹/ });

test('with no dues the page says so', async ({ page, signIn }) => {
    await signIn(page, '/dues');
    await expect(page.getByText('Nobody owes you anything')).toBeVisible();
});

test('an old balance is in the dues, and takes payments', async ({ page, signIn }) => {
    await signIn(page, '/dues');
    await press(page, 'Add an old balance');
    await type(page, 'Name', 'Vasant More');
    await type(page, 'Phone', '9700000007');
    await type(page, 'Amount still owed', '12,500');
    await chooseDay(page, '2027-04-29', 'Owed since');
    await press(page, 'Save');
    await expect(duesOn(page)).toHaveText([/^Vasant MoreOld balance.*10 days overdue.*₹12,500/]);
    await press(page, 'Record payment from Vasant More');
    await type(page, 'Amount', '2500');
    await press(page, 'Save');
    await expectFigure(page, 'Balance overdue', '₹10,000');
    await expect(shown(page, /plate|Ingredients|Staff/)).toHaveCount(0);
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

    test('an instalment is raised in the dues once its day has come', async ({ page }) => {
        await duesOn(page).last().click();
        await pressInMenu(page, 'Next instalment');
        await type(page, 'Amount', '50000');
        await chooseDay(page, TODAY, 'Due on');
        await press(page, 'Save');
        await expect(shown(page, '₹50,000 is due today')).toBeVisible();
        await press(page, 'Go back');
        await expect(duesOn(page).filter({ hasText: 'Haldi' })).toContainText('₹50,000 is due today');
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
