import { currentSettings } from '@catering/domain/rules/settings.js';
import ListRow from '../../../components/ListRow.js';
import Panel from '../../../components/Panel.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import AccountPanel from '../security/AccountPanel.js';
import Page from '../../../pages/Page.js';
import useLastSynced from '../changes/useLastSynced.js';
import LookPanel from './LookPanel.js';

export default function SettingsPage({ navigation }) {
    const { t } = useLanguage();
    const settings = currentSettings(useRecords());
    const lastSynced = useLastSynced();

    return (
        <Page title={t('settings.title')}>
            <Panel title={t('settings.business')} icon="organization" flush>
                <ListRow
                    title={settings.business_name ?? t('settings.addBusiness')}
                    detail={t('settings.businessHint')}
                    onPress={() => navigation.navigate('Business')}
                />
            </Panel>
            <LookPanel />
            <Panel title={t('settings.data')} icon="database" flush>
                <ListRow title={t('sync.title')} detail={lastSynced} onPress={() => navigation.navigate('Sync')} />
                <ListRow
                    title={t('exporting.title')}
                    detail={t('exporting.hint')}
                    onPress={() => navigation.navigate('Export')}
                />
            </Panel>
            <AccountPanel />
        </Page>
    );
}
