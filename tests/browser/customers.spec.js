import { expect, test } from './support/fixtures.js';
import { BOOKINGS, cardsOn, CUSTOMERS, SEASON, TODAY, venuesOf } from './support/smallSeason.js';

test.use({ today: TODAY });

test.beforeEach(async ({ page, signIn, seed }) => {
    await seed(SEASON);
    await signIn(page, '/customers');
});

const button = (page, name) => page.getByRole('button', { name });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const rowsOn = (page) => button(page, /\d{5} \d{5}/);

test('customers are sorted, show what they owe, and are found across scripts', async ({ page }) => {
    await expect(rowsOn(page)).toHaveText([
        /Anil Joshi.*2 bookings.*₹45,000/,
        /bharat Deshmukh/,
        /Meera Kale/,
        /सुनीता पाटील.*₹1,30,000/,
    ]);
    await field(page, 'Search').fill('patil');
    await expect(rowsOn(page)).toHaveText([/सुनीता पाटील/]);
    await field(page, 'Search').fill('094000-00004');
    await expect(rowsOn(page)).toHaveText([/Meera Kale/]);
});

test("a customer's page has both phones, notes, the balance, bookings and payments", async ({ page }) => {
    await button(page, 'सुनीता पाटील').click();
    await expect(button(page, 'Call 91000 00001')).toBeVisible();
    await expect(button(page, 'Call 92000 00002')).toBeVisible();
    await expect(page.getByText('No onion or garlic')).toBeVisible();
    await expect(page.getByText(/^Total of orders₹2,40,000Received₹1,10,000To collect₹1,30,000/)).toBeVisible();
    await expect(cardsOn(page)).toHaveText(venuesOf('reception', 'wedding', 'haldi', 'paidUp'));

    await page.getByRole('tab', { name: 'Payments' }).click();
    await expect(button(page, /Received|Voided/)).toHaveText([/₹7,000Voided/, /UPI · Haldi₹1,00,000/, /₹10,000/]);
});

test('money kept on cancelling is shown, and is not due', async ({ page }) => {
    await button(page, 'Meera Kale').click();
    await expect(page.getByText(/Received₹20,000Of that, kept on cancelling₹20,000To collect₹0/)).toBeVisible();
});

test("a customer is added and edited, but never with another's number", async ({ page, stored }) => {
    await button(page, 'Add customer').click();
    await field(page, 'Name').fill('Ravi Shinde');
    await field(page, 'Phone').fill('+91 92000 00002');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('This number already belongs to सुनीता पाटील.');
    await field(page, 'Phone').fill('९६०००००००६');
    await button(page, 'Save').click();
    await expect(button(page, 'Call 96000 00006')).toBeVisible();

    await button(page, 'Edit customer').click();
    await field(page, 'Second number').fill('9300000003');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('This number already belongs to Anil Joshi.');
    await field(page, 'Second number').fill('9700000007');
    await button(page, 'Save').click();
    await expect(button(page, 'Call 97000 00007')).toBeVisible();
    await expect
        .poll(async () => (await stored()).customer.filter(({ name }) => name === 'Ravi Shinde'))
        .toMatchObject([{ phone: '9600000006', alt_phone: '9700000007' }]);
});

test('a customer can be deleted only when nothing links to them', async ({ page }) => {
    await button(page, 'Anil Joshi').click();
    await button(page, 'Delete customer').click();
    await expect(page.getByRole('dialog')).toContainText('2 bookings');
    await page.getByRole('dialog').getByRole('button').click();
    await button(page, 'Go back').click();

    await button(page, 'bharat Deshmukh').click();
    await button(page, 'Delete customer').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    await expect(rowsOn(page)).toHaveText([/Anil Joshi/, /Meera Kale/, /सुनीता पाटील/]);

    await page.goto(`/customers/${CUSTOMERS.deshmukh.id}`);
    await expect(page.getByText('This is not here')).toBeVisible();
});

test('a booking starts from the customer', async ({ page }) => {
    await button(page, 'Meera Kale').click();
    await button(page, 'Add booking').click();
    await expect(page).toHaveURL(`/bookings/new?customerId=${CUSTOMERS.kale.id}`);
});

