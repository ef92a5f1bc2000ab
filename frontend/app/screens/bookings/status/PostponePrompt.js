import { TABLES } from '@catering/domain/records/tables.js';
import { postponeBooking } from '../../../commands/bookingStatus.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import FormField from '../../../forms/FormField.js';
import FormPrompt from '../../../forms/FormPrompt.js';
import usePromptForm from '../../../forms/usePromptForm.js';
import MoveFields from './MoveFields.js';

const { event_date, start_time } = TABLES.booking.fields;

export default function PostponePrompt({ booking, onClose }) {
    const { t } = useLanguage();
    const form = usePromptForm({
        fields: { event_date, start_time },
        record: booking,
        extras: { all: true },
        commandOf: (values) => postponeBooking({ id: booking.id, ...values }),
        onClose,
    });

    return (
        <FormPrompt form={form} title={t('detail.move.postpone')} text={t('detail.postponeText')} onClose={onClose}>
            <MoveFields form={form} booking={booking} step="postpone" dayLabel={t('detail.newDate')} />
            <FormField form={form} name="start_time" label={t('detail.time')} />
        </FormPrompt>
    );
}
