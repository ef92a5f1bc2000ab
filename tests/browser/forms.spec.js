import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { button, dialog, field, press, row, type } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { pickPhoto } from './support/photoSteps.js';

const [category_id, dishId, vendorId] = [randomUUID(), randomUUID(), randomUUID()];

test.beforeEach(({ seed }) =>
    seed({
        category: [{ id: category_id, name_en: 'Sweets' }],
        menu_item: [{ id: dishId, category_id, name_en: 'Puran Poli', price_per_plate: 40 }],
        vendor: [{ id: vendorId, name: 'Ramesh', supplies: 'Milk' }],
    }),
);

test('Save waits for a photo that is still uploading', async ({ page, signIn, stored }) => {
    await signIn(page, `/menu/items/${dishId}`);
    let letThrough;
    const isSaving = new Promise((resolve) => (letThrough = resolve));
    await page.route('**/media', (route) => isSaving.then(() => route.continue()));
    const upload = page.waitForRequest('**/media');
    await pickPhoto(
        page,
        await sharp({ create: { width: 40, height: 30, channels: 3, background: 'red' } })
            .jpeg()
            .toBuffer(),
    );
    await upload;
    await press(page, 'Save');
    await expect(button(page, 'Save')).toHaveAttribute('aria-busy', 'true');
    letThrough();
    await expect.poll(async () => (await stored()).menu_item[0].photo_key).toBeTruthy();
});

test('dishes are added one after another, and a second of one name offers the first', async ({
    page,
    signIn,
    stored,
}) => {
    await signIn(page, '/menu/items/new');
    await type(page, 'Name in English', 'Jalebi');
    await row(page, /^Category: /).click();
    await dialog(page).getByRole('checkbox', { name: 'Sweets' }).click();
    await press(page, 'Save and add another');
    await expect(field(page, 'Name in English')).toHaveValue('');
    await expect(button(page, 'Category: Sweets')).toBeVisible();

    await type(page, 'Name in English', 'puranpoli');
    await press(page, 'Save');
    await expect(dialog(page)).toContainText('Puran Poli · Sweets · ₹40');
    await press(dialog(page), 'Use that one');
    await expect(page).toHaveURL(`/menu/items/${dishId}`);
    await expect
        .poll(async () => (await stored()).menu_item.map(({ name_en }) => name_en).sort())
        .toEqual(['Jalebi', 'Puran Poli']);
});

test('a picker’s new vendor can be the one it has, or a namesake that it tells apart', async ({ page, signIn }) => {
    async function addRamesh(choice) {
        await row(page, /vendor: /i)
            .first()
            .click();
        await press(dialog(page), 'Add vendor');
        await type(dialog(page), 'Name', 'ramesh');
        await type(dialog(page), 'Phone', '9600000006');
        await press(dialog(page), 'Save');
        await press(page, choice);
    }
    await signIn(page, '/ingredients/new');
    await addRamesh('Use that one');
    await expect(row(page, /vendor: Ramesh$/i)).toBeVisible();
    await addRamesh('Keep both');
    await row(page, /vendor: ramesh \(/i).click();
    await expect(dialog(page).getByRole('checkbox')).toHaveCount(2);
    for (const name of ['Ramesh (Milk)', 'ramesh (96000 00006)'])
        await expect(dialog(page).getByRole('checkbox', { name })).toBeVisible();
});

test('deleting a record from its changed form does not ask to save it', async ({ page, signIn, stored }) => {
    await signIn(page, '/menu');
    await row(page, /Puran Poli/).click();
    await type(page, 'Price per plate', '45');
    await press(page, 'Delete');
    await press(dialog(page), 'Delete');
    await expect(page).toHaveURL('/menu');
    await expect.poll(async () => (await stored()).menu_item ?? []).toEqual([]);
});

test('a dish added in place under a name that the booking has stays on it, once', async ({ page, signIn }) => {
    await signIn(page, '/bookings/new');
    await press(page, 'Choose dishes');
    const dish = page.getByRole('checkbox', { name: 'Puran Poli' });
    await dish.click();
    await press(dialog(page), 'Add dish');
    await type(page, 'Dish name', 'puran poli');
    await press(dialog(page), 'Save');
    await press(page, 'Use that one');
    await expect(field(page, 'Dish name')).toBeHidden();
    await expect(dish).toBeChecked();
});
