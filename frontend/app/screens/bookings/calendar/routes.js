export default [{ name: 'Calendar', load: () => require('./CalendarPage.js').default }];
