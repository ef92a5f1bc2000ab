const form = () => require('./CallNotePage.js').default;

export default [
    { name: 'Calls', path: 'calls', load: () => require('./CallsPage.js').default },
    { name: 'NewCallNote', path: 'calls/new', load: form },
    { name: 'CallNote', path: 'calls/:callNoteId', load: form },
];
