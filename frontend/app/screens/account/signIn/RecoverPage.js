import { NEW_PASSWORD } from '@catering/domain/records/credentials.js';
import { name, required } from '@catering/domain/records/fields.js';
import { recoverAccount } from '../../../commands/session.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import FormField from '../../../forms/FormField.js';
import CredentialsPage from './CredentialsPage.js';
import useCredentialsForm from './useCredentialsForm.js';

const FIELDS = { recovery_code: required(name()), password: NEW_PASSWORD };

export default function RecoverPage() {
    const { t } = useLanguage();
    const form = useCredentialsForm(FIELDS, recoverAccount);

    return (
        <CredentialsPage form={form} title={t('auth.forgot')} submitTitle={t('auth.setPassword')} links={[]}>
            <FormField
                form={form}
                name="recovery_code"
                label={t('auth.recoveryCode')}
                hint={t('auth.recoveryCodeHint')}
                autoCapitalize="characters"
                autoCorrect={false}
            />
            <FormField form={form} name="password" isNew label={t('auth.newPassword')} onSubmitEditing={form.submit} />
        </CredentialsPage>
    );
}
