export default [
    { name: 'Paper', path: 'bookings/:bookingId/paper', load: () => require('./PaperPage.js').default },
    { name: 'DaySheet', path: 'calendar/sheet', load: () => require('./DaySheetPage.js').default },
    { name: 'RateCard', path: 'menu/rate-card', load: () => require('./RateCardPage.js').default },
    { name: 'KiranaPaper', path: 'kirana/paper', load: () => require('./KiranaPaperPage.js').default },
    {
        name: 'CustomerStatement',
        path: 'customers/:customerId/statement',
        load: () => require('./CustomerStatementPage.js').default,
    },
];
