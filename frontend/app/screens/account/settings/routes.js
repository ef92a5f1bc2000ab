export default [
    { name: 'Settings', path: 'settings', load: () => require('./SettingsPage.js').default },
    { name: 'Business', path: 'settings/business', load: () => require('./BusinessPage.js').default },
    { name: 'Export', path: 'settings/export', load: () => require('./ExportPage.js').default },
];
