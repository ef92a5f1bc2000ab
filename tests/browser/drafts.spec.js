import { randomUUID } from 'node:crypto';
import { fillBooking, saveBooking } from './support/bookingSteps.js';
import { button, dialog, field, press, row, type } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { BOOKINGS, CUSTOMERS, SEASON, TODAY } from './support/smallSeason.js';

test.use({ today: TODAY });
test.beforeEach(({ seed }) => seed({ ...SEASON, package: [{ name: 'Festive', price_per_plate: 400 }] }));

const FORMS = {
    customer_payment: {
        link: `/bookings/${BOOKINGS.dinner.id}/pay`,
        label: 'Amount',
    },
    booking: {
        link: `/bookings/new?copyOf=${BOOKINGS.dinner.id}`,
        label: 'Advance',
        fillRest: (page) => fillBooking(page, { day: TODAY, package: 'Festive' }),
    },
    vendor: { link: '/vendors/new', label: 'Name' },
};

const hasStoredDraft = (page) =>
    page.evaluate(async () => {
        const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
        const database = await result(indexedDB.open('catering-business-manager'));
        const keys = await result(database.transaction('cache').objectStore('cache').getAllKeys());
        return keys.some((key) => key.includes('/draft/'));
    });

for (const [table, { link, label, fillRest }] of Object.entries(FORMS)) {
    test(`a kill just after a ${table} is saved does not offer its draft again`, async ({ page, signIn, stored }) => {
        const count = async () => (await stored())[table]?.length ?? 0;
        const before = await count();
        await signIn(page, link);
        await fillRest?.(page);
        await type(page, label, '500');
        await expect.poll(() => hasStoredDraft(page)).toBe(true);
        await page.reload();
        await expect(field(page, label)).toHaveValue('500');
        // From here nothing leaves the disk, as if the app had died before it could drop the draft.
        await page.evaluate(() => void (IDBObjectStore.prototype.delete = () => {}));
        await press(page, 'Save');
        await expect.poll(count).toBe(before + 1);

        expect(await hasStoredDraft(page)).toBe(true);
        await page.goto(table === 'booking' ? '/' : link);
        if (table !== 'booking') await expect(field(page, label)).toHaveValue('');
        else await expect(page.getByRole('heading', { name: /^(Unfinished|Today)/ })).toHaveText([/^Today/]);
    });
}

test('unfinished bookings wait on Home, and a new one starts clean', async ({ page, signIn, stored }) => {
    await signIn(page);
    await press(page, 'Add booking');
    await fillBooking(page, {
        name: 'First Caller',
        phone: '9600000006',
        day: TODAY,
        headcount: 300,
        package: 'Festive',
        advance: 9000,
    });
    await press(page, 'Go back');
    await press(page, 'Add booking');
    await expect(field(page, 'Advance')).toHaveValue('');
    await fillBooking(page, { name: 'Second Caller' });
    await page.goBack();
    await expect(row(page, /^(First|Second) Caller/)).toHaveText([/Sun, 9 May · 300 plates/, /Second Caller/]);

    await press(page, 'Discard: Second Caller');
    await press(dialog(page), 'Discard');
    await page.reload();
    await row(page, /^(First|Second) Caller/).click();
    await expect(field(page, 'Advance')).toHaveValue('9000');
    await button(page, 'Save').evaluate((save) => [save.click(), save.click()]);
    await expect(page).toHaveURL(/bookings\/[0-9a-f-]{36}$/);
    await expect
        .poll(async () => (await stored()).customer_payment.filter(({ amount }) => amount === 9000))
        .toHaveLength(1);
    await press(page, 'Go back');
    await expect(page.getByRole('heading', { name: 'Unfinished bookings' })).toBeHidden();
});

test('leaving a changed edit asks, by the header’s Back and the browser’s', async ({ page, signIn, stored }) => {
    const saved = async () => (await stored()).customer.find(({ id }) => id === CUSTOMERS.kale.id).name;
    await signIn(page, `/customers/${CUSTOMERS.kale.id}`);
    await press(page, 'Edit customer');
    await type(page, 'Name', 'Abandoned');
    await page.goBack();
    await press(dialog(page), 'Back');
    await expect(page).toHaveURL(/edit$/);
    await press(page, 'Go back');
    await press(dialog(page), 'Discard');

    await press(page, 'Edit customer');
    await expect(field(page, 'Name')).toHaveValue('Meera Kale');
    await type(page, 'Name', 'Meera S. Kale');
    await page.goBack();
    await press(dialog(page), 'Save');
    await expect(page).toHaveURL(`/customers/${CUSTOMERS.kale.id}`);
    await expect.poll(saved).toBe('Meera S. Kale');
});

