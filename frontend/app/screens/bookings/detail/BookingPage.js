import { useState } from 'react';
import RoundButton from '../../../components/RoundButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import BelowTheFold from '../../../pages/BelowTheFold.js';
import MissingPage from '../../../pages/MissingPage.js';
import Page from '../../../pages/Page.js';
import BookingTabs from '../../../parts/BookingTabs.js';
import { useRecords } from '../../../store/hooks.js';
import CrewPanel from '../crew/CrewPanel.js';
import QuotationChanged from '../papers/QuotationChanged.js';
import InstalmentPrompt from '../payments/InstalmentPrompt.js';
import RefundPrompt from '../payments/RefundPrompt.js';
import SettlePrompt from '../payments/SettlePrompt.js';
import CancelPrompt from '../status/CancelPrompt.js';
import CompletePrompt from '../status/CompletePrompt.js';
import ConfirmPrompt from '../status/ConfirmPrompt.js';
import PostponePrompt from '../status/PostponePrompt.js';
import ReopenPrompt from '../status/ReopenPrompt.js';
import AgreedPricePanel from './AgreedPricePanel.js';
import BookingMenu from './BookingMenu.js';
import BookingProfitPanel from './BookingProfitPanel.js';
import Clashes from './Clashes.js';
import DishesPanel from './DishesPanel.js';
import EventCard from './EventCard.js';
import EventNotes from './EventNotes.js';
import FunctionsPanel from './FunctionsPanel.js';
import HistoryPanel from './HistoryPanel.js';
import MoneyPanel from './MoneyPanel.js';
import NextSteps from './NextSteps.js';
import PaymentsPanel from './PaymentsPanel.js';
import useBookingActions from './useBookingActions.js';

const PROMPTS = {
    confirm: ConfirmPrompt,
    complete: CompletePrompt,
    postpone: PostponePrompt,
    cancel: CancelPrompt,
    reopen: ReopenPrompt,
    refund: RefundPrompt,
    settle: SettlePrompt,
    instalment: InstalmentPrompt,
};

export default function BookingPage({ route }) {
    const booking = useRecords().get('booking', route.params.bookingId);
    return booking ? <BookingDetails key={booking.id} booking={booking} /> : <MissingPage />;
}

function BookingDetails({ booking }) {
    const { t, format } = useLanguage();
    const [open, setOpen] = useState(null);
    const { edit, next, rare } = useBookingActions(booking, setOpen);
    const close = () => setOpen(null);
    const isEvent = !booking.old_balance;
    const OpenPrompt = PROMPTS[open];
    const actions = (
        <>
            <RoundButton icon="pencil" label={t('detail.edit')} onPress={edit} />
            <RoundButton icon="kebab-horizontal" label={t('detail.moreActions')} onPress={() => setOpen('menu')} />
        </>
    );

    return (
        <Page title={format.eventName(booking)} actions={actions}>
            {isEvent && <BookingTabs bookingId={booking.id} current="Booking" />}
            <Clashes booking={booking} />
            <EventCard booking={booking} />
            <MoneyPanel booking={booking} onOpen={setOpen} />
            {booking.status !== 'completed' && <QuotationChanged booking={booking} />}
            <NextSteps actions={next} />
            <BelowTheFold>
                <FunctionsPanel booking={booking} />
                <EventNotes booking={booking} />
                {isEvent && <AgreedPricePanel booking={booking} />}
                {isEvent && <DishesPanel booking={booking} />}
                <PaymentsPanel booking={booking} />
                {isEvent && <CrewPanel booking={booking} />}
                {isEvent && <BookingProfitPanel booking={booking} />}
                <HistoryPanel booking={booking} />
            </BelowTheFold>
            {open === 'menu' && <BookingMenu booking={booking} actions={rare} onClose={close} />}
            {OpenPrompt && <OpenPrompt booking={booking} onClose={close} />}
        </Page>
    );
}
