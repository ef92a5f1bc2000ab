import { TABLE_NAMES } from '@catering/domain/records/tables.js';
import { customerOf } from '@catering/domain/rules/customers.js';
import { balanceOf, bookingReference, functionsOf } from '@catering/domain/rules/occasion.js';
import { byEventTime, newestEntryFirst } from '@catering/domain/rules/sorting.js';
import { paidOn } from '@catering/domain/rules/payments.js';
import { dishesOf, priceOf } from '@catering/domain/rules/pricing.js';
import { statusOf } from '@catering/domain/rules/status.js';
import { ledgerOf } from '@catering/domain/rules/vendors.js';
import { sortByText } from '@catering/domain/values/sortByText.js';
import Papa from 'papaparse';

// Without this mark Excel reads the file in the computer's own code page, and garbles Marathi.
const BYTE_ORDER_MARK = '\uFEFF';

// Papa's own pattern lets a formula through when the cell has a second line.
const STARTS_LIKE_A_FORMULA = /^\s*[=+\-@]|^[\t\r]/;

const oldestFirst = (rows) => [...rows].sort(newestEntryFirst).reverse();

function linkedBooking(records, bookingId) {
    const booking = records.get('booking', bookingId);
    return booking ? [bookingReference(booking), customerOf(records, booking).name] : [null, null];
}

// Amounts stay plain numbers and days stay YYYY-MM-DD, so that a spreadsheet can add and sort them.
const SHEETS = {
    bookings: {
        columns:
            'reference customer phone event date time venue plates menu subtotal extra discount total received due status note',
        rowsOf: (records, { t, format }) =>
            [...records.all('booking')].sort(byEventTime).map((booking) => {
                const { subtotal, extraCharges, discount, total } = priceOf(records, booking);
                const { stage, due } = balanceOf(records, booking);
                // An occasion has one balance, which stands on its first row so that the column adds up.
                const carriesDue = stage === 'firm' && functionsOf(records, booking)[0].id === booking.id;
                const menu = dishesOf(records, booking).map((dish) =>
                    format.name(records.stored('menu_item', dish.menu_item_id)),
                );
                return [
                    ...linkedBooking(records, booking.id),
                    format.phone(customerOf(records, booking).phone),
                    format.eventName(booking),
                    ...[booking.event_date, booking.start_time, booking.venue, booking.headcount, menu.join(', ')],
                    ...[subtotal, extraCharges, discount, total, paidOn(records, [booking]), carriesDue ? due : 0],
                    t(`status.${statusOf(records, booking)}`),
                    booking.notes,
                ];
            }),
    },
    payments: {
        columns: 'date reference customer amount voided mode note',
        rowsOf: (records, { t }) =>
            oldestFirst(records.all('customer_payment')).map(
                ({ date, booking_id, amount, voided_at, void_reason, mode, note }) => [
                    date,
                    ...linkedBooking(records, booking_id),
                    ...(voided_at ? [0, amount] : [amount, null]),
                    t(`mode.${mode}`),
                    [note, void_reason].filter(Boolean).join('; '),
                ],
            ),
    },
    expenses: {
        columns: 'date category amount note reference customer',
        rowsOf: (records, { format }) =>
            oldestFirst(records.all('expense')).map(({ date, category_id, amount, note, booking_id }) => [
                ...[date, format.name(records.stored('expense_category', category_id)), amount, note],
                ...linkedBooking(records, booking_id),
            ]),
    },
    ledgers: {
        columns: 'vendor date bill paid toPay note reference customer',
        rowsOf: (records, { format }) =>
            sortByText(records.all('vendor'), format.name).flatMap((vendor) =>
                ledgerOf(records, vendor.id)
                    .reverse()
                    .map(({ date, type, amount, balance, note, booking_id }) => [
                        ...[vendor.name, date, ...(type === 'bill' ? [amount, null] : [null, amount]), balance, note],
                        ...linkedBooking(records, booking_id),
                    ]),
            ),
    },
};

export const SHEET_NAMES = Object.keys(SHEETS);

/** A file for `shareFile`. */
export function sheetFile({ records, kit, today }, sheet) {
    const { columns, rowsOf } = SHEETS[sheet];
    const fields = columns.split(' ').map((column) => kit.t(`exporting.column.${column}`));
    const csv = Papa.unparse([fields, ...rowsOf(records, kit)], { escapeFormulae: STARTS_LIKE_A_FORMULA });
    return { name: `${sheet}-${today}.csv`, mimeType: 'text/csv', content: BYTE_ORDER_MARK + csv };
}

/** Every live record, unsent changes included, in the API's own shape. */
export function recordsFile({ records, today }) {
    const content = JSON.stringify({
        records: Object.fromEntries(TABLE_NAMES.map((table) => [table, records.all(table)])),
    });
    return { name: `records-${today}.json`, mimeType: 'application/json', content };
}
