export default [{ name: 'Dues', path: 'dues', load: () => require('./DuesPage.js').default }];
