import { useRecords } from '../../../store/hooks.js';
import MissingPage from '../../../pages/MissingPage.js';
import NewPaymentForm from './NewPaymentForm.js';

export default function NewPaymentPage({ route }) {
    const booking = useRecords().get('booking', route.params.bookingId);
    return booking ? <NewPaymentForm key={booking.id} booking={booking} /> : <MissingPage />;
}
