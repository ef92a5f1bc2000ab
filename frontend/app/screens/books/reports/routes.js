export default [
    { name: 'Reports', path: 'reports', load: () => require('./ReportsPage.js').default },
    { name: 'Receipts', path: 'reports/payments', load: () => require('./ReceiptsPage.js').default },
];
