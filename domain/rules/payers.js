import { findBookings } from './findBookings.js';
import { leftOutSoFar, occasionIdOf, onePerOccasion, otherEnquiries } from './occasion.js';

/**
 * Who may be paying, each occasion once, as `{ id, booking, functions, due? }`: those in `dues`, then the enquiries
 * that an advance would confirm.
 */
export function payersOf(records, dues, today) {
    const owing = new Set(dues.entries.map(({ booking }) => occasionIdOf(booking)));
    const { upcoming, past } = findBookings(records, today, { status: 'enquiry' });
    const enquiries = onePerOccasion([...upcoming, ...past]).filter((booking) => !owing.has(occasionIdOf(booking)));
    return [
        ...dues.entries.map(({ booking, functions, due }) => ({ id: booking.id, booking, functions, due })),
        ...enquiries.map((booking) => ({
            id: booking.id,
            booking,
            functions:
                leftOutSoFar(records, booking).length > 0 ? [booking] : [booking, ...otherEnquiries(records, booking)],
        })),
    ];
}
