export default [
    { name: 'MenuUpload', path: 'menu/upload', load: () => require('./MenuUploadPage.js').default },
    { name: 'MenuPaste', path: 'menu/paste', load: () => require('./MenuPastePage.js').default },
];
