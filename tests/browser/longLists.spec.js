import { press, row, type } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

const customer = Array.from({ length: 120 }, (_, at) => ({ name: `Guest ${at + 1}`, phone: `${9100000001 + at}` }));

test('a long list is drawn as it is scrolled, and Back finds it where it was left', async ({ page, seed, signIn }) => {
    await seed({ customer });
    await signIn(page, '/customers');
    const rows = row(page, /^Guest/);
    await expect(rows.nth(12)).toBeVisible();
    expect(await rows.count()).toBeLessThan(60);

    const last = row(page, /^Guest 120/);
    await expect(async () => {
        await rows.last().scrollIntoViewIfNeeded();
        await expect(last).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [50] });
    await expect(rows).toHaveCount(120);

    await last.click();
    await expect(page.getByRole('heading', { name: 'Guest 120' })).toBeVisible();
    await expect(rows).toHaveCount(0);
    await press(page, 'Go back');
    await expect(last).toBeInViewport();

    await type(page, 'Search', '9100000077');
    await expect(rows.first()).toHaveText(/Guest 77/);
    await expect(rows.first()).toBeInViewport();
});
