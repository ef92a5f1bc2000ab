import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';
import { Dimensions, Platform, StyleSheet } from 'react-native';
import { readPhoto } from '../app/services/camera.js';
import { createAccount, killApp, openApp, signIn } from './support/phone.js';

// The picture's pixels are native work.
jest.mock('../app/services/camera.js', () => ({
    ...jest.requireActual('../app/services/camera.js'),
    readPhoto: jest.fn(async () => null),
}));

test("a dialog's height is limited in points, on whichever of Paper's views gets the limit", async () => {
    await signIn(await createAccount(), '/settings');
    fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
    const { maxHeight } = StyleSheet.flatten((await screen.findByTestId('modal-surface')).props.style);
    expect(maxHeight).toBe(Dimensions.get('window').height - 32);
});

if (Platform.OS === 'android') {
    test('a photo taken while Android ended the app reaches the form that asked for it, once', async () => {
        await signIn(await createAccount(), '/expenses/new');
        fireEvent.changeText(await screen.findByLabelText('Amount'), '450');
        launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
        fireEvent.press(await screen.findByRole('button', { name: 'Take a photo' }));
        await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());
        await new Promise((resolve) => setTimeout(resolve, 500));
        killApp();

        getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: 'file:///receipt.jpg' }] });
        await openApp();
        expect((await screen.findByLabelText('Amount')).props.value).toBe('450');
        await waitFor(() => expect(readPhoto.mock.calls).toEqual([['file:///receipt.jpg']]));
    });
}
