import FormField from '../../../forms/FormField.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

export default function PaymentInputs({
    form,
    hint = null, // below the amount
    fixedAmount = null, // an element in place of the amount, where that cannot change
    children = null, // what follows from the amount
}) {
    const { t } = useLanguage();
    return (
        <>
            {fixedAmount ?? <FormField form={form} name="amount" label={t('payments.amount')} hint={hint} />}
            {children}
            <FormField form={form} name="mode" label={t('payments.mode')} titleOf={(mode) => t(`mode.${mode}`)} />
            <FormField form={form} name="date" label={t('common.date')} />
            <FormField form={form} name="note" label={t('payments.note')} hint={t('payments.noteHint')} />
        </>
    );
}
