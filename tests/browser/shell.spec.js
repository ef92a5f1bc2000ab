import { expect, test } from './support/fixtures.js';
import { button, field } from './support/controls.js';

async function submit(page, action, { email, password }) {
    await field(page, 'Email').fill(email);
    await field(page, 'Password').fill(password);
    await button(page, action).click();
}

test('signing up names each fault by its field, and ends on Home', async ({ page, account }) => {
    await page.goto('/');
    await button(page, 'Sign up').click();
    await submit(page, 'Sign up', { email: 'asha', password: 'short' });
    await expect(page.getByRole('alert')).toHaveText([/email address/, /too short/]);
    await submit(page, 'Sign up', { email: account.email, password: 'long enough' });
    await expect(page.getByRole('alert')).toHaveText(/already has an account/);
    await submit(page, 'Sign up', { email: ' Asha@Example.com ', password: 'long enough' });
    await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
    await expect(page).toHaveURL('/');
});

test('signing in tells a wrong password from a missing network', async ({ page, server, account }) => {
    await page.goto('/sign-in');
    await submit(page, 'Sign in', { ...account, password: 'not the password' });
    await expect(page.getByRole('alert')).toContainText('email or password is wrong');
    server.fail('dropRequest');
    await submit(page, 'Sign in', account);
    await expect(page.getByRole('alert')).toContainText('needs internet');
});

test('a link opened while signed out is shown after signing in', async ({ page, account }) => {
    await page.goto('/dues');
    await button(page, 'Sign in').click();
    await submit(page, 'Sign in', account);
    await expect(page).toHaveURL('/dues');
    await button(page, 'Go back').click();
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test("links survive a reload and the browser's Back", async ({ page, signIn }) => {
    await signIn(page, '/more');
    await page.getByRole('button', { name: /^Settings/ }).click();
    await expect(page).toHaveURL('/settings');
    await page.goBack();
    await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();
    await page.goto('/settings');
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('the language chosen before sign-up keeps the form, holds, and reaches another phone', async ({
    page,
    server,
    secondPhone,
}) => {
    const owner = { email: 'asha@example.com', password: 'long enough' };
    await page.goto('/sign-up');
    await field(page, 'Email').fill(owner.email);
    await page.getByRole('radio', { name: 'मराठी' }).click();
    await expect(field(page, 'ईमेल')).toHaveValue(owner.email);
    await field(page, 'पासवर्ड').fill(owner.password);
    await button(page, 'नवीन खाते उघडा').click();
    await expect(page.getByRole('tab', { name: 'कॅलेंडर' })).toBeVisible();
    await expect(button(page, 'सिंक बाकी')).toBeHidden();

    await secondPhone.goto(`${server.url}/sign-in`);
    await submit(secondPhone, 'Sign in', owner);
    await expect(secondPhone.getByRole('tab', { name: 'कॅलेंडर' })).toBeVisible();
});

test.describe('on a phone set to Marathi', () => {
    test.use({ locale: 'mr-IN' });

    test('the first start is in Marathi', async ({ page }) => {
        await page.goto('/');
        await expect(button(page, 'साइन इन करा')).toBeVisible();
    });
});

test('a theme applies at once and after a reload', async ({ page, signIn }) => {
    await signIn(page, '/settings');
    const title = page.getByRole('heading', { name: 'Settings' });
    await page.getByRole('radio', { name: 'Charcoal' }).click();
    await expect(title).toHaveCSS('color', 'rgb(190, 242, 100)');
    await page.reload();
    await expect(title).toHaveCSS('color', 'rgb(190, 242, 100)');
});

async function addCategory(page, name) {
    await page.goto('/menu/categories/new');
    await field(page, 'Name in English').fill(name);
    await button(page, 'Save').click();
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

test('a refused change is kept with its reason, to retry or discard', async ({ page, signIn, stored }) => {
    await signIn(page);
    await page.route('**/sync', (route) =>
        route.request().method() === 'POST'
            ? route.fulfill({ status: 400, json: { error: 'bad_request' } })
            : route.continue(),
    );
    await addCategory(page, 'Sweets');
    await addCategory(page, 'Typo');
    await button(page, '2 not synced').click();
    await expect(page.getByRole('alert').first()).toContainText('The server did not accept this');
    await page.unroute('**/sync');
    await button(page, 'Discard').last().click();
    await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
    await expect(button(page, 'Try again')).toHaveCount(1);
    await button(page, 'Try again').click();
    await expect(page.getByText('Nothing is waiting')).toBeVisible();
    expect((await stored()).category.map((row) => row.name_en)).toEqual(['Sweets']);
});

test('signing out warns of unsent changes, which are sent at the next sign-in', async ({
    page,
    server,
    account,
    signIn,
    stored,
}) => {
    await signIn(page);
    server.fail(503);
    await addCategory(page, 'Sweets');
    await page.goto('/settings');
    await button(page, 'Sign out').click();
    await expect(page.getByRole('dialog')).toContainText('1 change has not reached the server');
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    server.heal();
    await button(page, 'Sign in').click();
    await submit(page, 'Sign in', account);
    await expect.poll(async () => (await stored()).category?.length).toBe(1);
});
