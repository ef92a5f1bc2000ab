import { useLanguage } from '../../../i18n/useLanguage.js';
import FormField from '../../../forms/FormField.js';

export default function PaymentInputs({
    form,
    hint = null, // below the amount
    children = null, // shortcuts that fill the amount
}) {
    const { t } = useLanguage();
    return (
        <>
            <FormField form={form} name="amount" label={t('payments.amount')} hint={hint} />
            {children}
            <FormField form={form} name="mode" label={t('payments.mode')} titleOf={(mode) => t(`mode.${mode}`)} />
            <FormField form={form} name="date" label={t('common.date')} />
            <FormField form={form} name="note" label={t('common.note')} />
        </>
    );
}
