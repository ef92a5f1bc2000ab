export default [
    { name: 'Reports', path: 'reports', load: () => require('./ReportsPage.js').default },
    { name: 'Receipts', path: 'reports/payments', load: () => require('./ReceiptsPage.js').default },
    { name: 'Bills', path: 'reports/bills', load: () => require('./BillsPage.js').default },
];
