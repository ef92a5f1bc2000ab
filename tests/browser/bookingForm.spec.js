import { randomUUID } from 'node:crypto';
import { chooseDay, fillBooking, liveTotal, saveBooking, toggleDishes, typeIn } from './support/bookingSteps.js';
import { button, dialog, field } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

test.use({ today: '2027-05-09' });

const DAY = '2027-05-20';
const [customer_id, category_id, package_id, booking_id, rice, poli, jalebi, papad] = Array.from({ length: 8 }, () =>
    randomUUID(),
);
const dish = (id, name_en, price_per_plate) => ({ id, category_id, name_en, price_per_plate });
const ACCOUNT = {
    customer: [{ id: customer_id, name: 'सुनील पाटील', phone: '9100000001' }],
    category: [{ id: category_id, name_en: 'Meals' }],
    menu_item: [
        dish(rice, 'Rice', 250),
        dish(poli, 'Puran Poli', 60),
        dish(jalebi, 'Jalebi', 40),
        dish(papad, 'Papad', 0),
    ],
    package: [{ id: package_id, name: 'Festive', price_per_plate: 400 }],
    package_item: [rice, poli].map((menu_item_id) => ({ id: randomUUID(), package_id, menu_item_id })),
    booking: [{ id: booking_id, customer_id, event_date: DAY, headcount: 200, venue: 'Shubham Hall' }],
    // Agreed before the dish rose to 250.
    booking_item: [{ id: randomUUID(), booking_id, menu_item_id: rice, price_per_plate: 200 }],
};
const NEW_CUSTOMER = { name: 'Asha More', phone: '9100000002' };
const FILLED = { ...NEW_CUSTOMER, day: DAY, headcount: 100, package: 'Festive' };

const alerts = (page) => page.getByRole('alert');

/** What the server holds once the booking has reached it. */
async function synced(stored, id) {
    await expect.poll(async () => (await stored()).booking?.some((row) => row.id === id)).toBe(true);
    const rows = await stored();
    const own = (table) => (rows[table] ?? []).filter((row) => row.booking_id === id);
    return {
        rows,
        booking: rows.booking.find((row) => row.id === id),
        dishIds: own('booking_item')
            .map((row) => row.menu_item_id)
            .sort(),
        payments: own('customer_payment'),
    };
}

test('a blank account takes its first booking in one go', async ({ page, signIn, stored }) => {
    await signIn(page, '/bookings/new');
    await fillBooking(page, { ...NEW_CUSTOMER, day: DAY, headcount: '३५०' });
    await button(page, 'Add dish').click();
    await field(page, 'Dish name').fill('श्रीखंड');
    await field(page, 'Price per plate').fill('२५०');
    await dialog(page)
        .getByRole('button', { name: /Shrikhand/ })
        .click();
    await button(dialog(page), 'Save').click();
    await expect(liveTotal(page)).toContainText('Total ₹87,500');
    await expect(dialog(page)).toBeHidden();

    const { rows, booking, dishIds } = await synced(stored, await saveBooking(page));
    expect(booking).toMatchObject({ headcount: 350, event_date: DAY, status: 'enquiry' });
    expect(rows.category).toMatchObject([{ name_en: 'Main course' }]);
    expect(rows.menu_item).toMatchObject([
        { id: dishIds[0], name_en: 'Shrikhand', name_mr: 'श्रीखंड', price_per_plate: 250 },
    ]);
    expect(rows.customer).toMatchObject([NEW_CUSTOMER]);
});

