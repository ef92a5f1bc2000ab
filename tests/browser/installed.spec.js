import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PUSHED_ROUTES, TAB_ROUTES } from '../../frontend/app/navigation/routes.js';
import { FRONTEND } from '../../scripts/lib/run.js';
import { writeServiceWorker } from '../../scripts/lib/serviceWorker.js';
import { hardAccount, linksTo } from '../support/hardAccount.js';
import { expect, test } from './support/fixtures.js';

const DIST = path.join(FRONTEND, 'dist');

test.use({
    serviceWorkers: 'allow',
    standInOptions: async ({}, use) => {
        const webDir = mkdtempSync(path.join(tmpdir(), 'catering-web-'));
        cpSync(DIST, webDir, { recursive: true });
        await use({ webDir });
        rmSync(webDir, { recursive: true });
    },
});

const untilInstalled = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);
const scriptOf = (page) => page.locator('script[src*="/index-"]').getAttribute('src');

/** Replaces the served files with NEXT_RELEASE_DIST, or with this build under a changed script of a new name. */
async function publishNextRelease(webDir) {
    rmSync(webDir, { recursive: true });
    const NEXT_RELEASE_DIST = process.env.NEXT_RELEASE_DIST;
    cpSync(NEXT_RELEASE_DIST ?? DIST, webDir, { recursive: true, filter: (file) => !file.endsWith('.br') });
    if (NEXT_RELEASE_DIST) return;
    const page = path.join(webDir, 'index.html');
    const old = readdirSync(webDir, { recursive: true }).find((file) => /index-\w+\.js$/.test(file));
    const next = old.replace(/-\w+\.js$/, `-${'2'.repeat(32)}.js`);
    writeFileSync(path.join(webDir, next), `${readFileSync(path.join(webDir, old))}\n// The next release`);
    writeFileSync(page, readFileSync(page, 'utf8').replace(path.basename(old), path.basename(next)));
    for (const file of [old, 'sw.js']) rmSync(path.join(webDir, file));
    await writeServiceWorker(webDir);
}

test('with the server gone, the app opens at every link, with its fonts', async ({
    page,
    server,
    seed,
    signIn,
    today,
}) => {
    const rows = hardAccount(today);
    await seed(rows);
    await signIn(page);
    await untilInstalled(page);
    const devtools = await page.context().newCDPSession(page);
    expect((await devtools.send('Page.getAppManifest')).errors).toEqual([]);
    await devtools.send('Network.clearBrowserCache');
    await server.close();

    const failed = [];
    page.on('requestfailed', (request) => {
        // Leaving a page cuts short what it was loading.
        if (request.failure().errorText !== 'net::ERR_ABORTED') failed.push(new URL(request.url()).pathname);
    });
    // One screen of each area and a paper: they all come from the same stored files.
    const names = ['Home', 'NewBooking', 'Paper', 'Menu', 'Reports', 'Settings'];
    for (const route of [...TAB_ROUTES, ...PUSHED_ROUTES].filter(({ name }) => names.includes(name))) {
        await page.goto(linksTo(route, rows)[0]);
        await expect(page.getByRole('heading').first()).toBeVisible();
        await expect(page.getByText('This screen could not open')).toBeHidden();
    }
    expect(await page.evaluate(() => [...document.fonts].filter(({ status }) => status === 'error').length)).toBe(0);
    expect(failed.filter((file) => !/^\/(sync|media|sw\.js)/.test(file))).toEqual([]);

    const kept = await page.evaluate(async () => {
        const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
        return (await Promise.all(stores.map((store) => store.keys()))).flat().map(({ url }) => new URL(url).pathname);
    });
    const built = readdirSync(DIST, { recursive: true }).filter((file) => /\.(js|css|ttf|png)$/.test(file));
    expect(built.map((file) => `/${file}`).filter((file) => !kept.includes(file))).toEqual(['/sw.js']);
    expect(kept.filter((file) => !path.extname(file))).toEqual([]);
});

test('a new release waits for the form, and keeps its draft and the queue', async ({
    page,
    server,
    standInOptions,
    signIn,
    stored,
}) => {
    await signIn(page);
    await untilInstalled(page);
    const before = await scriptOf(page);
    server.fail('dropRequest');
    await page.goto('/vendors/new');
    await page.getByRole('textbox', { name: 'Name' }).fill('Kale Kirana');
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await expect(page.getByText('Saved')).toBeVisible();
    await page.goto('/');
    await page.getByRole('button', { name: 'Add booking' }).first().click();
    await page.getByRole('textbox', { name: 'Customer name' }).fill('Half typed');

    await publishNextRelease(standInOptions.webDir);
    await page.evaluate(() => window.dispatchEvent(new Event('online')));
    await expect.poll(() => page.evaluate(async () => !!(await navigator.serviceWorker.ready).waiting)).toBe(true);
    await page.waitForTimeout(4000);
    expect(await scriptOf(page)).toBe(before);
    await expect(page.getByRole('textbox', { name: 'Customer name' })).toHaveValue('Half typed');

    await page.getByRole('button', { name: 'Go back' }).click();
    await expect.poll(() => scriptOf(page).catch(() => before), { timeout: 20_000 }).not.toBe(before);
    await expect(page.getByText('Half typed')).toBeVisible();
    server.heal();
    await expect
        .poll(async () => (await stored()).vendor?.map(({ name }) => name), { timeout: 30_000 })
        .toEqual(['Kale Kirana']);
});

test('it asks to keep its storage, and offers the home screen once', async ({ page, signIn }) => {
    await page.addInitScript(() => {
        navigator.storage.persist = async () => (window.askedToKeep = true);
        window.offerInstall = () =>
            dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt: () => (window.prompted = true) }));
    });
    await signIn(page);
    await page.waitForFunction(() => window.askedToKeep);
    await page.evaluate(() => window.offerInstall());
    await page.getByRole('button', { name: 'Add to home screen' }).click();
    expect(await page.evaluate(() => window.prompted)).toBe(true);
    await page.reload();
    await page.waitForFunction(() => window.askedToKeep);
    await page.evaluate(() => window.offerInstall());
    await expect(page.getByText('Keep this app on your phone')).toBeHidden();
});

test('an iPhone is given the steps', async ({ page, signIn }) => {
    await page.addInitScript(() => (navigator.standalone = false));
    await signIn(page);
    await expect(page.getByText('“Add to Home Screen”')).toBeVisible();
    await page.getByRole('button', { name: 'OK', exact: true }).click();
    await expect(page.getByText('“Add to Home Screen”')).toBeHidden();
});
