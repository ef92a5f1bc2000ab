export default [
    { name: 'Godown', path: 'godown', load: () => require('./GodownPage.js').default },
    { name: 'Shelf', path: 'godown/:ingredientId', load: () => require('./ShelfPage.js').default },
];
