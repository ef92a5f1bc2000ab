import { pullRecords, signUp } from '../../demo/api.js';
import { button, dialog, field } from './support/controls.js';
import { findFlaws } from './support/findFlaws.js';
import { expect, test } from './support/fixtures.js';
import { signInAs } from './support/signIn.js';

const CUSTOMER = { customer: [{ name: 'Gaikwad', phone: '9100000001' }] };
const onDisk = async (page) => JSON.stringify(await page.context().storageState({ indexedDB: true }));

async function submit(page, { email, password }, labels = ['Email', 'Password', 'Sign in']) {
    await field(page, labels[0]).fill(email);
    await field(page, labels[1]).fill(password);
    await button(page, labels[2]).click();
}

async function addCategory(page, name) {
    await page.goto('/menu/categories/new');
    await field(page, 'Name in English').fill(name);
    await button(page, 'Save').click();
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

test('a lost phone shows only sign-in, and its changes wait for a review', async ({
    page,
    request,
    server,
    account,
    seed,
    signIn,
    stored,
}) => {
    await seed(CUSTOMER);
    await signIn(page);
    server.fail(503);
    for (const name of ['Sweets', 'Mischief']) await addCategory(page, name);
    await page.route('**/sync*', (route) => route.abort());
    server.heal();
    await request.post('/auth/logout-others', { headers: { authorization: `Bearer ${account.token}` } });
    await page.unroute('**/sync*');
    await page.goto('/customers');
    await expect(page.getByText('This phone was signed out')).toBeVisible();

    server.fail('dropRequest');
    await page.goto('/customers');
    await expect(button(page, 'Forgot password?')).toBeVisible();
    await expect(page.getByText('Gaikwad')).toHaveCount(0);
    server.heal();
    await submit(page, account);
    await expect(button(page, 'Send 2 changes')).toBeVisible();
    await button(page, 'Discard').last().click();
    await button(dialog(page), 'Discard').click();
    expect((await stored()).category).toEqual([]);
    await button(page, 'Send 1 change').click();
    await expect(page.getByText('Gaikwad')).toBeVisible();
    await expect.poll(async () => (await stored()).category.map((row) => row.name_en)).toEqual(['Sweets']);
});

test('an account deleted elsewhere is erased from this phone, which says why', async ({
    page,
    request,
    account,
    seed,
    signIn,
}) => {
    await seed(CUSTOMER);
    await signIn(page);
    await request.delete('/account', { headers: { authorization: `Bearer ${account.token}` }, data: account });
    await page.reload();
    await expect(page.getByText('The account was deleted')).toBeVisible();
    await expect.poll(() => onDisk(page)).not.toMatch(new RegExp(`Gaikwad|${account.owner_id}|${account.email}`));
});

test('"Sync now" says when the server failed', async ({ page, server, signIn }) => {
    await signIn(page, '/changes');
    server.fail(503);
    await button(page, 'Sync now').click();
    await expect(page.getByText('The server had a problem')).toBeVisible();
    await expect(page.getByText('has reached your account')).toBeHidden();
    server.heal();
    await button(page, 'Sync now').click();
    await expect(page.getByText('The server had a problem')).toBeHidden();
});

test('a full copy from one account loads into a new one', async ({ page, secondPhone, server, seed, signIn }) => {
    await seed(CUSTOMER);
    await signIn(page, '/settings/export');
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: 'All records' }).click();
    const other = await signUp(server.url);
    await signInAs(secondPhone, other, '/settings/export');
    const chooser = secondPhone.waitForEvent('filechooser');
    await secondPhone.getByRole('button', { name: 'Load a full copy' }).click();
    await (await chooser).setFiles(await (await download).path());
    await expect(secondPhone.getByText('The copy is loaded')).toBeVisible();
    await expect.poll(async () => (await pullRecords(other)).customer).toMatchObject(CUSTOMER.customer);
});

