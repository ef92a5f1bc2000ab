/** The routes that are tabs, in order. The bar is drawn before their screens have loaded, so their links are here. */
export const TABS = [
    { name: 'Home', path: '', icon: 'home', titleKey: 'home.title' },
    { name: 'Calendar', path: 'calendar', icon: 'calendar', titleKey: 'calendar.title' },
    { name: 'Bookings', path: 'bookings', icon: 'list-unordered', titleKey: 'bookings.title' },
    { name: 'Menu', path: 'menu', icon: 'book', titleKey: 'menu.title' },
    { name: 'More', path: 'more', icon: 'apps', titleKey: 'more.title' },
];
