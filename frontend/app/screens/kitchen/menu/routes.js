const category = () => require('./CategoryPage.js').default;
const dish = () => require('./DishPage.js').default;
const menuPackage = () => require('./PackagePage.js').default;

export default [
    { name: 'Menu', load: () => require('./MenuPage.js').default },
    { name: 'MissingNames', path: 'menu/names', load: () => require('./MissingNamesPage.js').default },
    { name: 'NewCategory', path: 'menu/categories/new', load: category },
    { name: 'Category', path: 'menu/categories/:categoryId', load: category },
    { name: 'NewDish', path: 'menu/items/new', load: dish },
    { name: 'Dish', path: 'menu/items/:menuItemId', load: dish },
    { name: 'NewPackage', path: 'menu/packages/new', load: menuPackage },
    { name: 'Package', path: 'menu/packages/:packageId', load: menuPackage },
];
