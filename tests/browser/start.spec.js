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
