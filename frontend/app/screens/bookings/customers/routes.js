const form = () => require('./CustomerFormPage.js').default;

export default [
    { name: 'Customers', path: 'customers', load: () => require('./CustomersPage.js').default },
    { name: 'NewCustomer', path: 'customers/new', load: form },
    { name: 'Customer', path: 'customers/:customerId', load: () => require('./CustomerPage.js').default },
    { name: 'EditCustomer', path: 'customers/:customerId/edit', load: form },
];
