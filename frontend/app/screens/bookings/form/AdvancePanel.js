import { advanceDayOf, dueAfterAdvance, joinedOccasion } from '@catering/domain/rules/readDraft.js';
import FactRow from '../../../components/FactRow.js';
import TickField from '../../../components/fields/TickField.js';
import Panel from '../../../components/Panel.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import FormField from '../../../forms/FormField.js';
import ConfirmsFunctions from '../payments/ConfirmsFunctions.js';

export default function AdvancePanel({ form, draft, reading }) {
    const { t, format } = useLanguage();
    const today = useToday();
    const { isConfirmed, enquiries } = joinedOccasion(useRecords(), draft.joins);

    const { values } = reading;
    const isOld = !!values.event_date && values.event_date < today;
    const isPaid = values.advance > 0;
    const due = dueAfterAdvance(draft, reading);
    const statusTick = isConfirmed ? (
        <FormField
            form={form}
            name="is_undecided"
            as={TickField}
            label={t('bookingForm.undecided')}
            hint={t(draft.is_undecided ? 'bookingForm.staysEnquiry' : 'bookingForm.joinsConfirmed')}
        />
    ) : (
        <TickField
            label={t('bookingForm.confirmedAnyway')}
            value={draft.status === 'confirmed'}
            onChange={(isTicked) => form.setValue('status', isTicked ? 'confirmed' : 'enquiry')}
        />
    );

    return (
        <Panel title={t('bookingForm.payment')} icon="download">
            <FormField
                form={form}
                name="advance"
                label={isOld ? t('bookingForm.received') : t('bookingForm.advance')}
                hint={isOld || isConfirmed ? null : t('bookingForm.advanceHint')}
                onBlur={form.checkOnLeaving('advance')}
            />
            {!isPaid && !isOld && statusTick}
            {isPaid && (
                <>
                    <FormField
                        form={form}
                        name="advance_mode"
                        label={t('bookingForm.advanceMode')}
                        titleOf={(mode) => t(`mode.${mode}`)}
                    />
                    <FormField
                        form={form}
                        name="advance_date"
                        label={t('bookingForm.advanceDate')}
                        value={advanceDayOf(values, today)}
                        optional={false}
                        onChange={(day) => form.setValue('advance_date', day, { shouldValidate: true })}
                    />
                    {enquiries.length > 0 && (
                        <FormField form={form} name="leave_out" as={ConfirmsFunctions} enquiries={enquiries} />
                    )}
                    {due !== null && (
                        <FactRow weight="strong" label={t('bookingForm.stillDue')} value={format.money(due)} />
                    )}
                </>
            )}
        </Panel>
    );
}
