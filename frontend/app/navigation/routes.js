import account from '../screens/account/routes.js';
import ai from '../screens/ai/routes.js';
import auth from '../screens/auth/routes.js';
import bookingDetail from '../screens/bookingDetail/routes.js';
import bookingForm from '../screens/bookingForm/routes.js';
import bookings from '../screens/bookings/routes.js';
import calendar from '../screens/calendar/routes.js';
import customers from '../screens/customers/routes.js';
import dues from '../screens/dues/routes.js';
import expenses from '../screens/expenses/routes.js';
import godown from '../screens/godown/routes.js';
import home from '../screens/home/routes.js';
import ingredients from '../screens/ingredients/routes.js';
import kirana from '../screens/kirana/routes.js';
import menu from '../screens/menu/routes.js';
import more from '../screens/more/routes.js';
import papers from '../screens/papers/routes.js';
import payments from '../screens/payments/routes.js';
import reports from '../screens/reports/routes.js';
import settings from '../screens/settings/routes.js';
import staff from '../screens/staff/routes.js';
import sync from '../screens/sync/routes.js';
import vendors from '../screens/vendors/routes.js';

// A route is { name, path, load, tab? }. Screens load on first use, which also lets tests read this list in plain Node.
// A parameter such as :bookingId is named after its table. A tab is { icon, titleKey }, in the order of this list.

export const SIGNED_OUT_ROUTES = auth;

const signedIn = [
    home,
    calendar,
    bookings,
    menu,
    more,
    bookingForm,
    bookingDetail,
    payments,
    papers,
    customers,
    dues,
    ingredients,
    kirana,
    vendors,
    staff,
    godown,
    expenses,
    reports,
    ai,
    settings,
    account,
    sync,
].flat();

export const TAB_ROUTES = signedIn.filter((route) => route.tab);
export const PUSHED_ROUTES = signedIn.filter((route) => !route.tab);
