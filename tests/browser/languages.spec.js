import { randomUUID } from 'node:crypto';
import { field, press, shown, type } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

const [customer_id, bookingId] = [randomUUID(), randomUUID()];

const accountIn = (language, today) => ({
    settings: [{ language, digits: 'devanagari', currency_symbol: 'Rs.' }],
    customer: [
        { id: customer_id, name: 'अ\u0945ड. संजय पाटील', phone: '9100000001' },
        { name: 'Sanjay Patel', phone: '9100000002' },
    ],
    booking: [
        {
            id: bookingId,
            customer_id,
            event_date: today,
            headcount: 350,
            manual_total: 251400,
            status: 'confirmed',
            notes: '१० वाजता पोहोचा',
            function_name: language === 'en' ? 'हळद' : 'Haldi',
        },
    ],
});

test('Marathi fields show its digits and रु., and save the same number', async ({
    page,
    seed,
    signIn,
    stored,
    today,
}) => {
    await seed(accountIn('mr', today));
    await signIn(page, `/bookings/${bookingId}/pay`);
    await page
        .getByText(/२,५१,४००/)
        .and(page.locator('[role=button] *, [role=radio] *'))
        .first()
        .click();
    await expect(field(page, 'रक्कम')).toHaveValue('२५१४००');
    await expect(page.getByText('रु.', { exact: true })).toBeVisible();

    await type(page, 'रक्कम', '5\u00ad0,000');
    await expect(field(page, 'रक्कम')).toHaveValue('५\u00ad०,०००');
    await press(page, 'सेव्ह करा');
    await expect.poll(async () => (await stored()).customer_payment?.[0]?.amount).toBe(50000);
});

test('an English screen has no Marathi digit or offered word, and sets a similar name apart', async ({
    page,
    seed,
    signIn,
    today,
}) => {
    await seed(accountIn('en', today));
    await signIn(page, `/bookings/${bookingId}`);
    await expect(shown(page, /Haldi/)).toBeVisible();
    await expect(shown(page, /2,51,400/)).toBeVisible();
    await expect(shown(page, /10 वाजता/)).toBeVisible();
    await expect(page.getByText(/[०-९]|हळद/)).toHaveCount(0);

    await press(page, 'Send quotation');
    await page.getByRole('radio', { name: 'मराठी' }).click();
    await expect(shown(page, /२,५१,४००/)).toBeVisible();

    await page.goto(`/bookings/${bookingId}/edit`);
    await expect(field(page, 'Function name')).toHaveValue('Haldi');

    await page.goto('/settings');
    await expect(page.getByRole('radio', { name: '१ २ ३' })).toBeChecked();

    await page.goto('/customers');
    await type(page, 'Search', 'patil');
    await expect(page.getByText(/पाटील|Patel|Similar names/)).toHaveText([
        'ॲड. संजय पाटील',
        'Similar names',
        'Sanjay Patel',
    ]);
});
