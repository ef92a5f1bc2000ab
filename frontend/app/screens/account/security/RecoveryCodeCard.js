import { useDispatch } from 'react-redux';
import { forgetRecoveryCode } from '../../../commands/account.js';
import ButtonRow from '../../../components/ButtonRow.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { copyText, shareText } from '../../../services/sharing';
import { useSignIn } from '../../../store/hooks.js';
import useHandOver from '../../../pages/useHandOver.js';

/** Shows a new recovery code until the owner has kept it. Until then it lies beside the token. */
export default function RecoveryCodeCard() {
    const { t } = useLanguage();
    const dispatch = useDispatch();
    const handOver = useHandOver();
    const { recoveryCode: code, email } = useSignIn();

    if (!code) return null;
    return (
        <Panel title={t('account.codeTitle')} icon="key">
            <Words>{t('account.codeText')}</Words>
            <Words selectable variant="heading" tone="brand" className="text-center">
                {code}
            </Words>
            <ButtonRow>
                <PillButton
                    compact
                    variant="outlined"
                    icon="copy"
                    title={t('common.copy')}
                    onPress={() => handOver(() => copyText(code))}
                    className="grow"
                />
                <PillButton
                    compact
                    variant="outlined"
                    icon="share-android"
                    title={t('common.share')}
                    onPress={() => handOver(() => shareText(t('account.codeMessage', { email, code })))}
                    className="grow"
                />
                <PillButton
                    compact
                    icon="check"
                    title={t('account.codeKept')}
                    onPress={() => dispatch(forgetRecoveryCode())}
                    className="grow"
                />
            </ButtonRow>
        </Panel>
    );
}
