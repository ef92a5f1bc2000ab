import { day, money, required } from '@catering/domain/records/fields.js';
import { nextInstalmentOf } from '@catering/domain/rules/instalment.js';
import { balanceOf } from '@catering/domain/rules/occasion.js';
import { clearInstalment, setInstalment } from '../../../commands/instalment.js';
import PillButton from '../../../components/PillButton.js';
import FormField from '../../../forms/FormField.js';
import FormPrompt from '../../../forms/FormPrompt.js';
import usePromptForm from '../../../forms/usePromptForm.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import useAction from '../../../pages/useAction.js';
import { useRecords } from '../../../store/hooks.js';

const FIELDS = { amount: required(money()), on: required(day()) };

export default function InstalmentPrompt({ booking, onClose }) {
    const { t } = useLanguage();
    const act = useAction();
    const records = useRecords();
    const instalment = nextInstalmentOf(records, booking);
    const form = usePromptForm({
        fields: FIELDS,
        record: instalment,
        commandOf: (values) => setInstalment({ ...values, bookingId: booking.id }),
        onClose,
    });

    async function remove() {
        if (await act(clearInstalment({ bookingId: booking.id }), t('common.saved'))) onClose();
    }

    return (
        <FormPrompt form={form} title={t('instalment.title')} text={t('instalment.text')} onClose={onClose}>
            <FormField
                form={form}
                name="amount"
                label={t('payments.amount')}
                hint={t('payments.payBalance', { amount: balanceOf(records, booking).due })}
            />
            <FormField form={form} name="on" label={t('instalment.day')} />
            {instalment && <PillButton compact variant="link" title={t('instalment.remove')} onPress={remove} />}
        </FormPrompt>
    );
}
