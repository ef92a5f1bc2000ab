export default [
    {
        name: 'More',
        path: 'more',
        tab: { icon: 'apps', titleKey: 'more.title' },
        load: () => require('./MorePage.js').default,
    },
];
