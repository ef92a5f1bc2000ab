export default [
    {
        name: 'BookingIngredients',
        path: 'bookings/:bookingId/ingredients',
        load: () => require('./RequirementPage.js').default,
    },
    {
        name: 'BookingKirana',
        path: 'bookings/:bookingId/kirana',
        load: () => require('./BookingKiranaPage.js').default,
    },
    { name: 'Kirana', path: 'kirana', load: () => require('./RangeKiranaPage.js').default },
];
