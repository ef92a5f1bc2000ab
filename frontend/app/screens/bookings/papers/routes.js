export default [{ name: 'Paper', path: 'bookings/:bookingId/paper', load: () => require('./PaperPage.js').default }];
