import OfferedField from '../../../components/fields/OfferedField.js';

export const newStaffForm = (t) => ({
    title: t('staff.add'),
    inputs: [
        { name: 'name', label: t('common.name'), autoCapitalize: 'words' },
        { name: 'role', as: OfferedField, label: t('staff.role'), hint: t('staff.roleHint') },
        { name: 'daily_rate', label: t('staff.dailyRate') },
        { name: 'phone', label: t('common.phone') },
    ],
});
