import { signOut } from '../../../commands/session.js';
import { useFeedback } from '../../../components/feedback.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import useAction from '../../../pages/useAction.js';
import { useSignIn, useSyncStatus } from '../../../store/hooks.js';

/** Its props are PillButton's. */
export default function SignOutButton(props) {
    const { t } = useLanguage();
    const { ask } = useFeedback();
    const act = useAction();
    const { recoveryCode } = useSignIn();
    const count = useSyncStatus('waiting') + useSyncStatus('refused');

    async function askToSignOut() {
        const sentences = [
            recoveryCode && t('account.signOutCode'),
            count > 0 && t('account.signOutUnsynced', { count }),
            t('account.signOutText'),
        ];
        const text = sentences.filter(Boolean).join('\n\n');
        if (await ask({ title: t('account.signOutTitle'), text, confirmTitle: t('account.signOut') }))
            await act(signOut());
    }

    return (
        <PillButton variant="outlined" icon="sign-out" title={t('account.signOut')} onPress={askToSignOut} {...props} />
    );
}
