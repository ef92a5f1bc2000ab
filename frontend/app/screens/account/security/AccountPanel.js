import { LIMITS } from '@catering/domain/values/limits.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { deleteAccount } from '../../../commands/session.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useSignIn } from '../../../store/hooks.js';
import PasswordPrompt from './PasswordPrompt.js';
import SignOutButton from './SignOutButton.js';

export default function AccountPanel() {
    const { t } = useLanguage();
    const navigation = useNavigation();
    const { email } = useSignIn();
    const [isDeleting, setDeleting] = useState(false);

    return (
        <Panel title={t('account.title')} icon="person">
            <Words>{email}</Words>
            <PillButton
                variant="outlined"
                icon="shield-lock"
                title={t('account.safety')}
                onPress={() => navigation.navigate('Account')}
            />
            <SignOutButton />
            <PillButton variant="danger" icon="trash" title={t('account.delete')} onPress={() => setDeleting(true)} />
            {isDeleting && (
                <PasswordPrompt
                    variant="danger"
                    title={t('account.delete')}
                    text={t('account.deleteText', { days: LIMITS.backupDays })}
                    command={deleteAccount}
                    saveTitle={t('account.deleteForGood')}
                    doneText={t('account.deleted')}
                    onClose={() => setDeleting(false)}
                />
            )}
        </Panel>
    );
}
