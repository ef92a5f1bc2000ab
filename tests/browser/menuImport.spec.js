import { engineFrom } from '../support/engines.js';
import { wallPicture } from '../support/menuPictures.js';
import { button, dialog, field, press, row, type } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { pickPhoto } from './support/photoSteps.js';

const CHAT = `Sahyadri Caterers - Menu

*Starters / स्टार्टर्स*
1. Paneer 65 ... Rs. 190
2. Chicken chilli 220
3. Lollipop 240
4. Crispy 150
5. paneer 65
गोड पदार्थ:
१) श्रीखंड - ₹६०/-
२) Basundi ₹400/kg`;

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function paste(page, text) {
    await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
    await field(page, 'List of dishes').press('ControlOrMeta+A');
    await field(page, 'List of dishes').press('ControlOrMeta+V');
    await expect(field(page, 'List of dishes')).toHaveValue(text);
}

test('a pasted list is read offline, asks about what is in doubt, and saves each dish once', async ({
    page,
    context,
    signIn,
    stored,
}) => {
    await signIn(page, '/menu/paste');
    await press(page, 'Read list');
    await expect(page.getByText('There is no dish here')).toBeVisible();
    await context.setOffline(true);
    await paste(page, CHAT);
    await press(page, 'Read list');
    await expect(page.getByText('Line 11: the price is not for a plate')).toBeVisible();
    await press(page, 'Correct: २) Basundi ₹400/kg');
    await type(page, 'Name in English', 'Basundi');
    await dialog(page).getByRole('radio', { name: 'Veg', exact: true }).click();
    await press(page, 'Done');
    await page
        .getByRole('radiogroup', { name: /Crispy/ })
        .getByRole('radio', { name: 'Veg', exact: true })
        .click();
    await press(page, 'Save 6 dishes');
    await expect(dialog(page)).toContainText('Not marked yet: Lollipop.');
    await press(dialog(page), 'Save as non-veg');
    await expect(row(page, /Paneer 65.*₹190/)).toBeVisible();

    await context.setOffline(false);
    await expect.poll(async () => (await stored()).menu_item?.length).toBe(6);
    const { menu_item, category } = await stored();
    expect(menu_item.map((dish) => [dish.name_en ?? dish.name_mr, dish.price_per_plate ?? 0, dish.veg]).sort()).toEqual(
        [
            ['Basundi', 0, true],
            ['Chicken chilli', 220, false],
            ['Crispy', 150, true],
            ['Lollipop', 240, false],
            ['Paneer 65', 190, true],
            ['श्रीखंड', 60, true],
        ],
    );
    expect(category.map(({ name_en, name_mr }) => `${name_en ?? ''}|${name_mr}`).sort()).toEqual([
        'Starters|स्टार्टर्स',
        '|गोड पदार्थ',
    ]);
});

test('1,000 pasted dishes are saved, and a list past the limit is refused', async ({ page, signIn, stored }) => {
    const cells = (count) =>
        [
            'Category\tDish\tRate',
            ...Array.from({ length: count }, (_, at) => `Group ${at % 25}\tDish ${at}\t${at + 1}`),
        ].join('\n');
    await signIn(page, '/menu/paste');
    await paste(page, cells(1501));
    await press(page, 'Read list');
    await expect(page.getByText('Paste up to 1,500 dishes at a time')).toBeVisible();
    await paste(page, cells(1000));
    await press(page, 'Read list');
    await press(page, 'Save 1,000 dishes');
    await expect.poll(async () => (await stored()).menu_item?.length).toBe(1000);
    expect((await stored()).category).toHaveLength(25);
});

test.describe('a slow reading', () => {
    const slowly = engineFrom(async () => {
        await new Promise((resolve) => setTimeout(resolve, 1500));
        return { categories: [{ name: 'Sweets', items: [{ name_en: 'Modak', veg: true }] }] };
    });
    test.use({ standInOptions: { aiEngines: { menu_upload: slowly } } });

    test('is there after leaving the screen and restarting, and is asked for only once', async ({ page, signIn }) => {
        let jobs = 0;
        page.on('request', (request) => (jobs += request.url().endsWith('/ai/jobs')));
        await signIn(page, '/menu/upload');
        const firstQuestion = page.waitForRequest('**/ai/jobs/*');
        await pickPhoto(page, await wallPicture());
        await firstQuestion;
        await press(page, 'Go back');
        await page.goto('/menu/upload');
        await expect(button(page, 'Save 1 dish')).toBeVisible({ timeout: 20_000 });
        expect(jobs).toBe(1);
    });
});
