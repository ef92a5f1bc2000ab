import { useEffect, useSyncExternalStore } from 'react';
import ButtonRow from '../../components/ButtonRow.js';
import Notice from '../../components/Notice.js';
import PillButton from '../../components/PillButton.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import {
    askToKeepStorage,
    closeInstallOffer,
    install,
    installWay,
    onInstallWayChange,
} from '../../services/homeScreen.js';

/** Offers the home screen until the owner answers, and asks the browser to keep the records. */
export default function InstallOffer() {
    const { t } = useLanguage();
    const way = useSyncExternalStore(onInstallWayChange, installWay);
    useEffect(() => void askToKeepStorage(), []);
    if (!way) return null;

    return (
        <Notice icon="device-mobile" title={t('install.title')} text={t(`install.${way}`)}>
            <ButtonRow>
                <PillButton
                    compact
                    variant="outlined"
                    className="grow"
                    title={way === 'button' ? t('install.decline') : t('common.ok')}
                    onPress={closeInstallOffer}
                />
                {way === 'button' && <PillButton compact className="grow" title={t('install.add')} onPress={install} />}
            </ButtonRow>
        </Notice>
    );
}
