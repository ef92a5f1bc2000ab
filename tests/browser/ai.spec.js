import { cannedEngine } from '../support/engines.js';
import { wallPicture } from '../support/menuPictures.js';
import { button, dialog, field, press, row, type } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { pickPhoto } from './support/photoSteps.js';
import { riceKitchen } from './support/riceKitchen.js';

const { ids, rows: KITCHEN } = riceKitchen();
const RECIPE = `/menu/items/${ids.dish}/recipe`;
const withDish = (name_en) => ({ ...KITCHEN, menu_item: [{ ...KITCHEN.menu_item[0], name_en }] });

test.describe('the review of a long menu', () => {
    const many = Array.from({ length: 197 }, (_, at) => ({ name_en: `Dish ${at}`, veg: true }));
    const categories = [
        {
            name: 'Rice dishes',
            items: [
                { name_en: 'MASALE BHAT', veg: true },
                { name_en: 'Jeera Rce', price_per_plate: 90, veg: true },
            ],
        },
        { name: 'गोड', items: [{ name_mr: 'श्रीखंड', veg: true }] },
        { name: 'Others', items: many },
    ];
    test.use({ standInOptions: { aiEngines: { menu_upload: cannedEngine({ categories }) } } });

    test('ticks, edits and rejects, survives a reload, and saves only what is ticked', async ({
        page,
        seed,
        signIn,
        stored,
    }) => {
        await seed(KITCHEN);
        await signIn(page, '/menu/upload');
        await pickPhoto(page, await wallPicture());
        await expect(page.getByRole('checkbox', { name: /MASALE BHAT.*Already on your menu/ })).not.toBeChecked();
        await expect(button(page, 'Save 199 dishes')).toBeVisible();
        expect(await page.getByRole('checkbox').count()).toBeLessThan(100);
        await page.getByRole('checkbox', { name: /^Others/ }).click();
        await press(page, 'Correct: Jeera Rce');
        await type(page, 'Name in English', 'Jeera Rice');
        await press(page, 'Done');
        await expect(page.getByRole('checkbox', { name: /Jeera Rice/ })).toBeChecked();
        await page.reload();
        await expect(button(page, 'Save 2 dishes')).toBeVisible();
        expect((await stored()).menu_item).toHaveLength(1);

        await press(page, 'Save 2 dishes');
        await expect(row(page, /Jeera Rice.*₹90/)).toBeVisible();
        await expect.poll(async () => (await stored()).menu_item.length).toBe(3);
        expect((await stored()).category.map(({ name_mr }) => name_mr).sort()).toEqual(['गोड', 'भात']);
    });
});

test('a photo with no menu cannot be read', async ({ page, signIn }) => {
    await signIn(page, '/menu/upload');
    await pickPhoto(page, await wallPicture());
    await expect(page.getByRole('alert')).toContainText('Could not read menu', { timeout: 60_000 });
});

test("a suggested recipe asks before it replaces one, reuses the owner's rice in grams, and saves as edited", async ({
    page,
    seed,
    signIn,
    stored,
}) => {
    await seed({ ...KITCHEN, ingredient: [{ id: ids.rice, name_mr: 'तांदूळ', unit: 'g' }] });
    await signIn(page, RECIPE);
    await press(page, 'AI ingredients');
    await press(dialog(page), 'Back');
    await expect(field(page, 'तांदूळ')).toHaveValue('12');
    await press(page, 'AI ingredients');
    await press(dialog(page), 'Replace');
    await expect(field(page, 'तांदूळ')).toHaveValue(/^\d000$/);
    expect((await stored()).recipe_line).toHaveLength(1);

    await type(page, 'Oil', '1.25');
    await press(page, 'Save');
    await expect.poll(async () => (await stored()).recipe_line.length).toBeGreaterThan(3);
    const { ingredient, recipe_line } = await stored();
    expect(ingredient).toHaveLength(recipe_line.length);
    expect(
        recipe_line.find((line) => line.ingredient_id === ingredient.find(({ name_en }) => name_en === 'Oil').id)
            .qty_per_100,
    ).toBe(1.25);
});

test('a near miss says that it is an estimate and from what, and an unknown dish says so', async ({
    page,
    seed,
    signIn,
}) => {
    await seed({ ...withDish('Baby corn butter masala'), recipe_line: [] });
    await signIn(page, RECIPE);
    await press(page, 'AI ingredients');
    await expect(page.getByText(/Only an estimate, made from the recipe for \w+ butter masala/i)).toBeVisible();
    await seed({ menu_item: withDish('Zzqx').menu_item });
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Zzqx' })).toBeVisible();
    await press(page, 'AI ingredients');
    await expect(page.getByRole('alert')).toContainText('no recipe for a dish of this name');
});

test('the 31st request of a day gets the limit message', async ({ page, request, account, seed, signIn }) => {
    await seed(KITCHEN);
    const job = {
        headers: { authorization: `Bearer ${account.token}` },
        data: { kind: 'ingredients', payload: { name_en: 'Poha' } },
    };
    await signIn(page, RECIPE);
    for (let count = 0; count < 30; count++) expect((await request.post('/ai/jobs', job)).status()).toBe(202);
    await press(page, 'AI ingredients');
    await expect(page.getByRole('alert')).toContainText('30 AI requests');
});
