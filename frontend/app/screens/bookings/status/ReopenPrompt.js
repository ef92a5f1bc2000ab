import { TABLES } from '@catering/domain/records/tables.js';
import { reopenBooking } from '../../../commands/bookingStatus.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import FormPrompt from '../../../forms/FormPrompt.js';
import usePromptForm from '../../../forms/usePromptForm.js';
import MoveFields from './MoveFields.js';

const { event_date } = TABLES.booking.fields;

export default function ReopenPrompt({ booking, onClose }) {
    const { t } = useLanguage();
    const form = usePromptForm({
        fields: { event_date },
        record: booking,
        extras: { all: false },
        commandOf: (values) => reopenBooking({ id: booking.id, ...values }),
        onClose,
    });
    const title = t('detail.move.reopen');

    return (
        <FormPrompt form={form} title={title} text={t('detail.reopenText')} saveTitle={title} onClose={onClose}>
            <MoveFields form={form} booking={booking} step="reopen" dayLabel={t('common.date')} />
        </FormPrompt>
    );
}
