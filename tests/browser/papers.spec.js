import { expect, test } from './support/fixtures.js';
import { press } from './support/controls.js';
import { BOOKINGS, SEASON, TODAY } from './support/smallSeason.js';

test.use({ today: TODAY });
test.beforeEach(({ seed }) => seed(SEASON));

test('the quotation covers the occasion, in the language chosen for it', async ({ page, signIn }) => {
    await signIn(page, `/bookings/${BOOKINGS.haldi.id}`);
    await press(page, 'Send quotation');
    await expect(page.getByText('Total: ₹3,10,000')).toBeVisible();
    await page.getByRole('radio', { name: 'मराठी' }).click();
    await expect(page.getByText('कोटेशन', { exact: true })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Share as text' })).toBeVisible();
});

test('typed text stays text', async ({ page, signIn, seed }) => {
    const id = crypto.randomUUID();
    await seed({ booking: [{ ...BOOKINGS.farOff, id, venue: '<b>A&B</b>' }] });
    await signIn(page, `/bookings/${id}/paper`);
    await expect(page.getByText('Venue: <b>A&B</b>')).toBeVisible();
});

test('there is no reminder when nothing is due', async ({ page, signIn }) => {
    await signIn(page, `/bookings/${BOOKINGS.paidUp.id}/paper?kind=reminder`);
    await expect(page.getByText('Nothing is due on this booking')).toBeVisible();
});

test('the PDF is set in the bundled font, offline, with typed text as typed', async ({
    page,
    server,
    signIn,
    seed,
}) => {
    const id = crypto.randomUUID();
    await seed({ booking: [{ ...BOOKINGS.farOff, id, venue: '<b>श्री&B</b>' }] });
    await signIn(page, `/bookings/${id}/paper`);
    server.fail('dropRequest');
    await press(page, 'PDF');
    const paper = page.locator('iframe').contentFrame().locator('body');
    await expect(paper).toContainText('<b>श्री&B</b>');
    const fonts = () =>
        page
            .locator('iframe')
            .evaluate((frame) => [...frame.contentDocument.fonts].map(({ family, status }) => `${family} ${status}`));
    await expect.poll(fonts).toEqual(['Mukta loaded', 'Mukta loaded']);
});
