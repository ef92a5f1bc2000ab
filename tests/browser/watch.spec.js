import { expect, test } from '@playwright/test';
import { startStandIn } from '../support/standIn.js';
import { watchForFaults } from './support/watch.js';

test('the watch on every test notices errors and other hosts, and lets a refusal pass', async ({ context, page }) => {
    const [own, other] = await Promise.all([startStandIn(), startStandIn()]);
    try {
        const faults = watchForFaults(context, own.url);
        await page.goto(`${own.url}/health`);
        expect(await page.evaluate(async () => (await fetch('/sync')).status)).toBe(401);
        await page.evaluate(() => {
            console.error('logged');
            setTimeout(() => {
                throw new Error('thrown');
            });
        });
        await expect
            .poll(() => faults)
            .toEqual(['Console error: logged', expect.stringMatching(/^Page error.*thrown/)]);
        await page.goto(`${other.url}/health`);
        expect(faults).toContain(`Request to another host: ${other.url}/health`);
    } finally {
        await Promise.all([own.close(), other.close()]);
    }
});
