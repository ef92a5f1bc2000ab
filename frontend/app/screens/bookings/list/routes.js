export default [{ name: 'Bookings', load: () => require('./BookingsPage.js').default }];
