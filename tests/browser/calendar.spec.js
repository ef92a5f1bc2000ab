import { expect, test } from './support/fixtures.js';
import { SEASON, TODAY, venuesOf } from './support/smallSeason.js';

test.use({ today: TODAY });

test.beforeEach(async ({ page, signIn, seed }) => {
    await seed(SEASON);
    await signIn(page, '/calendar');
});

// A day's box also says its plates, but starts with its weekday.
const cardsOn = (page) => page.getByRole('button', { name: /₹.*\d plates/ });
const button = (page, name) => page.getByRole('button', { name, exact: true });

test('busy days show their status and plates, and a day lists its events and plates', async ({ page }) => {
    await expect(button(page, 'Sunday, 9 May 2027, Enquiry, Confirmed, 200 plates')).toHaveText(/^9\W*200$/);
    await expect(cardsOn(page)).toHaveText(venuesOf('lunch', 'dinner'));
    await expect(page.getByText('2 events · 200 plates')).toBeVisible();

    await button(page, 'Friday, 21 May 2027, Confirmed, 500 plates').click();
    await expect(cardsOn(page)).toHaveText(venuesOf('wedding'));
    await expect(page.getByText('1 event · 500 plates')).toBeVisible();
});

test('cancelled bookings are hidden until chosen, and a filter never calls a busy day free', async ({ page }) => {
    await button(page, 'Saturday, 15 May 2027').click();
    await expect(page.getByText('This day is free')).toBeVisible();

    await page.getByRole('radio', { name: 'Cancelled' }).click();
    await expect(button(page, 'Saturday, 15 May 2027, Cancelled')).toBeVisible();
    await expect(cardsOn(page)).toHaveText([/₹20,000 kept.*River Resort/]);
    await expect(page.getByText('1 event', { exact: true })).toBeVisible();

    await button(page, 'Sunday, 9 May 2027').click();
    await expect(page.getByText('Nothing with this status')).toBeVisible();
});

test('a month lists all its events, and Today comes back', async ({ page }) => {
    await button(page, 'Whole month').click();
    await expect(cardsOn(page)).toHaveText(venuesOf('lunch', 'dinner', 'haldi', 'wedding'));
    await expect(page.getByText('4 events · 800 plates')).toBeVisible();

    await button(page, 'Next month').click();
    await expect(cardsOn(page)).toHaveText(venuesOf('reception'));
    await button(page, 'Today').click();
    await expect(cardsOn(page)).toHaveText(venuesOf('lunch', 'dinner'));
});

test('a booking starts on the tapped day', async ({ page }) => {
    await button(page, 'Tuesday, 25 May 2027').click();
    await button(page, 'Book this day').click();
    await expect(page).toHaveURL('/bookings/new?day=2027-05-25');
    await expect(page.getByRole('button', { name: ': Tuesday, 25 May 2027' })).toBeVisible();
});

test('on a small phone nothing covers the day’s list, and the day’s sheet is below it', async ({ page }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    const [book, card] = await Promise.all(
        [button(page, 'Book this day'), cardsOn(page).first()].map((one) => one.boundingBox()),
    );
    expect(book.y + book.height).toBeLessThanOrEqual(card.y);
    await expect(button(page, 'Book this day')).toBeInViewport({ ratio: 1 });
    await button(page, "The day's sheet").click();
    await expect(page).toHaveURL(new RegExp(TODAY));
});
