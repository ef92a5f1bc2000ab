export default [{ name: 'More', load: () => require('./MorePage.js').default }];
