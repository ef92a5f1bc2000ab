import { screen } from '@testing-library/react-native';
import { createAccount, killApp, openApp, setOnline, signIn } from './support/phone.js';

test('the app opens at a link, signs in, and is still signed in when restarted offline', async () => {
    await signIn(await createAccount({ settings: [{ business_name: 'Ruchkar Caterers' }] }), '/settings');
    expect(await screen.findByText('Ruchkar Caterers')).toBeOnTheScreen();

    await setOnline(false);
    killApp();
    await openApp('/settings');
    expect(await screen.findByText('Ruchkar Caterers')).toBeOnTheScreen();
});
