import { useLanguage } from '../../../i18n/useLanguage.js';
import SignOutButton from '../security/SignOutButton.js';
import GatePage from './GatePage.js';

export default function UpdateGate() {
    const { t } = useLanguage();
    return (
        <GatePage icon="download" title={t('sync.update')} hint={t('errors.update_required')}>
            <SignOutButton variant="link" compact icon={null} />
        </GatePage>
    );
}
