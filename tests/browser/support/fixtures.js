import { test as base, expect } from '@playwright/test';
import { dateOf, dayOf } from '#domain/values/day.js';
import { pullRecords, pushRecords, signUp } from '../../../demo/api.js';
import { startStandIn } from '../../support/standIn.js';
import { signInAs } from './signIn.js';
import { watchForFaults } from './watch.js';

export { expect };

export const test = base.extend({
    /** `test.use({ standInOptions })` changes the server's settings. */
    standInOptions: [{}, { option: true }],

    /** This test's own server: `{ url, fail(mode), delay(ms), heal() }`. */
    server: async ({ standInOptions, today }, use) => {
        const server = await startStandIn(standInOptions);
        if (today !== dayOf(new Date())) server.showTime(dateOf(today, '10:00'));
        await use(server);
        await server.close();
    },

    baseURL: ({ server }, use) => use(server.url),

    /** A new account with no records: `{ email, password, token, owner_id, recovery_code }`. */
    account: async ({ server }, use) => use(await signUp(server.url)),

    /** `seed({ customer: [{ id, name, phone }] })` writes rows to the account through the API. */
    seed: ({ account }, use) => use((rowsByTable) => pushRecords(account, rowsByTable)),

    /** `(await stored()).booking` is what the server holds now. */
    stored: ({ account }, use) => use(() => pullRecords(account)),

    /** `signIn(page, link?)` */
    signIn: ({ account }, use) => use((page, link) => signInAs(page, account, link)),

    /** `test.use({ today: '2027-05-09' })` starts each browser's clock, and the server's `Date`, at 10:00 that day. */
    today: [({}, use) => use(dayOf(new Date())), { option: true }],

    /** `setToday(page, day, time?)` moves a browser's clock and the server's `Date`, which then run on. */
    setToday: ({ server }, use) =>
        use(async (page, day, time = '10:00') => {
            await page.clock.setSystemTime(dateOf(day, time));
            server.showTime(dateOf(day, time));
        }),

    /** `test.use({ expectedFault: /…/ })` lets through a fault that the test brings about. */
    expectedFault: [null, { option: true }],

    /** Readies a browser profile, and fails the test on any of its faults. */
    prepareProfile: async ({ server, today, expectedFault }, use) => {
        const faults = [];
        await use(async (context) => {
            faults.push(watchForFaults(context, server.url));
            if (today !== dayOf(new Date())) await context.clock.setSystemTime(dateOf(today, '10:00'));
            return context;
        });
        expect(
            faults.flat().filter((fault) => !expectedFault?.test(fault)),
            'faults in the browser',
        ).toEqual([]);
    },

    context: async ({ context, prepareProfile }, use) => use(await prepareProfile(context)),

    /** A page in a second browser profile, which shares only the server with `page`. */
    secondPhone: async ({ browser, prepareProfile }, use) => {
        const context = await prepareProfile(await browser.newContext());
        await use(await context.newPage());
        await context.close();
    },
});
