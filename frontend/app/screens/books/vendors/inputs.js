export const newVendorForm = (t) => ({
    title: t('vendors.add'),
    inputs: [
        { name: 'name', label: t('common.name'), autoCapitalize: 'words' },
        { name: 'phone', label: t('common.phone') },
        { name: 'supplies', label: t('vendors.supplies') },
    ],
});
