import RoundButton from '../../../components/RoundButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import BookingProfitPanel from './BookingProfitPanel.js';
import BelowTheFold from '../../../pages/BelowTheFold.js';
import MissingPage from '../../../pages/MissingPage.js';
import Page from '../../../pages/Page.js';
import CrewPanel from '../crew/CrewPanel.js';
import AgreedPricePanel from './AgreedPricePanel.js';
import BookingActions from './BookingActions.js';
import BookingTabs from '../../../parts/BookingTabs.js';
import CustomerHeading from './CustomerHeading.js';
import DishesPanel from './DishesPanel.js';
import EventFacts from './EventFacts.js';
import FunctionsPanel from './FunctionsPanel.js';
import HistoryPanel from './HistoryPanel.js';
import MoneyPanel from './MoneyPanel.js';
import PaymentsPanel from './PaymentsPanel.js';
import StatusPanel from './StatusPanel.js';

export default function BookingPage({ route, navigation }) {
    const { t, format } = useLanguage();
    const { bookingId } = route.params;
    const booking = useRecords().get('booking', bookingId);
    if (!booking) return <MissingPage />;
    const edit = () => navigation.navigate('EditBooking', { bookingId });

    return (
        <Page
            key={bookingId}
            title={format.eventName(booking)}
            actions={<RoundButton icon="pencil" label={t('detail.edit')} onPress={edit} />}
        >
            <BookingTabs bookingId={bookingId} current="Booking" />
            <CustomerHeading booking={booking} />
            <MoneyPanel booking={booking} />
            <EventFacts booking={booking} />
            <StatusPanel booking={booking} />
            <BelowTheFold>
                <FunctionsPanel booking={booking} />
                <AgreedPricePanel booking={booking} />
                <DishesPanel booking={booking} />
                <PaymentsPanel booking={booking} />
                <CrewPanel booking={booking} />
                <BookingProfitPanel booking={booking} />
                <HistoryPanel booking={booking} />
                <BookingActions booking={booking} />
            </BelowTheFold>
        </Page>
    );
}
