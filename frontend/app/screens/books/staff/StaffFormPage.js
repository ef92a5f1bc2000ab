import { useLanguage } from '../../../i18n/useLanguage.js';
import RecordFormPage from '../../../forms/RecordFormPage.js';
import { newStaffForm } from './inputs.js';

export default function StaffFormPage({ route, navigation }) {
    const { t } = useLanguage();
    const id = route.params?.staffId;
    const form = newStaffForm(t);
    const editing = id && {
        title: t('staff.edit'),
        inputs: [...form.inputs, { name: 'active', label: t('staff.active'), hint: t('staff.activeHint') }],
        onDeleted: () => navigation.popTo('StaffList'),
    };
    return <RecordFormPage table="staff" id={id} {...form} {...editing} />;
}
