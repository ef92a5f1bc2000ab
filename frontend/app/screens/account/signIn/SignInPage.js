import { signIn } from '../../../commands/session.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { PASSWORD } from '@catering/domain/records/credentials.js';
import FormField from '../../../forms/FormField.js';
import CredentialsPage from './CredentialsPage.js';
import useCredentialsForm from './useCredentialsForm.js';

export default function SignInPage({ navigation }) {
    const { t } = useLanguage();
    const form = useCredentialsForm({ password: PASSWORD }, signIn);
    const links = [
        { title: t('auth.forgot'), onPress: () => navigation.navigate('Recover') },
        { title: t('auth.toSignUp'), onPress: () => navigation.replace('SignUp') },
    ];

    return (
        <CredentialsPage form={form} title={t('auth.signInTitle')} submitTitle={t('auth.signIn')} links={links}>
            <FormField form={form} name="password" label={t('auth.password')} onSubmitEditing={form.submit} />
        </CredentialsPage>
    );
}
