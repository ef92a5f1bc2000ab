import { useDispatch } from 'react-redux';
import { signIn } from '../../../commands/session.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useSignIn } from '../../../store/hooks.js';
import { PASSWORD } from '@catering/domain/records/credentials.js';
import FormFault from '../../../forms/FormFault.js';
import FormField from '../../../forms/FormField.js';
import useTypedForm from '../../../forms/useTypedForm.js';

export default function SignInAgain() {
    const { t } = useLanguage();
    const dispatch = useDispatch();
    const { email } = useSignIn();
    const form = useTypedForm({
        fields: { password: PASSWORD },
        onSave: ({ password }) => dispatch(signIn({ email, password })),
    });

    return (
        <Panel title={t('sync.badge.expired')} icon="sign-in">
            <Words>{t('sync.expired', { email })}</Words>
            <FormField form={form} name="password" label={t('auth.password')} onSubmitEditing={form.submit} />
            <FormFault form={form} />
            <PillButton title={t('auth.signIn')} onPress={form.submit} />
        </Panel>
    );
}
