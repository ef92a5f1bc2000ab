import { occasionIdOf } from './occasion.js';

const itsBooking = (row, records) => records.stored('booking', row.booking_id);

const confirmedBy = (payment, records) =>
    records.where('booking_log', 'kind', 'confirmed_by_payment').filter((row) => row.to === payment.id);

// Every table that `balanceOf` reads, with the bookings that one of its rows bears on.
const BOOKINGS_BY_TABLE = {
    booking: (row) => row,
    booking_adjustment: itsBooking,
    booking_item: itsBooking,
    booking_log: itsBooking,
    customer_payment: (row, records) => [row, ...confirmedBy(row, records)].map((one) => itsBooking(one, records)),
    package: (row, records) => records.where('booking', 'package_id', row.id),
};

/** The ids of the occasions whose balance may differ between two states of an account, or null where any may. */
export function changedOccasions(records, earlier) {
    const ids = new Set();
    for (const [table, bookingsOf] of Object.entries(BOOKINGS_BY_TABLE)) {
        const rows = records.differences(table, earlier);
        if (!rows) return null;
        for (const booking of rows.flatMap((row) => bookingsOf(row, records)))
            if (booking) ids.add(occasionIdOf(booking));
    }
    return ids;
}
