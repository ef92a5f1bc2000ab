import { button, press, row, type } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

async function fillCustomer(page, name, phone) {
    await page.goto('/customers');
    await button(page, 'Add customer').first().click();
    await type(page, 'Name', name);
    await type(page, 'Phone', phone);
}

async function saveCustomer(page) {
    await press(page, 'Save');
    await expect(button(page, 'Edit customer')).toBeVisible();
    await press(page, 'Go back');
}

const customersOn = (page) => row(page, /\d{5} \d{5}/);

test('two tabs that save at once, offline, lose no change', async ({ page, context, server, signIn, stored }) => {
    await signIn(page);
    const tabs = [page, await context.newPage()];
    server.fail('dropRequest');
    await fillCustomer(tabs[0], 'Asha', '9100000001');
    await fillCustomer(tabs[1], 'Bharat', '9200000002');
    await Promise.all(tabs.map(saveCustomer));
    for (const tab of tabs) await expect(customersOn(tab)).toHaveText([/Asha/, /Bharat/]);

    // Only the first tab gets through. The second must go on showing what the first has taken out of the queue.
    await tabs[1].route('**/sync*', (route) => route.abort());
    server.heal();
    await tabs[0].reload();
    for (const tab of tabs) await expect(tab.getByText('Pending sync').filter({ visible: true })).toHaveCount(0);
    await expect
        .poll(async () => (await stored()).customer?.map(({ name }) => name).sort())
        .toEqual(['Asha', 'Bharat']);
    for (const tab of tabs) await expect(customersOn(tab)).toHaveText([/Asha/, /Bharat/]);
    await tabs[1].reload();
    await expect(customersOn(tabs[1])).toHaveText([/Asha/, /Bharat/]);
});

test('a change saved in a tab that is then closed is sent by the other', async ({ page, context, signIn, stored }) => {
    await signIn(page, '/customers');
    const closing = await context.newPage();
    await closing.route('**/sync*', (route) => route.abort());
    await fillCustomer(closing, 'Asha', '9100000001');
    await saveCustomer(closing);
    await closing.close();
    await expect(customersOn(page)).toHaveText([/Asha/]);
    await expect.poll(async () => (await stored()).customer?.length).toBe(1);
});
