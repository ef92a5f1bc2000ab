import common from './common.js';
import format from './format.js';
import values from './values.js';
import forms from './forms.js';
import server from './server.js';
import sync from './sync.js';
import auth from './auth.js';
import account from './account.js';
import settings from './settings.js';
import more from './more.js';
import home from './home.js';
import install from './install.js';
import calendar from './calendar.js';
import calls from './calls.js';
import bookings from './bookings.js';
import bookingRules from './bookingRules.js';
import bookingForm from './bookingForm.js';
import bookingDetail from './bookingDetail.js';
import history from './history.js';
import balance from './balance.js';
import payments from './payments.js';
import customers from './customers.js';
import dues from './dues.js';
import papers from './papers.js';
import sender from './sender.js';
import business from './business.js';
import menu from './menu.js';
import ingredients from './ingredients.js';
import kirana from './kirana.js';
import vendors from './vendors.js';
import staff from './staff.js';
import godown from './godown.js';
import expenses from './expenses.js';
import reports from './reports.js';
import exporting from './exporting.js';
import photos from './photos.js';
import ai from './ai.js';

export default {
    ...common,
    ...format,
    ...values,
    ...forms,
    ...server,
    ...sync,
    ...auth,
    ...account,
    ...settings,
    ...more,
    ...home,
    ...install,
    ...calendar,
    ...calls,
    ...bookings,
    ...bookingRules,
    ...bookingForm,
    ...bookingDetail,
    ...history,
    ...balance,
    ...payments,
    ...customers,
    ...dues,
    ...papers,
    ...sender,
    ...business,
    ...menu,
    ...ingredients,
    ...kirana,
    ...vendors,
    ...staff,
    ...godown,
    ...expenses,
    ...reports,
    ...exporting,
    ...photos,
    ...ai,
};
