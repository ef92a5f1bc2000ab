import { functionsForStep } from '@catering/domain/rules/statusChanges.js';
import { confirmBooking } from '../../../commands/bookingStatus.js';
import FormPrompt from '../../../forms/FormPrompt.js';
import usePromptForm from '../../../forms/usePromptForm.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import ScopeField from './ScopeField.js';

export default function ConfirmPrompt({ booking, onClose }) {
    const { t } = useLanguage();
    const functions = functionsForStep(useRecords(), booking, 'confirm', useToday());
    const form = usePromptForm({
        fields: {},
        extras: { all: true },
        commandOf: ({ all }) => confirmBooking({ id: booking.id, all }),
        onClose,
    });
    const title = t('detail.move.confirm');

    return (
        <FormPrompt form={form} title={title} saveTitle={title} onClose={onClose}>
            <ScopeField form={form} booking={booking} functions={functions} />
        </FormPrompt>
    );
}
