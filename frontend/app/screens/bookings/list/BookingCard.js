import { customerOf } from '@catering/domain/rules/customers.js';
import { platesOf, totalOf } from '@catering/domain/rules/bill.js';
import { statusOf } from '@catering/domain/rules/status.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import balanceNote from './balanceNote.js';
import BookingCardFace from './BookingCardFace.js';

/** A booking as every list shows it. It opens the booking. */
export default function BookingCard({ booking, footnote = null }) {
    const records = useRecords();
    const today = useToday();
    const note = balanceNote(records, booking, today);
    return (
        <BookingCardFace
            booking={booking}
            today={today}
            customerName={customerOf(records, booking)?.name}
            status={statusOf(records, booking)}
            total={totalOf(records, booking)}
            plates={booking.old_balance ? 0 : platesOf(records, booking)}
            footnote={footnote}
            noteKey={note?.key}
            noteAmount={note?.amount}
            noteTone={note?.tone}
        />
    );
}
