import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { deleteAccount, signOut } from '../../../commands/session.js';
import { useFeedback } from '../../../components/feedback.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useSignIn, useSyncStatus } from '../../../store/hooks.js';
import useAction from '../../../pages/useAction.js';
import PasswordPrompt from './PasswordPrompt.js';

export default function AccountPanel() {
    const { t } = useLanguage();
    const { ask } = useFeedback();
    const navigation = useNavigation();
    const act = useAction();
    const { email } = useSignIn();
    const waiting = useSyncStatus('waiting');
    const refused = useSyncStatus('refused');

    const [isDeleting, setDeleting] = useState(false);

    async function askToSignOut() {
        const count = waiting + refused;
        const text = count ? t('account.signOutUnsynced', { count }) : t('account.signOutText');
        if (await ask({ title: t('account.signOutTitle'), text, confirmTitle: t('account.signOut') }))
            await act(signOut());
    }

    return (
        <Panel title={t('account.title')} icon="person">
            <Words>{email}</Words>
            <PillButton
                variant="outlined"
                icon="shield-lock"
                title={t('account.safety')}
                onPress={() => navigation.navigate('Account')}
            />
            <PillButton variant="outlined" icon="sign-out" title={t('account.signOut')} onPress={askToSignOut} />
            <PillButton variant="danger" icon="trash" title={t('account.delete')} onPress={() => setDeleting(true)} />
            {isDeleting && (
                <PasswordPrompt
                    variant="danger"
                    title={t('account.delete')}
                    text={t('account.deleteText')}
                    command={deleteAccount}
                    saveTitle={t('account.deleteForGood')}
                    doneText={t('account.deleted')}
                    onClose={() => setDeleting(false)}
                />
            )}
        </Panel>
    );
}
