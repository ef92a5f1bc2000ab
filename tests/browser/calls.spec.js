import { fillBooking, saveBooking } from './support/bookingSteps.js';
import { button, dialog, field, press, type } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { BOOKINGS, SEASON, TODAY } from './support/smallSeason.js';

test.use({ today: TODAY });

test('a call is noted, comes up on its day, and becomes a booking', async ({
    page,
    seed,
    signIn,
    setToday,
    stored,
}) => {
    await seed({ package: [{ name: 'Festive', price_per_plate: 400 }] });
    await signIn(page);
    await press(page, 'Note a call');
    await type(page, 'Name', 'Ravi Shinde');
    await type(page, 'Phone', '9600000006');
    await type(page, 'Note', 'A wedding in May, about 500');
    await page.getByRole('radio', { name: 'Tomorrow' }).click();
    await press(page, 'Save');
    await expect(button(page, 'All calls (1)')).toBeVisible();
    await expect(button(page, 'Call Ravi Shinde')).toBeHidden();

    await setToday(page, '2027-05-10');
    await page.reload();
    await expect(button(page, 'Call Ravi Shinde')).toBeVisible();
    await press(page, 'Book: Ravi Shinde');
    await expect(field(page, 'Customer name')).toHaveValue('Ravi Shinde');
    await fillBooking(page, { day: '2027-05-28', headcount: 500, package: 'Festive' });
    const booking_id = await saveBooking(page);
    await expect
        .poll(async () => (await stored()).call_note)
        .toMatchObject([{ booking_id, closed_at: expect.any(String) }]);
});

test('a note closes and reopens, and an enquiry whose day has passed is raised until closed', async ({
    page,
    seed,
    signIn,
}) => {
    await seed({
        customer: SEASON.customer,
        booking: [{ ...BOOKINGS.lunch, event_date: '2027-05-01' }],
        call_note: [{ name: 'Only a name' }],
    });
    await signIn(page);
    await press(page, 'All calls (2)');
    await press(page, 'Close: Only a name');
    await press(page, 'Reopen: Only a name');
    await expect(button(page, 'Book: Only a name')).toBeVisible();

    await expect(page.getByRole('button', { name: 'Its day has passed' })).toBeVisible();
    await press(page, 'Close: Meera Kale');
    await dialog(page).getByRole('textbox').first().fill('Went elsewhere');
    await page.goBack();
    await expect(dialog(page)).toContainText('Leave without saving?');
    await press(dialog(page), 'Back');
    await press(dialog(page), 'Cancel booking');
    await expect(page.getByText('Enquiries to follow up')).toBeHidden();
});
