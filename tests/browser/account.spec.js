import { button, dialog, field } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

const CODE = /^\w{4}(-\w{4}){4}$/;

const logInStatus = async (request, { email }, password) =>
    (await request.post('/auth/login', { data: { email, password } })).status();

test('the recovery code stays until it is kept, and opens the account when the password is forgotten', async ({
    page,
    server,
    secondPhone,
}) => {
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await page.goto('/sign-up');
    await field(page, 'Email').fill('asha@example.com');
    await field(page, 'Password').fill('soon forgotten');
    await button(page, 'Sign up').click();
    const code = await page.getByText(CODE).textContent();
    await page.reload();
    await button(page, 'Copy').click();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(code);
    await button(page, 'I have kept it').click();
    await expect(page.getByText(CODE)).toBeHidden();

    await secondPhone.goto(`${server.url}/sign-in`);
    await button(secondPhone, 'Forgot password?').click();
    await field(secondPhone, 'Email').fill('asha@example.com');
    await field(secondPhone, 'Recovery code').fill(code.toLowerCase().replaceAll('-', ' '));
    await field(secondPhone, 'New password').fill('remembered now');
    await button(secondPhone, 'Set new password').click();
    await expect(secondPhone.getByText(CODE)).not.toHaveText(code);
    await page.reload();
    await expect(page.getByText('This phone was signed out')).toBeVisible();
});

test('the password and the recovery code can be changed', async ({ page, request, account, signIn }) => {
    await signIn(page, '/settings/account');
    await page.getByRole('button', { name: 'Change password' }).click();
    await field(page, 'Current password').fill('a wrong one');
    await field(page, 'New password').fill('masale bhat');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('The password is wrong.');
    await field(page, 'Current password').fill(account.password);
    await button(page, 'Save').click();
    await expect(page.getByText('Password changed')).toBeVisible();
    expect(await logInStatus(request, account, 'masale bhat')).toBe(200);

    const code = await page.getByText(CODE).textContent();
    await page.getByRole('button', { name: 'New recovery code' }).click();
    await field(page, 'Password').fill('masale bhat');
    await button(page, 'Show the code').click();
    await expect(page.getByText(CODE)).not.toHaveText(code);
});

test('other phones can be signed out', async ({ page, secondPhone, signIn }) => {
    await signIn(secondPhone);
    await signIn(page, '/settings/account');
    await page.getByRole('button', { name: 'Sign out other phones' }).click();
    await button(dialog(page), 'Sign out').click();
    await expect(page.getByText('Other phones are signed out')).toBeVisible();
    await secondPhone.reload();
    await expect(secondPhone.getByText('This phone was signed out')).toBeVisible();
});

test('deleting the account clears the server and the phone', async ({ page, request, account, seed, signIn }) => {
    const onPhone = async () => JSON.stringify(await page.context().storageState({ indexedDB: true }));
    await seed({ customer: [{ name: 'Gaikwad', phone: '9100000001' }] });
    await signIn(page, '/settings');
    await expect.poll(onPhone).toContain('Gaikwad');
    await button(page, 'Delete my data').click();
    await expect(dialog(page)).toContainText('backups hold them for 14 more days');
    await field(page, 'Password').fill(account.password);
    await button(page, 'Delete for good').click();
    await expect(page.getByText('Your account has been deleted')).toBeVisible();
    expect(await onPhone()).not.toMatch(new RegExp(`Gaikwad|${account.owner_id}|${account.email}`));
    expect(await logInStatus(request, account, account.password)).toBe(401);
});
