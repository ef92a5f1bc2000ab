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

test('Home starts with today, and shows a wedding once and the money to collect', async ({ page, signIn, seed }) => {
    await seed(SEASON);
    await page.setViewportSize({ width: 360, height: 640 });
    await signIn(page);
    await expect(page.getByRole('heading', { name: 'Today · 200 plates' })).toBeVisible();
    await expect(cardsOn(page)).toHaveText(venuesOf('lunch', 'dinner', 'haldi', 'farOff'));
    await expect(cardsOn(page).nth(1)).toHaveText(/7:30\sPM · Anil Joshi.*80 plates.*₹15,000 due/);
    await expect(cardsOn(page).nth(1)).toBeInViewport({ ratio: 1 });
    await expect(cardsOn(page).nth(2)).toContainText('Then Wedding (Fri, 21 May) and Reception (Tue, 1 Jun)');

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

test('an instalment is raised on its day', async ({ page, signIn, seed }) => {
    const promised = (name, next_due_on) => ({ ...BOOKINGS[name], next_due_on, next_due_amount: 5000 });
    await seed({ customer: SEASON.customer, booking: [promised('dinner', TODAY), promised('haldi', '2027-05-10')] });
    await signIn(page);
    await expect(page.getByRole('button', { name: 'Instalment' })).toHaveText([/Anil JoshiInstalment · Today₹5,000/]);
});
