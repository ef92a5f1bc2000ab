const load = () => require('./BookingFormPage.js').default;

export default [
    { name: 'NewBooking', path: 'bookings/new', load },
    { name: 'EditBooking', path: 'bookings/:bookingId/edit', load },
];