test('an edit that outlived a kill gives way to what has changed since', async ({ page, signIn, seed, stored }) => {
    const { id } = BOOKINGS.dinner;
    const [menuPackage] = (await stored()).package;
    await seed({ booking: [{ id, package_id: menuPackage.id }] });
    await signIn(page, `/bookings/${id}/edit`);
    await fillBooking(page, { day: '2027-05-12', headcount: 90 });
    await expect.poll(() => hasStoredDraft(page)).toBe(true);
    await page.waitForTimeout(400);
    await seed({ booking: [{ id, event_date: '2027-05-25' }] });
    await page.goto(`/bookings/${id}`);
    await expect(page.getByText('25 May').first()).toBeVisible();
    await page.getByRole('button', { name: 'Edit booking' }).click();
    await expect(page.getByText('has been changed or deleted since')).toBeVisible();
    await saveBooking(page);
    await expect
        .poll(async () => (await stored()).booking.find((one) => one.id === id))
        .toMatchObject({ event_date: '2027-05-25', headcount: 90 });
});

test('an expense typed before midnight is still there the next day, on its own day', async ({
    page,
    signIn,
    setToday,
}) => {
    await signIn(page, '/expenses/new');
    await type(page, 'Amount', '750');
    await expect.poll(() => hasStoredDraft(page)).toBe(true);
    await setToday(page, '2027-05-10');
    await page.reload();
    await expect(field(page, 'Amount')).toHaveValue('750');
    await expect(row(page, /^Date: Sunday, 9 May/)).toBeVisible();
});

test('drafts that 1.1.0 stored open: a booking from a calendar day, and a recipe that erases no line', async ({
    page,
    account,
    seed,
    signIn,
    stored,
}) => {
    const [category_id, menu_item_id, rice, oil] = [1, 2, 3, 4].map(() => randomUUID());
    await seed({
        category: [{ id: category_id, name_en: 'Rice' }],
        menu_item: [{ id: menu_item_id, category_id, name_en: 'Pulao', price_per_plate: 100 }],
        ingredient: [
            { id: rice, name_en: 'Rice', unit: 'kg' },
            { id: oil, name_en: 'Oil', unit: 'L' },
        ],
        recipe_line: [{ menu_item_id, ingredient_id: oil, qty_per_100: 2 }],
    });
    await signIn(page);
    const drafts = {
        'booking/new/2027-05-25/': {
            id: randomUUID(),
            customer_name: 'Half typed',
            customer_phone: '9600000006',
            headcount: '150',
            added_ids: [menu_item_id],
        },
        [`recipe/${menu_item_id}`]: { lines: [{ ingredient_id: rice, qty_per_100: '12' }] },
    };
    await page.evaluate(
        async ([ownerId, byKey]) => {
            const opening = indexedDB.open('catering-business-manager');
            await new Promise((resolve) => (opening.onsuccess = resolve));
            const writing = opening.result.transaction('cache', 'readwrite');
            for (const [key, draft] of Object.entries(byKey))
                writing.objectStore('cache').put(JSON.stringify(draft), `owner/${ownerId}/draft/${key}`);
            await new Promise((resolve) => (writing.oncomplete = resolve));
        },
        [account.owner_id, drafts],
    );

    await page.reload();
    await row(page, /^Half typed.*25 May · 150 plates/).click();
    const id = await saveBooking(page);
    await page.goto(`/menu/items/${menu_item_id}/recipe`);
    await press(page, 'Save');
    await expect
        .poll(async () => (await stored()).recipe_line.map(({ qty_per_100 }) => qty_per_100).sort())
        .toEqual([12, 2]);
    expect((await stored()).booking.find((one) => one.id === id)).toMatchObject({
        event_date: '2027-05-25',
        headcount: 150,
    });
});
