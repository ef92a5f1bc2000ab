import { TABLES } from '@catering/domain/records/tables.js';
import { balanceOf } from '@catering/domain/rules/occasion.js';
import { PAYMENT_FIELDS } from '@catering/domain/rules/payments.js';
import { functionsForStep } from '@catering/domain/rules/statusChanges.js';
import { cancelBooking } from '../../../commands/bookingStatus.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import FormField from '../../../forms/FormField.js';
import FormPrompt from '../../../forms/FormPrompt.js';
import usePromptForm from '../../../forms/usePromptForm.js';
import useAskingAboutPayment from '../payments/useAskingAboutPayment.js';
import ScopeField from './ScopeField.js';

const FIELDS = {
    reason: TABLES.booking.fields.cancel_reason,
    amount: { ...PAYMENT_FIELDS.amount, required: false },
    mode: PAYMENT_FIELDS.mode,
};

export default function CancelPrompt({ booking, onClose }) {
    const { t } = useLanguage();
    const asking = useAskingAboutPayment();
    const records = useRecords();
    const functions = functionsForStep(records, booking, 'cancel', useToday());
    const { paid } = balanceOf(records, booking);
    const form = usePromptForm({
        fields: FIELDS,
        extras: { all: false },
        commandOf: ({ all, reason, ...refund }) => asking(cancelBooking)({ id: booking.id, all, reason, refund }),
        onClose,
    });

    return (
        <FormPrompt
            form={form}
            variant="danger"
            title={t('detail.cancelTitle')}
            saveTitle={t('detail.move.cancel')}
            onClose={onClose}
        >
            <ScopeField form={form} booking={booking} functions={functions} />
            <FormField form={form} name="reason" label={t('detail.cancelReason')} />
            {paid > 0 && (
                <>
                    <FormField
                        form={form}
                        name="amount"
                        label={t('detail.refundNow')}
                        hint={t('payments.held', { amount: paid })}
                    />
                    <FormField
                        form={form}
                        name="mode"
                        label={t('payments.mode')}
                        titleOf={(mode) => t(`mode.${mode}`)}
                    />
                </>
            )}
        </FormPrompt>
    );
}
