import { expect, test } from './support/fixtures.js';

test('a sheet stays after a short pull on its handle, and closes after a long one', async ({ page, signIn }) => {
    await signIn(page, '/bookings/new');
    await page.getByRole('button', { name: /^Date/ }).click();
    await page.getByRole('button', { name: 'Next year' }).hover();
    for (const [distance, sheets] of [
        [30, 1],
        [200, 0],
    ]) {
        await page.mouse.move(195, 76);
        await page.mouse.down();
        await page.mouse.move(195, 76 + distance, { steps: 4 });
        await page.mouse.up();
        await expect(page.getByRole('dialog')).toHaveCount(sheets);
    }
});
