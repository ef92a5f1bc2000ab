import { currentSettings } from '@catering/domain/rules/settings.js';
import Notice from '../../components/Notice.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { useRecords, useSyncStatus } from '../../store/hooks.js';
import RecoveryCodeCard from '../account/security/RecoveryCodeCard.js';
import PassedEventPrompt from '../bookings/detail/PassedEventPrompt.js';
import BelowTheFold from '../../pages/BelowTheFold.js';
import Page from '../../pages/Page.js';
import usePullToSync from '../../pages/usePullToSync.js';
import FirstSteps from './FirstSteps.js';
import LowStock from './LowStock.js';
import MonthPanel from './MonthPanel.js';
import NextEvents from './NextEvents.js';
import QuickAdd from './QuickAdd.js';
import ToCollect from './ToCollect.js';
import Unfinished from './Unfinished.js';

export default function HomePage() {
    const { t } = useLanguage();
    const records = useRecords();
    const firstSyncDone = useSyncStatus('firstSyncDone');
    const refreshControl = usePullToSync();
    const hasBookings = records.all('booking').length > 0;

    return (
        <Page title={currentSettings(records).business_name || t('home.title')} scrollProps={{ refreshControl }}>
            <RecoveryCodeCard />
            <QuickAdd />
            <Unfinished />
            {!firstSyncDone && <Notice icon="sync" title={t('sync.firstSync')} text={t('sync.firstSyncHint')} />}
            {firstSyncDone && !hasBookings && <FirstSteps />}
            {hasBookings && (
                <>
                    <PassedEventPrompt />
                    <ToCollect />
                    <NextEvents />
                </>
            )}
            <BelowTheFold>
                <MonthPanel />
                <LowStock />
            </BelowTheFold>
        </Page>
    );
}