test.describe('with a menu and a customer', () => {
    test.beforeEach(({ seed }) => seed(ACCOUNT));

    test("a returning customer's package booking with an advance takes at most 12 taps", async ({
        page,
        signIn,
        stored,
    }) => {
        await signIn(page);
        let taps = 0;
        async function tap(control, text) {
            taps += 1;
            await control.click();
            if (text) await page.keyboard.type(text);
        }
        await tap(button(page, 'Add booking'));
        await tap(field(page, 'Customer name'), 'patil');
        await tap(page.getByRole('button', { name: /^\W*सुनील पाटील 91000 00001/ }));
        await tap(button(page, 'Date: Choose'));
        await tap(dialog(page).getByRole('button', { name: '25 May 2027' }));
        await tap(field(page, 'Headcount'), '500');
        await tap(page.getByRole('radio', { name: 'Wedding' }));
        await tap(page.getByRole('radio', { name: 'Festive' }));
        await tap(field(page, 'Advance'), '50,000');
        await tap(page.getByRole('radio', { name: 'UPI' }));
        await tap(button(page, 'Save'));
        await expect(page).toHaveURL(/\/bookings\/[0-9a-f-]{36}$/);
        expect(taps).toBeLessThanOrEqual(12);

        const { booking, payments } = await synced(stored, page.url().slice(-36));
        expect(booking).toMatchObject({ customer_id, package_id, package_price: 400, event_type: 'wedding' });
        expect(payments).toMatchObject([{ amount: 50000, mode: 'upi', date: '2027-05-09' }]);
        await button(page, 'Go back').click();
        await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
    });

    test('a known number, a busy day and an earlier venue are offered', async ({ page, signIn, stored }) => {
        await signIn(page, '/bookings/new');
        await fillBooking(page, { name: 'Sunil', phone: '+91 91000 00001' });
        await expect(page.getByText('You already know this number')).toBeVisible();
        await button(page, 'Date: Choose').click();
        await dialog(page).getByRole('button', { name: '20 May 2027, Enquiry' }).click();
        await expect(page.getByText('1 other event that day · 200 plates')).toBeVisible();
        await typeIn(page, 'Venue', 'शुभम');
        await button(page, 'Shubham Hall').click();
        await fillBooking(page, { headcount: 100, package: 'Festive' });

        const { rows, booking } = await synced(stored, await saveBooking(page));
        expect(booking).toMatchObject({ customer_id, venue: 'Shubham Hall' });
        expect(rows.customer).toHaveLength(1);
    });

    test('the form says which price is in force, and what goes uncharged', async ({ page, signIn, stored }) => {
        await signIn(page, '/bookings/new');
        await fillBooking(page, { ...NEW_CUSTOMER, day: DAY, headcount: 500, dishes: ['Jalebi', 'Papad'] });
        await expect(page.getByText("Sum of the dishes' prices")).toBeVisible();
        await expect(page.getByText('No price, so counted as nothing: Papad.')).toBeVisible();

        await fillBooking(page, { package: 'Festive' });
        await toggleDishes(page, ['Papad']);
        await expect(liveTotal(page)).toContainText('Total ₹2,00,000');
        await expect(page.getByText('₹40 a plate is not charged')).toBeVisible();
        await button(page, 'Set the rate to ₹440').click();
        await expect(liveTotal(page)).toContainText('Total ₹2,20,000');

        await fillBooking(page, { manualTotal: 'Rs. 1,25,000/-', extra: 1000 });
        await fillBooking(page, { discount: '12,5' });
        await expect(liveTotal(page)).toHaveText('Check the amounts to see the total.');
        await fillBooking(page, { discount: 2000 });
        await expect(liveTotal(page)).toContainText('Total ₹1,24,000');
        await expect(liveTotal(page)).toBeInViewport();
        await expect(page.getByText('Not used while there is an agreed total.')).toBeVisible();
        expect((await synced(stored, await saveBooking(page))).dishIds).toEqual([rice, poli, jalebi].sort());
    });

    test('errors stand by their fields, Save moves to the first, and each goes when mended', async ({
        page,
        signIn,
    }) => {
        await signIn(page, '/bookings/new?day=soon&customerId=nobody');
        await typeIn(page, 'Advance', 5);
        await button(page, 'Save').click();
        await expect(alerts(page)).toHaveCount(5);
        await expect(field(page, 'Customer name')).toBeFocused();
        await expect(field(page, 'Customer name')).toBeInViewport();

        await fillBooking(page, { customer: 'सुनील', day: DAY, headcount: 1, package: 'Festive', discount: 500 });
        await button(page, 'Save').click();
        await expect(alerts(page)).toHaveText(['The discount cannot be more than the subtotal, ₹400.']);
        await fillBooking(page, { headcount: 10 });
        await expect(alerts(page)).toHaveCount(0);
    });

    test('an old event is entered as completed, with its money on its own day', async ({ page, signIn, stored }) => {
        await signIn(page, '/bookings/new');
        await fillBooking(page, { ...FILLED, day: '2027-04-10', received: 40000 });
        await button(page, 'Save').click();
        await expect(alerts(page)).toContainText('This day has passed.');
        await fillBooking(page, { status: 'Completed' });

        const { booking, payments } = await synced(stored, await saveBooking(page));
        expect(booking.status).toBe('completed');
        expect(payments).toMatchObject([{ amount: 40000, date: '2027-04-10' }]);
    });

    test('an old cancelled event needs a reason, and a day to come makes it an enquiry', async ({
        page,
        signIn,
        stored,
    }) => {
        await signIn(page, '/bookings/new');
        await fillBooking(page, { ...FILLED, day: '2027-05-01', status: 'Cancelled' });
        await button(page, 'Save').click();
        await expect(alerts(page)).toHaveText(['Write the reason.']);
        await chooseDay(page, DAY);
        expect((await synced(stored, await saveBooking(page))).booking.status).toBe('enquiry');
    });

    test('an advance above the total asks first', async ({ page, signIn, stored }) => {
        await signIn(page, '/bookings/new');
        await fillBooking(page, { ...FILLED, advance: 45000 });
        await button(page, 'Save').click();
        await expect(dialog(page)).toContainText('₹5,000 more than the balance of ₹40,000');
        await button(dialog(page), 'Back').click();
        await expect(field(page, 'Advance')).toBeFocused();
        const [id] = await Promise.all([saveBooking(page), button(page, 'Yes, record it').click()]);
        expect((await synced(stored, id)).payments).toMatchObject([{ amount: 45000 }]);
    });

    test('an edit keeps the agreed price and shows the old and new total', async ({ page, signIn, stored }) => {
        await signIn(page, `/bookings/${booking_id}/edit`);
        await fillBooking(page, { headcount: 250 });
        await expect(page.getByText('The total was ₹40,000 and is now ₹50,000.')).toBeVisible();
        await button(page, 'Add or drop dishes').click();
        await expect(page.getByRole('checkbox', { name: 'Rice', checked: true })).toContainText('₹200');
        await expect(page.getByRole('checkbox', { name: 'Jalebi' })).toContainText('₹40');
        await button(dialog(page), 'Done').click();
        await fillBooking(page, { manualTotal: 48000 });
        await saveBooking(page);
        await expect
            .poll(async () => (await stored()).booking)
            .toMatchObject([{ headcount: 250, manual_total: 48000 }]);

        await page.goto(`/bookings/${booking_id}/edit`);
        await fillBooking(page, { headcount: 300 });
        await expect(page.getByText('The total stays ₹48,000')).toBeVisible();
    });

    test('Book again keeps the agreed prices, and Add a function joins the occasion', async ({
        page,
        signIn,
        stored,
    }) => {
        await signIn(page, `/bookings/new?copyOf=${booking_id}`);
        await expect(liveTotal(page)).toContainText('Total ₹40,000');
        await expect(page.getByText('A plate: ₹200 here, ₹250 today.')).toBeVisible();
        await button(page, "Use today's prices").click();
        await expect(liveTotal(page)).toContainText('Total ₹50,000');
        await expect(button(page, 'Date: Choose')).toBeVisible();

        await page.goto(`/bookings/new?functionOf=${booking_id}`);
        await button(page, 'Haldi').click();
        await fillBooking(page, { day: '2027-05-19', headcount: 50, package: 'Festive' });
        const { booking } = await synced(stored, await saveBooking(page));
        expect(booking).toMatchObject({ customer_id, occasion_id: booking_id, function_name: 'Haldi' });
    });

    test('the sheet draws few of 300 dishes, finds any, and adds one that is missing', async ({
        page,
        signIn,
        seed,
    }) => {
        await seed({ menu_item: Array.from({ length: 300 }, (_, at) => dish(randomUUID(), `Sabzi ${at + 100}`, 10)) });
        await signIn(page, '/bookings/new');
        await fillBooking(page, { headcount: 10, dishes: ['Sabzi 399'] });
        await button(page, 'Add or drop dishes').click();
        await expect(page.getByRole('checkbox', { name: 'Jalebi' })).toBeVisible();
        expect(await dialog(page).getByRole('checkbox').count()).toBeLessThan(100);

        await field(page, 'Search').fill('Modak');
        await button(page, 'Add “Modak” as a new dish').click();
        await field(page, 'Price per plate').fill('35');
        await button(dialog(page), 'Save').click();
        await expect(page.getByRole('checkbox', { name: 'Modak' })).toBeChecked();
        await expect(liveTotal(page)).toContainText('Total ₹450');
    });
});
