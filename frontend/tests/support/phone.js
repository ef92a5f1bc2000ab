import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../../app/providers/App.js';
import { network } from './device.js';

const { api } = globalThis.outside;

/** This test file's server: `{ url, fail(mode), delay(ms), heal() }`. */
export const { server } = globalThis.outside;

// The spies below would otherwise be taken for fake timers.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';
configure({ asyncUtilTimeout: 15_000 });

// The sync loop lives as long as the app's process, which here outlives the app.
const timers = [jest.spyOn(globalThis, 'setTimeout'), jest.spyOn(globalThis, 'setInterval')];

/** Ends the app as the system would: its screens and timers go, and what it stored stays. */
export function killApp() {
    if (screen.isUnmounted === false) screen.unmount();
    for (const timer of timers) {
        for (const { value } of timer.mock.results) clearTimeout(value);
        timer.mockClear();
    }
    network.listeners.clear();
}

// The real sync loop and forms update the screen in their own time, which React would warn of by the hundred.
beforeEach(() => {
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => {
    killApp();
    server.heal();
});

/** A new account holding `rowsByTable`, with `stored()` for what the server holds of it. */
export async function createAccount(rowsByTable = {}) {
    const account = await api.signUp(server.url);
    await api.pushRecords(account, rowsByTable);
    return { ...account, stored: async () => JSON.parse(JSON.stringify(await api.pullRecords(account))) };
}

/** Starts the real app at one of its links. */
export async function openApp(link = '/') {
    Linking.getInitialURL.mockResolvedValue(`catering:/${link}`);
    render(<App />);
    await screen.findAllByRole('button');
}

/** Taps a link to the app while it is open. */
export async function followLink(link) {
    const listeners = Linking.addEventListener.mock.calls.map(([, listener]) => listener);
    await act(async () => listeners.at(-1)({ url: `catering:/${link}` }));
}

/** Starts the app, signs in through its form and goes to `link`. */
export async function signIn({ email, password }, link = '/') {
    await openApp('/sign-in');
    fireEvent.changeText(await screen.findByLabelText('Email'), email);
    fireEvent.changeText(screen.getByLabelText('Password'), password);
    fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
    await screen.findAllByRole('tab');
    if (link !== '/') await followLink(link);
}

/** Airplane mode: the phone knows that it is offline, and no request arrives. */
export async function setOnline(online) {
    if (online) server.heal();
    else server.fail('dropRequest');
    network.online = online;
    await act(async () => network.listeners.forEach((listener) => listener(network.state())));
}
