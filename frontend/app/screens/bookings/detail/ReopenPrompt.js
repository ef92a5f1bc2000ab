import { TABLES } from '@catering/domain/records/tables.js';
import { reopenBooking } from '../../../commands/bookingStatus.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import FormField from '../../../forms/FormField.js';
import FormPrompt from '../../../forms/FormPrompt.js';
import usePromptForm from '../../../forms/usePromptForm.js';

const { event_date } = TABLES.booking.fields;

export default function ReopenPrompt({ booking, onClose }) {
    const { t } = useLanguage();
    const form = usePromptForm({
        fields: { event_date },
        record: booking,
        commandOf: (values) => reopenBooking({ id: booking.id, ...values }),
        onClose,
    });
    const title = t('detail.move.reopen');

    return (
        <FormPrompt form={form} title={title} text={t('detail.reopenText')} saveTitle={title} onClose={onClose}>
            <FormField form={form} name="event_date" label={t('common.date')} />
        </FormPrompt>
    );
}
