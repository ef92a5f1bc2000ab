import { NEW_PASSWORD, PASSWORD } from '@catering/domain/records/credentials.js';
import { useDispatch } from 'react-redux';
import { useFeedback } from '../../../components/feedback.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import FormField from '../../../forms/FormField.js';
import FormPrompt from '../../../forms/FormPrompt.js';
import useTypedForm from '../../../forms/useTypedForm.js';

/** Asks for the password before an account command. Further props are FormPrompt's. */
export default function PasswordPrompt({
    command, // given `{ password, new_password? }`
    asksForNew = false,
    doneText = null,
    onClose,
    ...promptProps
}) {
    const { t } = useLanguage();
    const { toast } = useFeedback();
    const dispatch = useDispatch();
    const form = useTypedForm({
        fields: { password: PASSWORD, ...(asksForNew && { new_password: NEW_PASSWORD }) },
        async onSave(values) {
            await dispatch(command(values));
            onClose();
            if (doneText) toast(doneText);
        },
    });

    return (
        <FormPrompt form={form} onClose={onClose} {...promptProps}>
            <FormField
                form={form}
                name="password"
                label={asksForNew ? t('account.currentPassword') : t('auth.password')}
            />
            {asksForNew && <FormField form={form} name="new_password" isNew label={t('auth.newPassword')} />}
        </FormPrompt>
    );
}
