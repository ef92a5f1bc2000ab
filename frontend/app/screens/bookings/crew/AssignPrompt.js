import { typedFrom } from '@catering/domain/records/readForm.js';
import { TABLES } from '@catering/domain/records/tables.js';
import { assignmentsOf } from '@catering/domain/rules/staffing.js';
import { useWatch } from 'react-hook-form';
import { useStore } from 'react-redux';
import { assignStaff } from '../../../commands/staff.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import { selectRecords } from '../../../store/selectors.js';
import OfferedField from '../../../components/fields/OfferedField.js';
import FormField from '../../../forms/FormField.js';
import FormPrompt from '../../../forms/FormPrompt.js';
import LinkField from '../../../forms/LinkField.js';
import usePromptForm from '../../../forms/usePromptForm.js';
import ClashNotice from './ClashNotice.js';
import { newStaffForm } from '../../books/staff/inputs.js';

const { staff_id, duty, pay } = TABLES.staff_assignment.fields;
const FIELDS = { staff_id, duty, pay };

export default function AssignPrompt({
    booking,
    assignment = null, // the one to change
    onClose,
}) {
    const { t, format } = useLanguage();
    const store = useStore();
    const records = useRecords();
    const form = usePromptForm({
        fields: FIELDS,
        record: assignment,
        commandOf: (values) => assignStaff({ ...values, booking_id: booking.id }),
        onClose,
    });
    const staffId = useWatch({ control: form.control, name: 'staff_id' });
    const isFree = (member) =>
        member.active && !assignmentsOf(records, booking.id).some((one) => one.staff_id === member.id);

    // Read from the store, since someone added a moment ago is not in this render's records.
    function choose(id) {
        const { role, daily_rate } = selectRecords(store.getState()).get('staff', id);
        form.reset(typedFrom(FIELDS, { staff_id: id, duty: format.offered(role), pay: daily_rate }), {
            keepDefaultValues: true,
        });
    }

    return (
        <FormPrompt
            form={form}
            title={assignment ? records.stored('staff', assignment.staff_id).name : t('staff.assign')}
            onClose={onClose}
        >
            {!assignment && (
                <FormField
                    form={form}
                    name="staff_id"
                    as={LinkField}
                    label={t('table.staff')}
                    isOffered={isFree}
                    create={newStaffForm(t)}
                    onChange={choose}
                />
            )}
            <ClashNotice staffId={staffId} booking={booking} />
            <FormField form={form} name="duty" as={OfferedField} label={t('staff.duty')} />
            <FormField form={form} name="pay" label={t('staff.pay')} hint={t('staff.payHint')} />
        </FormPrompt>
    );
}
