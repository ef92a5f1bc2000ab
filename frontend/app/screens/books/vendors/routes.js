export default [
    { name: 'Vendors', path: 'vendors', load: () => require('./VendorsPage.js').default },
    { name: 'NewVendor', path: 'vendors/new', load: () => require('./VendorFormPage.js').default },
    { name: 'Vendor', path: 'vendors/:vendorId', load: () => require('./VendorPage.js').default },
    { name: 'EditVendor', path: 'vendors/:vendorId/edit', load: () => require('./VendorFormPage.js').default },
    { name: 'NewVendorEntry', path: 'vendors/:vendorId/entry', load: () => require('./EntryPage.js').default },
    { name: 'VendorEntry', path: 'vendor-entries/:vendorEntryId', load: () => require('./EntryPage.js').default },
];
