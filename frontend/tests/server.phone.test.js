import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { createAccount, killApp, openApp, server } from './support/phone.js';

const TYPED = 'https://books.example.in';

test('sign-in takes a server’s address, which the phone then keeps to', async () => {
    const account = await createAccount();
    const asked = [];
    // No such host exists: the test's server answers in its place.
    const redirect = axios.interceptors.request.use((request) => {
        asked.push(request.baseURL);
        return { ...request, baseURL: server.url };
    });
    await openApp('/sign-in');
    fireEvent.changeText(await screen.findByLabelText('Email'), account.email);
    fireEvent.changeText(screen.getByLabelText('Password'), account.password);
    fireEvent.press(screen.getByRole('button', { name: 'Use another server' }));
    const signInAt = async (address) => {
        fireEvent.changeText(await screen.findByLabelText('Server address'), address);
        fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
    };
    await signInAt('http://books.example.in');
    await screen.findByText(/not secure/);
    await signInAt(' Books.Example.in/sign-in ');
    await screen.findAllByRole('tab');

    killApp();
    const before = asked.length;
    await openApp();
    await waitFor(() => expect(asked.length).toBeGreaterThan(before));
    axios.interceptors.request.eject(redirect);
    expect(new Set(asked)).toEqual(new Set([TYPED]));
});
