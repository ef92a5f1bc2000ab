import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { button, press, row, type } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { pickPhoto } from './support/photoSteps.js';

const category_id = randomUUID();
const expenseId = randomUUID();
const EXPENSE = {
    expense_category: [{ id: category_id, name: 'Gas' }],
    expense: [{ id: expenseId, category_id, date: '2027-01-05', amount: 2000 }],
};

/** A large, noisy photo taken with the phone on its side, which says where it was taken. */
const cameraPhoto = () =>
    sharp(randomBytes(3200 * 2400 * 3), { raw: { width: 3200, height: 2400, channels: 3 } })
        .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '18/1 31/1 0/1' } })
        .withMetadata({ orientation: 6 })
        .jpeg({ quality: 90 })
        .toBuffer();

const receipt = (page) => page.getByRole('img', { name: 'Receipt photo' });

test('a receipt leaves the phone small, upright and without its location, and opens offline on another', async ({
    page,
    secondPhone,
    server,
    seed,
    signIn,
    stored,
}) => {
    await seed(EXPENSE);
    await signIn(page, `/expenses/${expenseId}`);
    const upload = page.waitForRequest('**/media');
    await pickPhoto(page, await cameraPhoto());
    const sent = (await upload).postDataBuffer();
    const { width, height, exif } = await sharp(sent).metadata();
    expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
    expect(sent.length).toBeLessThanOrEqual(2 * 1024 * 1024);
    await expect(receipt(page)).toBeVisible();
    await press(page, 'Save');
    await expect.poll(async () => (await stored()).expense[0].receipt_key).toBeTruthy();

    await signIn(secondPhone, `/expenses/${expenseId}`);
    await expect(receipt(secondPhone)).toBeVisible();
    server.fail('dropRequest');
    await secondPhone.reload();
    await expect(receipt(secondPhone)).toHaveJSProperty('naturalHeight', 1600);
});

test('offline, a photo says that it needs internet, and the rest of the form saves', async ({
    page,
    server,
    seed,
    signIn,
}) => {
    await seed(EXPENSE);
    await signIn(page, `/expenses/${expenseId}`);
    await type(page, 'Amount', '2500');
    server.fail('dropRequest');
    await pickPhoto(page, Buffer.from('not a picture'));
    await expect(page.getByRole('alert')).toContainText('could not be opened');
    await pickPhoto(
        page,
        await sharp({ create: { width: 40, height: 30, channels: 3, background: 'red' } })
            .png()
            .toBuffer(),
    );
    await expect(page.getByRole('alert')).toContainText('needs internet');
    await press(page, 'Save');
    await expect(button(page, 'Pending sync')).toBeVisible();
    await page.goto('/expenses?month=2027-01');
    await expect(row(page, /Gas.*₹2,500/)).toBeVisible();
});
