export default [{ name: 'Booking', path: 'bookings/:bookingId', load: () => require('./BookingPage.js').default }];
