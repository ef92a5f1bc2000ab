export const nameAndPhone = (t) => [
    { name: 'name', label: t('common.name'), autoCapitalize: 'words' },
    { name: 'phone', label: t('common.phone') },
];

/** ContactButton's `onPick` for a form with those two inputs. */
export const fillFromContact = (form) => (contact) => {
    for (const name of ['name', 'phone']) form.setValue(name, contact[name], { shouldValidate: !!contact[name] });
};
