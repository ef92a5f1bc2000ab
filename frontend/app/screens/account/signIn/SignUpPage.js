import { LIMITS } from '@catering/domain/values/limits.js';
import { signUp } from '../../../commands/session.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { NEW_PASSWORD } from '@catering/domain/records/credentials.js';
import FormField from '../../../forms/FormField.js';
import CredentialsPage from './CredentialsPage.js';
import useCredentialsForm from './useCredentialsForm.js';

export default function SignUpPage({ navigation }) {
    const { t } = useLanguage();
    const form = useCredentialsForm({ password: NEW_PASSWORD }, signUp);
    const links = [{ title: t('auth.toSignIn'), onPress: () => navigation.replace('SignIn') }];

    return (
        <CredentialsPage form={form} title={t('auth.signUpTitle')} submitTitle={t('auth.signUp')} links={links}>
            <FormField
                form={form}
                name="password"
                isNew
                label={t('auth.password')}
                hint={t('auth.passwordHint', { min: LIMITS.passwordMin })}
                onSubmitEditing={form.submit}
            />
        </CredentialsPage>
    );
}
