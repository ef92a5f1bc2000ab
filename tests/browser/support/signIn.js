/** Signs in through the form, waits until the account's records have arrived, and opens `link`. */
export async function signInAs(page, { url, email, password }, link = '/') {
    await page.goto(`${url}/sign-in`);
    await page.getByRole('textbox', { name: 'Email', exact: true }).fill(email);
    await page.getByRole('textbox', { name: 'Password', exact: true }).fill(password);
    const lastPage = page.waitForResponse(
        async (response) =>
            new URL(response.url()).pathname === '/sync' &&
            response.ok() &&
            (await response.json().catch(() => ({}))).more === false,
    );
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await lastPage;
    await page.getByRole('tab').first().waitFor();
    if (link !== '/') await page.goto(url + link);
}
