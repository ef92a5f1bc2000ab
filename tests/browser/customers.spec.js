import { expect, test } from './support/fixtures.js';
import { cardsOn, CUSTOMERS, SEASON, TODAY, venuesOf } from './support/smallSeason.js';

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
    await expect(page.getByText(/^Total of orders₹2,40,000Received₹1,10,000To collect₹1,30,000$/)).toBeVisible();
    await expect(cardsOn(page)).toHaveText(venuesOf('reception', 'wedding', 'haldi', 'paidUp'));

    await page.getByRole('tab', { name: 'Payments' }).click();
    await expect(button(page, /Received|Voided/)).toHaveText([/₹7,000Voided/, /UPI · Haldi₹1,00,000/, /₹10,000/]);
});

test('money kept on cancelling is shown, and is not due', async ({ page }) => {
    await button(page, 'Meera Kale').click();
    await expect(page.getByText(/Received₹20,000Of that, kept on cancelling₹20,000To collect₹0$/)).toBeVisible();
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
