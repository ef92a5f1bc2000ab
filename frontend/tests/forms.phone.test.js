import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { BackHandler, Platform } from 'react-native';
import { createAccount, signIn } from './support/phone.js';

const press = async (name) => fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));

test('a caller is taken from the contacts, and Back asks to save the note', async () => {
    const backs = jest.spyOn(BackHandler, 'addEventListener');
    const account = await createAccount();
    await signIn(account);
    await press('Note a call');
    if (Platform.OS === 'android') {
        requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
        await press('From contacts');
        await screen.findByText(/may not read your contacts/);
        await press('OK');
    }
    presentContactPickerAsync.mockResolvedValueOnce({
        firstName: 'Ravi',
        lastName: 'Shinde',
        phoneNumbers: [{ number: '+91 96000 00006' }, { number: '096000-00006' }],
    });
    await press('From contacts');
    await screen.findByDisplayValue('Ravi Shinde');
    expect(requestPermissionsAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 2 : 0);

    // The navigator's handler is the first to be added.
    if (Platform.OS === 'android') backs.mock.calls[0][1]();
    else await press('Go back');
    await screen.findByText('Save your changes?');
    await press('Save');
    await waitFor(async () =>
        expect((await account.stored()).call_note).toMatchObject([{ name: 'Ravi Shinde', phone: '9600000006' }]),
    );
}, 120_000);
