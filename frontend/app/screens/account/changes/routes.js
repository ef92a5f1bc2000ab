export default [{ name: 'Sync', path: 'changes', load: () => require('./SyncPage.js').default }];
