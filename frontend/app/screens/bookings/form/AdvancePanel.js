import { functionsOf } from '@catering/domain/rules/occasion.js';
import { advanceDayOf } from '@catering/domain/rules/readDraft.js';
import { statusOf } from '@catering/domain/rules/status.js';
import { subtractMoney } from '@catering/domain/values/money.js';
import FactRow from '../../../components/FactRow.js';
import TickField from '../../../components/fields/TickField.js';
import Panel from '../../../components/Panel.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import FormField from '../../../forms/FormField.js';

export default function AdvancePanel({ form, draft, reading: { values, price } }) {
    const { t, format } = useLanguage();
    const records = useRecords();
    const today = useToday();

    const isOld = !!values.event_date && values.event_date < today;
    const isPaid = values.advance > 0;
    const joined = draft.joins && records.get('booking', draft.joins);
    const hasEnquiries = !!joined && functionsOf(records, joined).some((one) => statusOf(records, one) === 'enquiry');
    // A function shares its balance with the rest of its occasion, and a cancelled event has none.
    const showsDue = !joined && values.status !== 'cancelled' && price.total !== null && values.advance <= price.total;

    return (
        <Panel title={t('bookingForm.payment')} icon="download">
            <FormField
                form={form}
                name="advance"
                label={isOld ? t('bookingForm.received') : t('bookingForm.advance')}
                hint={isOld ? null : t('bookingForm.advanceHint')}
                onBlur={form.checkOnLeaving('advance')}
            />
            {!isPaid && !isOld && (
                <TickField
                    label={t('bookingForm.confirmedAnyway')}
                    value={draft.status === 'confirmed'}
                    onChange={(isTicked) => form.setValue('status', isTicked ? 'confirmed' : 'enquiry')}
                />
            )}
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
                    />
                    {hasEnquiries && (
                        <FormField
                            form={form}
                            name="confirmOthers"
                            as={TickField}
                            label={t('bookingForm.confirmOthers')}
                        />
                    )}
                    {showsDue && (
                        <FactRow
                            weight="strong"
                            label={t('bookingForm.stillDue')}
                            value={format.money(subtractMoney(price.total, values.advance))}
                        />
                    )}
                </>
            )}
        </Panel>
    );
}
