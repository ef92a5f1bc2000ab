import { expect, test } from './support/fixtures.js';

test.describe('on a chosen day', () => {
    test.use({ today: '2027-05-09' });

    test('two phones open the same account at a link', async ({ page, secondPhone, seed, signIn }) => {
        await seed({ settings: [{ business_name: 'Ruchkar Caterers' }] });
        for (const phone of [page, secondPhone]) {
            await signIn(phone, '/settings');
            await expect(phone.getByText('Ruchkar Caterers').filter({ visible: true }).first()).toBeVisible();
            expect(await phone.evaluate(() => [new Date().toDateString(), innerWidth])).toEqual([
                'Sun May 09 2027',
                390,
            ]);
        }
    });
});

test('Home opens before the other screens have loaded, and a tap made meanwhile is not lost', async ({
    page,
    signIn,
}) => {
    await signIn(page);
    await page.route('**/afterHome-*.js', (route) => route.abort());
    await page.reload();
    await page.getByRole('button', { name: 'Add booking' }).first().click();
    await page.unroute('**/afterHome-*.js');
    await expect(page.getByRole('textbox', { name: 'Customer name' })).toBeVisible();
    await expect(page).toHaveURL(/\/bookings\/new/);
    await page.goBack();
    await expect(page.getByRole('tab', { name: 'Calendar' })).toBeVisible();
});
