export default [{ name: 'Account', path: 'settings/account', load: () => require('./AccountPage.js').default }];
