export const newStaffForm = (t) => ({
    title: t('staff.add'),
    inputs: [
        { name: 'name', label: t('common.name'), autoCapitalize: 'words' },
        { name: 'role', label: t('staff.role'), hint: t('staff.roleHint') },
        { name: 'daily_rate', label: t('staff.dailyRate') },
        { name: 'phone', label: t('common.phone') },
    ],
});
