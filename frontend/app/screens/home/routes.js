export default [
    {
        name: 'Home',
        path: '',
        tab: { icon: 'home', titleKey: 'home.title' },
        load: () => require('./HomePage.js').default,
    },
];
