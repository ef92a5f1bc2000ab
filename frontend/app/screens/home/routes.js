export default [{ name: 'Home', load: () => require('./HomePage.js').default }];
