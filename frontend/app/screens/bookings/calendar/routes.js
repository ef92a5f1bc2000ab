export default [
    {
        name: 'Calendar',
        path: 'calendar',
        tab: { icon: 'calendar', titleKey: 'calendar.title' },
        load: () => require('./CalendarPage.js').default,
    },
];
