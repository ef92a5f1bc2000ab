import { useState } from 'react';
import { changePassword, renewRecoveryCode, signOutOtherPhones } from '../../../commands/account.js';
import { useFeedback } from '../../../components/feedback.js';
import ListRow from '../../../components/ListRow.js';
import Panel from '../../../components/Panel.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import Page from '../../../pages/Page.js';
import useAction from '../../../pages/useAction.js';
import PasswordPrompt from './PasswordPrompt.js';
import RecoveryCodeCard from './RecoveryCodeCard.js';

const promptsIn = (t) => ({
    password: {
        title: t('account.changePassword'),
        text: t('account.changePasswordText'),
        command: changePassword,
        asksForNew: true,
        doneText: t('account.passwordChanged'),
    },
    code: {
        title: t('account.newCode'),
        text: t('account.newCodeText'),
        command: renewRecoveryCode,
        saveTitle: t('account.showCode'),
    },
});

export default function AccountPage() {
    const { t } = useLanguage();
    const { ask } = useFeedback();
    const act = useAction();
    const [open, setOpen] = useState(null);

    async function askToSignOutOthers() {
        const question = {
            title: t('account.signOutOthers'),
            text: t('account.signOutOthersText'),
            confirmTitle: t('account.signOut'),
        };
        if (await ask(question)) await act(signOutOtherPhones(), t('account.signedOutOthers'));
    }

    return (
        <Page title={t('account.safety')}>
            <RecoveryCodeCard />
            <Panel flush>
                <ListRow title={t('account.changePassword')} onPress={() => setOpen('password')} />
                <ListRow
                    title={t('account.newCode')}
                    detail={t('account.newCodeHint')}
                    onPress={() => setOpen('code')}
                />
                <ListRow
                    title={t('account.signOutOthers')}
                    detail={t('account.signOutOthersHint')}
                    onPress={askToSignOutOthers}
                />
            </Panel>
            {open && <PasswordPrompt {...promptsIn(t)[open]} onClose={() => setOpen(null)} />}
        </Page>
    );
}
