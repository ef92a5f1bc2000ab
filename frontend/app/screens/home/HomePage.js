import { businessIn } from '@catering/domain/rules/business.js';
import { homeAgenda } from '@catering/domain/rules/schedule.js';
import { currentSettings } from '@catering/domain/rules/settings.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import BelowTheFold from '../../pages/BelowTheFold.js';
import Page from '../../pages/Page.js';
import usePullToSync from '../../pages/usePullToSync.js';
import { useRecords, useToday } from '../../store/hooks.js';
import RecoveryCodeCard from '../account/security/RecoveryCodeCard.js';
import PassedEventPrompt from '../bookings/detail/PassedEventPrompt.js';
import CallsDue from './CallsDue.js';
import DayPanel from './DayPanel.js';
import FirstSteps from './FirstSteps.js';
import InstallOffer from './InstallOffer';
import LowStock from './LowStock.js';
import MonthPanel from './MonthPanel.js';
import NextEvents from './NextEvents.js';
import QuickAdd from './QuickAdd.js';
import ToCheck from './ToCheck.js';
import ToCollect from './ToCollect.js';
import Unfinished from './Unfinished.js';
import useInterruptedPhoto from './useInterruptedPhoto.js';

export default function HomePage() {
    const { t, language } = useLanguage();
    const records = useRecords();
    const refreshControl = usePullToSync();
    useInterruptedPhoto();
    const hasBookings = records.all('booking').length > 0;
    const agenda = homeAgenda(records, useToday());

    return (
        <Page
            title={businessIn(currentSettings(records), language).business_name || t('home.title')}
            scrollProps={{ refreshControl }}
        >
            <RecoveryCodeCard />
            <QuickAdd
                links={[
                    { screen: 'NewBooking', icon: 'plus', title: t('bookings.add'), variant: 'filled' },
                    { screen: 'NewCallNote', icon: 'comment', title: t('calls.add') },
                ]}
            />
            {agenda.days.map((day) => (
                <DayPanel key={day.day} agenda={day} />
            ))}
            <InstallOffer />
            <Unfinished />
            <QuickAdd
                links={[
                    { screen: 'ChoosePayer', icon: 'download', title: t('dues.recordPayment') },
                    { screen: 'NewExpense', icon: 'upload', title: t('expenses.add') },
                ]}
            />
            <BelowTheFold>
                <ToCheck />
            </BelowTheFold>
            <CallsDue />
            {hasBookings ? <ToCollect /> : <FirstSteps />}
            <PassedEventPrompt />
            <BelowTheFold>
                {hasBookings && <NextEvents agenda={agenda} />}
                <MonthPanel />
                <LowStock />
            </BelowTheFold>
        </Page>
    );
}
