import { referenceOf } from '#domain/rules/reference.js';
import { demoRecords } from '../../demo/demoRecords.js';
import { expect, test } from './support/fixtures.js';
import { BOOKINGS, cardsOn, SEASON, TODAY, venuesOf } from './support/smallSeason.js';

test.use({ today: TODAY });

const searchOn = (page) => page.getByRole('textbox', { name: 'Search' });

test('a new account has an empty list that offers to add a booking', async ({ page, signIn }) => {
    await signIn(page, '/bookings');
    await expect(page.getByText('No bookings yet')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Add booking' })).toBeVisible();
});

test('a long list draws only what is near the screen, and searches all of it', async ({ page, signIn, seed }) => {
    const rows = demoRecords({ bookings: 300, today: TODAY });
    const oldest = rows.booking.reduce((a, b) => (b.event_date < a.event_date ? b : a));
    oldest.venue = 'Sinhagad Paytha';
    await seed(rows);
    await signIn(page, '/bookings');
    await expect(cardsOn(page).first()).toBeVisible();
    expect(await cardsOn(page).count()).toBeLessThan(60);
    await searchOn(page).fill('sinhagad paytha');
    await expect(cardsOn(page)).toHaveText([/Sinhagad Paytha/]);
});

test.describe('with a season of bookings', () => {
    test.beforeEach(async ({ page, signIn, seed }) => {
        await seed(SEASON);
        await signIn(page, '/bookings');
    });

    test('upcoming come first, then the past newest first, then the cancelled, each with its money', async ({
        page,
    }) => {
        await expect(cardsOn(page)).toHaveText([
            /Enquiry.*₹24,000.*120 plates\W*Datta Mandir/,
            /₹15,000 due.*Club House/,
            /₹30,000.*Haldi.*₹1,30,000 due for all functions/,
            /₹2,00,000.*Wedding.*₹1,30,000 due for all functions/,
            /Enquiry.*₹80,000.*Reception · 200 plates\W*Lake View/,
            /10 Jan 2028/,
            /₹50,000.*₹30,000 overdue/,
            /1 Dec 2026.*Fully paid/,
            /Cancelled.*₹20,000 kept/,
        ]);
    });

    test('a booking is found by name, venue, either phone or reference', async ({ page }) => {
        const patil = ['haldi', 'wedding', 'reception', 'paidUp'];
        const searches = [
            ['patil', patil],
            ['जोशी', ['dinner', 'overdue']],
            ['+91 91000 00001', patil],
            ['शुभम', ['overdue']],
            ['९२०००००००२', patil],
            [referenceOf(BOOKINGS.farOff.id).toLowerCase(), ['farOff']],
        ];
        for (const [query, names] of searches) {
            await searchOn(page).fill(query);
            await expect(cardsOn(page), query).toHaveText(venuesOf(...names));
        }
        await searchOn(page).fill('kulkarni');
        await expect(page.getByText('Nothing found')).toBeVisible();
    });

    test('a search that a status hides says so, and one tap clears the filter', async ({ page }) => {
        await page.getByRole('radio', { name: 'Completed' }).click();
        await expect(cardsOn(page)).toHaveText(venuesOf('overdue', 'paidUp'));
        await searchOn(page).fill('green lawns');
        await expect(page.getByText('No booking fits these filters')).toBeVisible();
        await page.getByRole('button', { name: 'Clear the filters' }).click();
        await expect(cardsOn(page)).toHaveText(venuesOf('wedding'));
        await expect(page.getByRole('radio').first()).toBeChecked();
    });

    test('a date range includes both its ends, and a backward one is explained', async ({ page }) => {
        async function choose(label, day) {
            await page.getByRole('button', { name: new RegExp(`^${label}:`) }).click();
            await page
                .getByRole('dialog')
                .getByRole('button', { name: `, ${day} May 2027` })
                .click();
        }
        await page.getByRole('button', { name: 'By date' }).click();
        await choose('From', 15);
        await choose('To', 20);
        await expect(cardsOn(page)).toHaveText(venuesOf('haldi', 'cancelled'));
        await choose('To', 14);
        await expect(page.getByRole('alert')).toHaveText(/before the first one/);
        await page.getByRole('button', { name: 'Any date' }).click();
        await expect(cardsOn(page)).toHaveCount(SEASON.booking.length);
    });
});