test('two records of one person are merged, and separated again', async ({ page }) => {
    await button(page, 'Anil Joshi').click();
    await button(page, 'Edit customer').click();
    await button(page, 'Merge with another customer').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Meera Kale' }).click();
    await expect(page.getByRole('dialog')).toContainText('one customer, with 5 bookings');
    await page.getByRole('dialog').getByRole('button', { name: 'Merge' }).click();
    await expect(button(page, 'Call 94000 00004')).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Bookings (5)' })).toBeVisible();

    await button(page, 'Edit customer').click();
    await button(page, 'Separate: Meera Kale').click();
    await expect(page.getByRole('tab', { name: 'Bookings (2)' })).toBeVisible();
    await expect(button(page, 'Call 94000 00004')).toBeHidden();
});

test('a booking’s form corrects its customer, and makes no second one', async ({ page, stored }) => {
    await page.goto(`/bookings/${BOOKINGS.dinner.id}/edit`);
    await button(page, 'Correct name or number').click();
    await field(page, 'Phone').fill('9300000033');
    await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
    await expect(page.getByText('93000 00033')).toBeVisible();

    await button(page, 'Change the customer').click();
    await field(page, 'Customer name').fill('Anil V. Joshi');
    await field(page, 'Phone').fill('9300000033');
    await button(page, 'Change the name to “Anil V. Joshi”').click();
    await expect
        .poll(async () => (await stored()).customer.filter(({ name }) => name.includes('Joshi')))
        .toMatchObject([{ id: CUSTOMERS.joshi.id, name: 'Anil V. Joshi', phone: '9300000033' }]);
});

test('the form says when more customers match than it shows, and takes one from the contacts', async ({
    page,
    seed,
}) => {
    await seed({
        customer: ['Asha', 'Baban', 'Chhaya', 'Dilip'].map((first, at) => ({
            name: `${first} Pawar`,
            phone: `980000000${at}`,
        })),
    });
    await page.addInitScript(() => {
        navigator.contacts = {
            select: async () => [{ name: ['Ravi Shinde'], tel: ['+91 96000 00006', '097000-00007'] }],
        };
    });
    await page.goto('/bookings/new');
    await button(page, 'From contacts').click();
    await button(page, '97000 00007').click();
    await expect(field(page, 'Customer name')).toHaveValue('Ravi Shinde');
    await expect(field(page, 'Phone')).toHaveValue('97000 00007');

    await field(page, 'Customer name').fill('pawar');
    await button(page, 'Show all 4').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Dilip Pawar' }).click();
    await expect(page.getByText('98000 00003')).toBeVisible();
});

test('an address, a GSTIN and a language are folded away until used', async ({ page, stored }) => {
    await page.goto(`/customers/${CUSTOMERS.kale.id}/edit`);
    await expect(field(page, 'GSTIN')).toBeHidden();
    await button(page, 'Address, GSTIN, language').click();
    await field(page, 'GSTIN').fill('27aapfu0939f1zx');
    await page.getByRole('radio', { name: 'मराठी' }).click();
    await button(page, 'Save').click();
    await expect(field(page, 'GSTIN')).toBeFocused();
    await field(page, 'GSTIN').fill('27aapfu0939f1zv');
    await button(page, 'Save').click();
    await expect
        .poll(async () => (await stored()).customer.find(({ id }) => id === CUSTOMERS.kale.id))
        .toMatchObject({ gstin: '27AAPFU0939F1ZV', language: 'mr' });
});

test('a customer’s page leads to one payment, the statement and an old balance', async ({ page }) => {
    await button(page, 'Anil Joshi').click();
    for (const name of ['Record payment', 'Send statement', 'Add an old balance']) {
        const home = page.url();
        await button(page, name).click();
        await expect(page).not.toHaveURL(home);
        await expect(page).toHaveURL(new RegExp(CUSTOMERS.joshi.id));
        await button(page, 'Go back').click();
        await expect(page).toHaveURL(home);
    }
});
