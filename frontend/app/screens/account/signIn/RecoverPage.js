import { EMAIL, NEW_PASSWORD } from '@catering/domain/records/credentials.js';
import { name, required } from '@catering/domain/records/fields.js';
import { useDispatch } from 'react-redux';
import { recoverAccount } from '../../../commands/session.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import FormField from '../../../forms/FormField.js';
import useTypedForm from '../../../forms/useTypedForm.js';
import CredentialsPage from './CredentialsPage.js';

const FIELDS = { email: EMAIL, recovery_code: required(name()), password: NEW_PASSWORD };

export default function RecoverPage() {
    const { t } = useLanguage();
    const dispatch = useDispatch();
    const form = useTypedForm({ fields: FIELDS, onSave: (values) => dispatch(recoverAccount(values)) });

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
