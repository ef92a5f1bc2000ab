import { expect } from '@playwright/test';

// Runs in the page. The cursor is the last thing that a first sync stores.
async function hasStoredFirstSync() {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('catering-business-manager'));
    const keys = await result(database.transaction('cache').objectStore('cache').getAllKeys());
    database.close();
    return keys.some((key) => key.endsWith('/cursor'));
}

/** Signs in through the form, waits until the account's records are on the phone's disk, and opens `link`. */
export async function signInAs(page, { url, email, password }, link = '/') {
    await page.goto(`${url}/sign-in`);
    await page.getByRole('textbox', { name: 'Email', exact: true }).fill(email);
    await page.getByRole('textbox', { name: 'Password', exact: true }).fill(password);
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await page.getByRole('tab').first().waitFor();
    await expect.poll(() => page.evaluate(hasStoredFirstSync), { timeout: 30_000 }).toBe(true);
    if (link !== '/') await page.goto(url + link);
}
