import jsQR from 'jsqr';
import sharp from 'sharp';
import { extractImages, getDocumentProxy } from 'unpdf';
import { expect, test } from './support/fixtures.js';
import { button, dialog, field, press, shown, type } from './support/controls.js';
import { BOOKINGS, CUSTOMERS, SEASON, TODAY } from './support/smallSeason.js';

test.use({ today: TODAY });
test.beforeEach(({ seed }) => seed(SEASON));

/** Keeps what the app hands to a chat app or the share sheet, in `window.handedOver`. */
const catchHandOvers = (page) =>
    page.addInitScript(() => {
        window.handedOver = [];
        window.open = (link) => window.handedOver.push(link);
        navigator.canShare = () => true;
        navigator.share = async ({ files: [file] }) =>
            window.handedOver.push({ name: file.name, bytes: [...new Uint8Array(await file.arrayBuffer())] });
    });

async function handedOver(page) {
    await page.waitForFunction(() => window.handedOver.length > 0);
    return page.evaluate(() => window.handedOver.pop());
}

test("a quotation goes to the customer's number, and its language and total are remembered", async ({
    page,
    signIn,
    seed,
    stored,
}) => {
    await catchHandOvers(page);
    await signIn(page, `/bookings/${BOOKINGS.haldi.id}/paper`);
    await expect(page.getByText('Total: ₹3,10,000')).toBeVisible();
    await page.getByRole('radio', { name: 'मराठी' }).click();
    await press(page, 'Venue and other words');
    await press(dialog(page), 'Save');
    await expect(shown(page, /ठिकाण.*: ग्रीन लॉन्स/)).toBeVisible();

    await press(page, 'WhatsApp');
    const chat = new URL(await handedOver(page));
    expect([chat.protocol, chat.searchParams.get('phone')]).toEqual(['whatsapp:', '919100000001']);
    expect(chat.searchParams.get('text')).toContain('₹3,10,000*');
    await press(page, 'SMS');
    expect(decodeURIComponent(await handedOver(page))).toMatch(/^sms:\+919100000001\?body=Annapurna Caterers\n[^*]+$/);

    const sent = async () => (await stored()).booking_log?.find(({ kind }) => kind === 'quotation_sent');
    await expect.poll(sent).toMatchObject({ to: 310_000 });
    await seed({ booking: [{ ...BOOKINGS.reception, manual_total: 90_000 }] });
    await page.goto(`/customers/${CUSTOMERS.patil.id}/statement`);
    await expect(shown(page, 'बाकी रक्कम: ₹1,30,000')).toBeVisible();
    await page.goto(`/bookings/${BOOKINGS.wedding.id}`);
    await expect(shown(page, /said ₹3,10,000. The total is now ₹3,20,000/)).toBeVisible();
});

