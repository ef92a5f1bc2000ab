import account from '../screens/account/routes.js';
import signIn from '../screens/account/signIn/routes.js';
import bookings from '../screens/bookings/routes.js';
import books from '../screens/books/routes.js';
import home from '../screens/home/routes.js';
import kitchen from '../screens/kitchen/routes.js';
import { TABS } from './tabList.js';

// A route is { name, path, load }. Screens load on first use, which also lets tests read this list in plain Node.
// A parameter such as :bookingId is named after its table.

export const SIGNED_OUT_ROUTES = signIn;

const signedIn = [home, bookings, kitchen, books, account].flat();

export const TAB_ROUTES = TABS.map((tab) => ({ ...tab, ...signedIn.find(({ name }) => name === tab.name) }));
export const PUSHED_ROUTES = signedIn.filter(({ name }) => !TABS.some((tab) => tab.name === name));
