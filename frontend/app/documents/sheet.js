import { billOf, linesOf, namesOfLine, platesOf } from '@catering/domain/rules/bill.js';
import { customerOf } from '@catering/domain/rules/customers.js';
import { bookingReference } from '@catering/domain/rules/occasion.js';
import { eventsOn } from '@catering/domain/rules/schedule.js';
import { assignmentsOf } from '@catering/domain/rules/staffing.js';
import { statusOf } from '@catering/domain/rules/status.js';
import { joined, menuBlocks, venueLines, whenOf } from './bookingParts.js';
import { makePaper } from './makePaper.js';
import { inOneLanguage } from './oneLanguage.js';

// Sheets go to the cook, the crew and the tempo, so they hold no money and none of the owner's private notes.

function quantityOf({ t, format }, { unit, qty }) {
    if (unit === 'guest' || unit === 'plate') return t('papers.plates', { count: qty });
    if (unit === 'lump') return qty === 1 ? null : format.number(qty);
    return `${format.number(qty)} ${format.unit(unit)}`;
}

function sheetSection(context, booking) {
    const { records, kit } = context;
    const { t, format } = kit;
    const customer = customerOf(records, booking);
    const [{ plates }, allPlates] = [billOf(records, booking), platesOf(records, booking)];
    const lines = linesOf(records, booking);
    const guests = lines.filter(({ unit }) => unit === 'guest');
    const lineRow = (line) => ({ label: format.name(namesOfLine(records, line)), value: quantityOf(kit, line) });
    const crewRow = ({ staff_id, duty }) => {
        const person = records.stored('staff', staff_id);
        return (
            person && {
                label: person.name,
                detail: format.typed(duty || person.role),
                value: format.phone(person.phone),
            }
        );
    };
    const phones = [customer?.phone, customer?.alt_phone].filter(Boolean).map(format.phone).join(', ');
    const crew = assignmentsOf(records, booking.id).map(crewRow);

    return {
        heading: joined(
            format.eventName(booking),
            statusOf(records, booking) === 'enquiry' && t('papers.notConfirmed'),
        ),
        value: allPlates > 0 && t('papers.plates', { count: allPlates }),
        lines: [
            whenOf(kit, booking),
            ...venueLines(kit, [booking]),
            customer && t('papers.whomToCall', { name: customer.name, phones }),
        ],
        blocks: [
            { kind: 'note', strong: true, label: t('papers.kitchenNote'), text: format.note(booking.kitchen_note) },
            guests.length > 0 && {
                kind: 'figures',
                rows: [
                    plates > 0 && { label: t('papers.mainGuests'), value: t('papers.plates', { count: plates }) },
                    ...guests.map(lineRow),
                ],
            },
            ...menuBlocks(context, booking),
            {
                kind: 'figures',
                label: t('papers.alsoOrdered'),
                rows: lines.filter((line) => !guests.includes(line)).map(lineRow),
            },
            { kind: 'figures', label: t('papers.crew'), rows: crew },
        ],
    };
}

/** One function for those who cook and serve it. Null for a cancelled one or an old balance. */
export const sheetPaper = inOneLanguage((context) => {
    const { records, kit, booking } = context;
    if (booking.status === 'cancelled' || booking.old_balance) return null;
    return makePaper(context, {
        title: kit.t('sender.title.sheet'),
        reference: bookingReference(booking),
        about: [kit.format.longDay(booking.event_date), customerOf(records, booking)?.name],
        isLarge: true,
        sections: [sheetSection(context, booking)],
    });
});

/** Every confirmed event of a day, in order. Null when it has none. */
export const daySheetPaper = inOneLanguage((context) => {
    const { records, kit, day } = context;
    const { t, format } = kit;
    const { bookings, plates } = eventsOn(records, day, { statuses: ['confirmed', 'completed'] });
    if (bookings.length === 0) return null;
    return makePaper(context, {
        title: t('sender.title.daySheet'),
        about: [format.longDay(day)],
        facts: [
            { label: t('papers.date'), value: format.fullDay(day) },
            { label: t('papers.events'), value: format.number(bookings.length) },
            { label: t('papers.allPlates'), value: plates > 0 && format.number(plates) },
        ],
        isLarge: true,
        sections: bookings.map((booking) => sheetSection(context, booking)),
    });
});
