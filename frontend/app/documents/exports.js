import { allocationOf } from '@catering/domain/rules/allocation.js';
import { billOf, dishesOf, linesOf, namesOfLine, platesOf } from '@catering/domain/rules/bill.js';
import { customerOf } from '@catering/domain/rules/customers.js';
import { bookingReference } from '@catering/domain/rules/occasion.js';
import { byEventTime, newestEntryFirst } from '@catering/domain/rules/sorting.js';
import { statusOf } from '@catering/domain/rules/status.js';
import { ledgerOf } from '@catering/domain/rules/vendors.js';
import { allExpenses, expenseCategory } from '@catering/domain/rules/wages.js';
import { latinDigits } from '@catering/domain/values/digits.js';
import { subtractMoney } from '@catering/domain/values/money.js';
import { ALL_TIME, isWithin } from '@catering/domain/values/period.js';
import { sortByText } from '@catering/domain/values/sortByText.js';
import Papa from 'papaparse';

// Without this mark Excel reads the file in the computer's own code page, and garbles Marathi.
const BYTE_ORDER_MARK = '\uFEFF';

// Papa's own pattern lets a formula through when the cell has a second line.
const STARTS_LIKE_A_FORMULA = /^\s*[=+\-@]|^[\t\r]/;

const oldestFirst = (rows, period) =>
    rows
        .filter(({ date }) => isWithin(period, date))
        .sort(newestEntryFirst)
        .reverse();

function linkedBooking(records, bookingId) {
    const booking = records.get('booking', bookingId);
    return booking ? [bookingReference(booking), customerOf(records, booking).name] : [null, null];
}

// Only "quoted" holds the price of an enquiry or a cancelled booking, so that every other column adds up to real business.
function bookingRow(records, { t, format }, booking) {
    const bill = billOf(records, booking);
    const { isCounted, total, received, tds, letGo, balance } = allocationOf(records, booking).get(booking.id);
    const customer = customerOf(records, booking);
    const menu = [
        ...dishesOf(records, booking).map((dish) => records.stored('menu_item', dish.menu_item_id)),
        ...linesOf(records, booking).map((line) => namesOfLine(records, line)),
    ];
    const parts = [bill.food, subtractMoney(bill.subtotal, bill.food), bill.extraCharges, bill.discount];
    const tax = [bill.taxable, bill.taxRate, bill.cgst, bill.sgst];
    return [
        ...[bookingReference(booking), customer.name, format.phone(customer.phone), customer.gstin],
        ...[format.eventName(booking), booking.event_date, booking.start_time, booking.venue],
        booking.old_balance ? null : platesOf(records, booking),
        menu.map((named) => format.name(named)).join(', '),
        t(`status.${statusOf(records, booking)}`),
        bill.total,
        ...[...parts, ...tax].map((figure) => (isCounted ? figure : null)),
        ...[total, received, tds, letGo, balance, booking.notes],
    ];
}

function ledgerRows(records, { t }, vendor, period) {
    const entries = ledgerOf(records, vendor.id).reverse();
    const before = entries.filter(({ date }) => period.from && date < period.from).at(-1);
    const opening = [vendor.name, period.from, null, null, before?.balance, t('exporting.opening'), null, null];
    const rows = entries
        .filter(({ date }) => isWithin(period, date))
        .map(({ date, type, amount, balance, note, booking_id }) => [
            ...[vendor.name, date, ...(type === 'bill' ? [amount, null] : [null, amount]), balance, note],
            ...linkedBooking(records, booking_id),
        ]);
    return before?.balance ? [opening, ...rows] : rows;
}

// Amounts stay plain numbers and days stay YYYY-MM-DD, so that a spreadsheet can add and sort them.
const SHEETS = {
    bookings: {
        columns: `reference customer phone gstin event date time venue plates menu status quoted
            subtotal lines extra discount taxable taxRate cgst sgst total received tds letGo due note`,
        rowsOf: (records, kit, period) =>
            records
                .all('booking')
                .filter((booking) => isWithin(period, booking.event_date))
                .sort(byEventTime)
                .map((booking) => bookingRow(records, kit, booking)),
    },
    payments: {
        columns: 'date reference customer amount voided mode note',
        rowsOf: (records, { t }, period) =>
            oldestFirst(records.all('customer_payment'), period).map(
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
        rowsOf: (records, { format }, period) =>
            oldestFirst(allExpenses(records), period).map(({ date, category_id, amount, note, booking_id }) => [
                ...[date, format.name(expenseCategory(records, category_id)), amount, note],
                ...linkedBooking(records, booking_id),
            ]),
    },
    ledgers: {
        columns: 'vendor date bill paid toPay note reference customer',
        rowsOf: (records, kit, period) =>
            sortByText(records.all('vendor'), kit.format.name).flatMap((vendor) =>
                ledgerRows(records, kit, vendor, period),
            ),
    },
};

export const SHEET_NAMES = Object.keys(SHEETS);

/** A file for `shareFile`. Bookings are in the period by their event's day, and the rest by their own. */
export function sheetFile({ records, kit, today }, sheet, period = ALL_TIME) {
    const { columns, rowsOf } = SHEETS[sheet];
    const fields = columns.split(/\s+/).map((column) => kit.t(`exporting.column.${column}`));
    const csv = Papa.unparse([fields, ...rowsOf(records, kit, period)], { escapeFormulae: STARTS_LIKE_A_FORMULA });
    const days = period.from || period.to ? `${period.from ?? 'start'}-to-${period.to ?? 'end'}` : today;
    return { name: `${sheet}-${days}.csv`, mimeType: 'text/csv', content: BYTE_ORDER_MARK + latinDigits(csv) };
}
