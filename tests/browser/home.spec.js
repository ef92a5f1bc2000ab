import { expect, test } from './support/fixtures.js';
import { BOOKINGS, cardsOn, SEASON, TODAY, venuesOf } from './support/smallSeason.js';

test.use({ today: TODAY });

test('a blank account is told what to do first, and a step goes once it is done', async ({ page, signIn, seed }) => {
    await signIn(page);
    await expect(page.getByRole('heading', { name: 'Start here' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Name your business' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Record payment' })).toBeVisible();

    await seed({ settings: SEASON.settings });
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Annapurna Caterers' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Name your business' })).toBeHidden();
    await page.getByRole('button', { name: 'Put in your dishes' }).click();
    await expect(page).toHaveURL('/menu');
});

test('Home shows the next five events and the money to collect', async ({ page, signIn, seed }) => {
    await seed(SEASON);
    await signIn(page);
    await expect(cardsOn(page)).toHaveText(venuesOf('lunch', 'dinner', 'haldi', 'wedding', 'reception'));
    await expect(cardsOn(page).nth(1)).toHaveText(
        /Today · 7:30\sPM.*Confirmed.*Anil Joshi.*₹15,000.*80 plates.*₹15,000 due/,
    );

    const toCollect = page.getByRole('button', { name: 'Total to collect' });
    await expect(toCollect).toHaveText(/₹1,75,000.*On 3 bookings.*₹30,000 overdue/);
    await toCollect.click();
    await expect(page).toHaveURL('/dues');
});

test('a booking, a payment and an event are each one tap from Home', async ({ page, signIn, seed }) => {
    await seed(SEASON);
    await signIn(page);
    await page.getByRole('button', { name: 'Add booking' }).click();
    await expect(page).toHaveURL('/bookings/new');
    await page.getByRole('button', { name: 'Go back' }).click();
    await page.getByRole('button', { name: 'Record payment' }).click();
    await expect(page).toHaveURL(/payments/);
    await page.getByRole('button', { name: 'Go back' }).click();
    await cardsOn(page).first().click();
    await expect(page).toHaveURL(`/bookings/${BOOKINGS.lunch.id}`);
});
