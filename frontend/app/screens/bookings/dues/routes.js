export default [
    { name: 'Dues', path: 'dues', load: () => require('./DuesPage.js').default },
    { name: 'OldBalance', path: 'dues/old', load: () => require('./OldBalancePage.js').default },
];
