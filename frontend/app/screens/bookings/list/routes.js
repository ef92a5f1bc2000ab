export default [
    {
        name: 'Bookings',
        path: 'bookings',
        tab: { icon: 'list-unordered', titleKey: 'bookings.title' },
        load: () => require('./BookingsPage.js').default,
    },
];
