import account from '../screens/account/routes.js';
import signIn from '../screens/account/signIn/routes.js';
import bookings from '../screens/bookings/routes.js';
import books from '../screens/books/routes.js';
import home from '../screens/home/routes.js';
import kitchen from '../screens/kitchen/routes.js';

// A route is { name, path, load, tab? }. Screens load on first use, which also lets tests read this list in plain Node.
// A parameter such as :bookingId is named after its table. A tab is { icon, titleKey }, in the order of this list.

export const SIGNED_OUT_ROUTES = signIn;

const signedIn = [home, bookings, kitchen, books, account].flat();

export const TAB_ROUTES = signedIn.filter((route) => route.tab);
export const PUSHED_ROUTES = signedIn.filter((route) => !route.tab);
