export default [{ name: 'MenuUpload', path: 'menu/upload', load: () => require('./MenuUploadPage.js').default }];
