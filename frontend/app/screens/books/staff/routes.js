export default [
    { name: 'StaffList', path: 'staff', load: () => require('./StaffListPage.js').default },
    { name: 'NewStaff', path: 'staff/new', load: () => require('./StaffFormPage.js').default },
    { name: 'Staff', path: 'staff/:staffId', load: () => require('./StaffPage.js').default },
    { name: 'EditStaff', path: 'staff/:staffId/edit', load: () => require('./StaffFormPage.js').default },
];
