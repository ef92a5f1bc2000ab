import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAccount, followLink, signIn } from './support/phone.js';

const type = async (label, text) => fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
const press = async (name) => fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
const sees = async (text) => expect(await screen.findAllByText(text)).not.toHaveLength(0);

async function openAndType(label, text) {
    await press(label);
    await type(label, text);
}

test('a dish at 250 for 200 plates, with 1,000 extra and 2,000 off, is 49,000; 10,000 paid leaves 39,000', async () => {
    const account = await createAccount();
    await signIn(account);
    await followLink('/bookings/new');
    await type('Customer name', 'Asha More');
    await type('Phone', '9100000002');
    await press('Date: Choose');
    await press('Today');
    await type('Headcount', '200');

    await press('Add dish');
    await type('Dish name', 'Thali');
    await type('Price per plate', '250');
    await press('Save');
    await sees('Total ₹50,000');

    await press('Add or drop dishes');
    await press('Remove: Thali');
    fireEvent.press(await screen.findByRole('checkbox', { name: /Thali/, checked: false }));
    await press('Done');

    await press(/Items, parcel/);
    await press('Add an item');
    await press(/Children/);
    await type('Quantity', '9');
    await type('Rate per guest', '100');
    await press('Done');
    await press('More: Children');
    await sees('Total ₹51,000');
    await press(/^\W*Children/);
    await press('Remove');

    await openAndType('Extra charges', '1000');
    await openAndType('Discount', '2000');
    await sees('Total ₹49,000');
    await press('Save');

    await press('Record payment');
    await type('Amount', '10000');
    await press('Save');
    await sees('₹39,000');
    await sees('Confirmed');
    await waitFor(async () =>
        expect(await account.stored()).toMatchObject({
            booking: [{ headcount: 200, extra_charges: 1000, discount: 2000 }],
            booking_item: [{ price_per_plate: 250 }],
            customer_payment: [{ amount: 10000 }],
        }),
    );
}, 120_000);
