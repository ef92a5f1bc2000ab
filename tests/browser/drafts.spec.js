import { fillBooking } from './support/bookingSteps.js';
import { field, press, type } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { BOOKINGS, SEASON, TODAY } from './support/smallSeason.js';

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

        await page.goto(link);
        await expect(field(page, label)).toHaveValue('');
        expect(await hasStoredDraft(page)).toBe(true);
    });
}
