import { button, field } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

const CUSTOMER = { customer: [{ name: 'Gaikwad', phone: '9100000001' }] };

/** Makes one of the browser's storage calls throw, until `window.isMended` is set. */
function breakStorage(call) {
    const working = IDBObjectStore.prototype[call];
    IDBObjectStore.prototype[call] = function (...args) {
        if (window.isMended) return working.apply(this, args);
        throw new DOMException('The disk failed', 'UnknownError');
    };
}
const mend = (page) => page.evaluate(() => (window.isMended = true));

test('a failed read at start is told, wipes nothing and can be retried', async ({ page, server, seed, signIn }) => {
    await seed(CUSTOMER);
    await signIn(page, '/customers');
    await expect(page.getByText('Gaikwad')).toBeVisible();
    server.fail('dropRequest');
    await page.addInitScript(breakStorage, 'get');
    await page.reload();
    await expect(page.getByText('Nothing has been wiped')).toBeVisible();
    // Only with the tap, since the app also tries again by itself.
    await page.evaluate(() => addEventListener('click', () => (window.isMended = true), { capture: true }));
    await button(page, 'Try again').click();
    await expect(page.getByText('Gaikwad')).toBeVisible();
});

test('a full disk is told, and the form keeps what was typed', async ({ page, signIn, stored }) => {
    await signIn(page, '/menu/categories/new');
    await field(page, 'Name in English').fill('Sweets');
    await page.evaluate(breakStorage, 'put');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText('no space left');
    await mend(page);
    await button(page, 'Save').click();
    await expect.poll(async () => (await stored()).category.map((row) => row.name_en)).toEqual(['Sweets']);
});

/** Changes the customers in each pull, as a newer or faulty server might. */
const alterCustomers = (page, fields) =>
    page.route(/\/sync(\?|$)/, async (route) => {
        const response = await route.fetch();
        const json = await response.json();
        for (const customer of json.records?.customer ?? []) Object.assign(customer, fields);
        await route.fulfill({ response, json });
    });

test('a record with fields from a newer app opens and can be edited', async ({ page, seed, signIn, stored }) => {
    await seed(CUSTOMER);
    await alterCustomers(page, { loyalty: { tier: 'gold' } });
    await signIn(page, `/customers/${(await stored()).customer[0].id}/edit`);
    await field(page, 'Notes').fill('No onion');
    await button(page, 'Save').click();
    await expect.poll(async () => (await stored()).customer[0].notes).toBe('No onion');
    await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test.describe(() => {
    test.use({ expectedFault: /Console error/ });

    test('a screen that throws offers a way back', async ({ page, seed, signIn, stored }) => {
        await seed(CUSTOMER);
        await alterCustomers(page, { notes: { not: 'text' } });
        await signIn(page, `/customers/${(await stored()).customer[0].id}`);
        await expect(page.getByText('This screen could not open')).toBeVisible();
        await button(page, 'Go back').click();
        await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
        await page.unrouteAll({ behavior: 'ignoreErrors' });
    });
});