test.describe('on plain HTTP, as over a local network', () => {
    // No such host exists: every request to it is answered by this test's server.
    const ORIGIN = 'http://catering.test';
    test.use({ baseURL: ORIGIN, expectedFault: /catering\.test|Cross-Origin-Opener-Policy/ });

    test('a record can be saved', async ({ page, server, account, stored }) => {
        await page.context().route(`${ORIGIN}/**`, async (route) => {
            const response = await route.fetch({ url: route.request().url().replace(ORIGIN, server.url) });
            await route.fulfill({ response });
        });
        await signInAs(page, { ...account, url: ORIGIN });
        expect(await page.evaluate(() => window.isSecureContext)).toBe(false);
        await addCategory(page, 'Sweets');
        await expect.poll(async () => (await stored()).category).toHaveLength(1);
        await page.context().unrouteAll({ behavior: 'ignoreErrors' });
    });
});

test.describe('in Marathi at 320 px', () => {
    test.use({ locale: 'mr-IN', viewport: { width: 320, height: 640 } });
    const LABELS = ['ईमेल', 'पासवर्ड', 'साइन इन करा'];

    async function inspect(page, text, name) {
        await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
        if (process.env.WALK_PICTURES) await page.screenshot({ path: `${process.env.WALK_PICTURES}/${name}.png` });
        expect(await page.evaluate(findFlaws), name).toEqual([]);
    }

    test('a first sync shows its progress and no figure, and a too old app shows none either', async ({
        page,
        account,
        seed,
    }) => {
        await seed({ vendor: Array.from({ length: 400 }, () => ({ name: 'गुप्ता' })) });
        await page.route(/\/sync\?since/, (route) => route.abort());
        await page.goto('/sign-in');
        await submit(page, account, LABELS);
        await inspect(page, '400 पैकी 250 नोंदी', 'first sync');
        await expect(button(page, 'पुन्हा प्रयत्न करा')).toBeVisible();
        await page.goto('/reports');
        await inspect(page, '400 पैकी 250 नोंदी', 'first sync resumed');
        await expect(page.getByText('₹')).toHaveCount(0);
        await page.unrouteAll();
        await expect(page.getByText('₹0').first()).toBeVisible();

        await page.route(/\/sync\?/, (route) => route.fulfill({ status: 426, json: { error: 'update_required' } }));
        await page.reload();
        await inspect(page, /^ॲप अपडेट करा$/, 'update');
        await expect(page.getByText('₹')).toHaveCount(0);
    });

    test('the review and its question fit', async ({ page, server, account }) => {
        await page.goto('/sign-in');
        await submit(page, account, LABELS);
        await expect.poll(() => onDisk(page)).toContain('/cursor');
        server.fail(503);
        await page.goto('/settings');
        await page.getByRole('radio', { checked: false }).last().click();
        await expect(button(page, 'सिंक बाकी')).toBeVisible();
        server.fail(401);
        await page.reload();
        await inspect(page, 'हा फोन या खात्यातून साइन आउट झाला आहे', 'locked out');
        server.heal();
        await submit(page, account, LABELS);
        await inspect(page, 'हे बदल तुम्हीच केले का?', 'review');
        await button(page, 'सगळे सोडून द्या').click();
        await inspect(page, 'हे सगळे बदल सोडून द्यायचे?', 'discard all');
    });

    test('after the server is lost, a new account takes the records', async ({ page, server, account, seed }) => {
        await seed({ customer: [{ name: 'गायकवाड', phone: '9100000001' }] });
        await page.goto('/sign-in');
        await submit(page, account, LABELS);
        await expect.poll(() => onDisk(page)).toContain('/cursor');
        await server.wipe();
        await page.reload();
        await inspect(page, 'सर्व्हरवर आता हे खाते नाही', 'lost');
        await button(page, 'नवीन खाते तयार करा').click();
        await submit(page, account, ['ईमेल', 'पासवर्ड', 'नवीन खाते उघडा']);
        await inspect(page, 'तुमच्या आधीच्या नोंदी या फोनवर आहेत', 'gift');
        await button(page, 'त्या या खात्यात घ्या').click();
        await expect(button(page, 'लिहून ठेवला')).toBeVisible();
        await page.goto('/customers');
        await expect(page.getByText('गायकवाड')).toBeVisible();
        await expect(button(page, 'सिंक बाकी')).toBeHidden();
    });
});
