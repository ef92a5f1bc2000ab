import { dayOf } from '@catering/domain/values/day.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { hardAccount, linksTo } from '../../tests/support/hardAccount.js';
import { PUSHED_ROUTES, TAB_ROUTES } from '../app/navigation/routes.js';
import { createAccount, followLink, signIn } from './support/phone.js';

const topTitle = async () => (await screen.findAllByRole('heading'))[0];

test('every screen opens by its link', async () => {
    const rows = hardAccount(dayOf(new Date()));
    await signIn(await createAccount(rows));
    await screen.findByText(rows.settings[0].business_name);
    for (const route of [...PUSHED_ROUTES, ...TAB_ROUTES]) {
        await followLink(linksTo(route, rows)[0]);
        expect(await topTitle()).toBeOnTheScreen();
        expect(screen.UNSAFE_queryAllByType(route.load()).length).toBeGreaterThan(0);
        expect([route.name, screen.queryByText(/could not open|This is not here/)]).toEqual([route.name, null]);
        if (!TAB_ROUTES.includes(route)) fireEvent.press(screen.getByLabelText('Go back'));
    }
}, 600_000);

test('a denied camera says why it is needed, and offers the gallery and typing', async () => {
    requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await signIn(await createAccount(), '/menu/upload');
    fireEvent.press(await screen.findByLabelText('Take a photo'));
    expect(await screen.findByText(/needs the camera only to photograph/)).toBeOnTheScreen();
    for (const way of ['Choose from gallery', 'Type a dish instead', 'Open phone settings'])
        expect(screen.getByLabelText(way)).toBeOnTheScreen();
    expect(launchCameraAsync).not.toHaveBeenCalled();
});
