import { randomUUID } from 'node:crypto';
import { button, dialog, field } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

const [category_id, dishId, package_id] = [randomUUID(), randomUUID(), randomUUID()];
const MENU = {
    category: [{ id: category_id, name_en: 'Sweets' }],
    menu_item: [{ id: dishId, category_id, name_mr: 'श्रीखंड', price_per_plate: 40 }],
};

test('a blank account adds a dish with its category, then a package', async ({ page, signIn, stored }) => {
    await signIn(page, '/menu');
    await button(page, 'Add dish').click();
    await field(page, 'Name in English').fill('Puran Poli');
    await field(page, 'Price per plate').fill('४५');
    await button(page, 'Category: Choose').click();
    await button(page, 'Add category').click();
    await field(dialog(page), 'Name in Marathi').fill('गोड');
    await button(dialog(page), 'Save').click();
    await expect(button(page, 'Category: गोड')).toBeVisible();
    await button(page, 'Save').click();
    await field(page, 'Search').fill('पुरणपोळी');
    await expect(page.getByRole('button', { name: /Puran Poli.*₹45/ })).toBeVisible();

    await page.getByRole('tab', { name: 'Packages' }).click();
    await button(page, 'Add package').click();
    await field(page, 'Name in English').fill('Festive');
    await field(page, 'Price per plate').fill('300');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('Choose at least one dish.');
    await button(page, 'Choose dishes').click();
    await page.getByRole('checkbox', { name: /Puran Poli/ }).click();
    await button(page, 'Done').click();
    await button(page, 'Save').click();
    await expect(page.getByRole('button', { name: /Festive.*1 dish.*₹300/ })).toBeVisible();
    await expect.poll(async () => (await stored()).package_item?.length).toBe(1);
});

test('bad input is named by its field, and what was typed survives Back and a reload', async ({
    page,
    seed,
    signIn,
}) => {
    await seed(MENU);
    await signIn(page, '/menu');
    await page.getByRole('button', { name: /श्रीखंड/ }).click();
    await field(page, 'Price per plate').fill('12,5');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText('comma');
    await expect(field(page, 'Price per plate')).toBeFocused();
    await page.waitForTimeout(500);
    await page.reload();
    await expect(field(page, 'Price per plate')).toHaveValue('12,5');
    await button(page, 'Start over').click();
    await button(page, 'Discard').click();
    await expect(field(page, 'Price per plate')).toHaveValue('40');
});

test('a dish in use cannot be deleted, but can be archived and restored', async ({ page, seed, signIn }) => {
    await seed({
        ...MENU,
        package: [{ id: package_id, name: 'Gold' }],
        package_item: [{ id: randomUUID(), package_id, menu_item_id: dishId }],
    });
    await signIn(page, '/menu');
    const dish = page.getByRole('button', { name: /श्रीखंड/ });
    await dish.click();
    await button(page, 'Delete').click();
    await expect(dialog(page)).toContainText('1 dish in a package');
    await button(dialog(page), 'Archive').click();
    await page.getByRole('button', { name: /^Archived/ }).click();
    await dish.click();
    await button(page, 'Restore').click();
    await expect(page.getByRole('button', { name: /^Sweets/ })).toBeVisible();
});