test("the business's details reach a PDF that a phone's browser shares offline", async ({
    page,
    signIn,
    server,
    seed,
}) => {
    const category_id = crypto.randomUUID();
    const dishes = Array.from({ length: 108 }, (_, at) => ({
        id: crypto.randomUUID(),
        category_id,
        name_mr: `श्रीखंड ${at}`,
    }));
    await seed({
        category: [{ id: category_id, name_mr: 'गोड पदार्थ' }],
        menu_item: dishes,
        booking_item: dishes.map(({ id }) => ({ booking_id: BOOKINGS.wedding.id, menu_item_id: id })),
    });
    await catchHandOvers(page);
    await signIn(page, `/bookings/${BOOKINGS.haldi.id}/paper`);
    await page.getByRole('radio', { name: 'मराठी' }).click();
    server.fail('dropRequest');
    await press(page, 'Business details');
    await press(page, 'Use “अन्नपूर्णा केटरर्स”');
    await press(page, 'Start from the usual terms');
    await press(page, 'UPI, FSSAI and GST');
    await type(page, 'UPI ID', 'Annapurna @bank');
    await type(page, 'GSTIN', '27 aaaaa 0000 a1z5');
    await press(page, 'Logo and quotations');
    const choosing = page.waitForEvent('filechooser');
    await press(page, 'Choose a logo');
    const buffer = await sharp('frontend/app/assets/thali.svg').resize(1200).png().toBuffer();
    await (await choosing).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
    await expect(button(page, 'Remove the logo')).toBeVisible();
    await press(page, 'Save');
    await expect(field(page, 'GSTIN')).toHaveAttribute('aria-invalid', 'true');
    await type(page, 'GSTIN', '27 aaaaa 0000 a1z2');
    await press(page, 'Save');
    await expect(shown(page, 'जीएसटी क्रमांक: 27AAAAA0000A1Z2')).toBeVisible();

    // The tap has worn off by the time that this PDF is made.
    await page.evaluate(() => Object.defineProperty(navigator.userActivation, 'isActive', { value: false }));
    await press(page, 'PDF');
    await expect(shown(page, 'Tap PDF again')).toBeVisible();
    await press(page, 'PDF');
    const { name, bytes } = await handedOver(page);
    expect(name).toMatch(/^कोटेशन .* सुनीता पाटील\.pdf$/);
    const pdf = await getDocumentProxy(new Uint8Array(bytes));
    expect(pdf.numPages).toBe(2);
    const [{ data, width, height, channels }] = await extractImages(pdf, pdf.numPages);
    const pixels = await sharp(data, { raw: { width, height, channels } }).ensureAlpha().raw().toBuffer();
    expect(jsQR(new Uint8ClampedArray(pixels), width, height).data).toBe(
        'upi://pay?pa=annapurna@bank&pn=Annapurna%20Caterers&cu=INR',
    );
});

test("a rate card, a day's sheet and a month's statement open from their links", async ({ page, signIn, seed }) => {
    await seed({ package: [{ name: 'Silver', price_per_plate: 250 }] });
    await signIn(page, '/menu/rate-card');
    await expect(shown(page, 'Silver: ₹250 a plate')).toBeVisible();
    await page.goto('/calendar/sheet?day=2027-05-21');
    await expect(shown(page, 'Wedding: 500 plates')).toBeVisible();
    await expect(button(page, 'WhatsApp')).toBeHidden();
    await page.goto(`/customers/${CUSTOMERS.joshi.id}/statement`);
    await page.getByRole('radio', { name: 'This month' }).click();
    await expect(shown(page, 'Earlier balance: ₹30,000')).toBeVisible();
    await expect(shown(page, 'Balance at the end of the period: ₹45,000')).toBeVisible();
});

test('typed text stays text', async ({ page, signIn, seed }) => {
    const id = crypto.randomUUID();
    await seed({ booking: [{ ...BOOKINGS.farOff, id, venue: '<b>A&B</b>' }] });
    await signIn(page, `/bookings/${id}/paper`);
    await expect(page.getByText('Venue: <b>A&B</b>')).toBeVisible();
});

test('there is no reminder when nothing is due', async ({ page, signIn }) => {
    await signIn(page, `/bookings/${BOOKINGS.paidUp.id}/paper?kind=reminder`);
    await expect(page.getByText('Nothing is due on this booking')).toBeVisible();
});

test('without a share sheet the PDF is printed in the bundled font, offline, with typed text as typed', async ({
    page,
    server,
    signIn,
    seed,
}) => {
    const id = crypto.randomUUID();
    await seed({ booking: [{ ...BOOKINGS.farOff, id, venue: '<b>श्री&B</b>' }] });
    await signIn(page, `/bookings/${id}/paper`);
    server.fail('dropRequest');
    await press(page, 'PDF');
    const paper = page.locator('iframe').contentFrame().locator('body');
    await expect(paper).toContainText('<b>श्री&B</b>');
    const fonts = () =>
        page
            .locator('iframe')
            .evaluate((frame) => [...frame.contentDocument.fonts].map(({ family, status }) => `${family} ${status}`));
    await expect.poll(fonts).toEqual(['Mukta loaded', 'Mukta loaded']);
});
