/** "2 events · 200 plates", or as much of it as is not nothing. */
export const loadWords = (t, { bookings, plates }) =>
    [
        bookings.length && t('calendar.events', { count: bookings.length }),
        plates && t('bookings.plates', { count: plates }),
    ]
        .filter(Boolean)
        .join(' · ');

/** The functions that follow one, on the line where a wedding is shown once. */
export function laterWords({ t, format }, later, today) {
    if (later.length === 0) return null;
    const each = later.map((one) => `${format.eventName(one)} (${format.relativeDay(one.event_date, today)})`);
    return t('bookings.then', { functions: format.list(each) });
}
