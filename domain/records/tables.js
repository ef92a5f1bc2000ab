import { LIMITS } from '../values/limits.js';
import * as choices from './choices.js';
import {
    choice,
    day,
    defaulted,
    flag,
    fssai,
    gstin,
    inFormat,
    link,
    money,
    name,
    note,
    percent,
    phone,
    picture,
    quantity,
    required,
    scalar,
    time,
    timestamp,
    upiId,
    uuid,
    whole,
} from './fields.js';

// A table is { fields, names?, dayField?, appendOnly?, format? }:
//   names      either one is enough, and a new record needs one
//   dayField   the day that files a record under a month
//   format     the first format that has it, where an app that cannot read its rows would show a wrong figure
const bilingual = (fields, english = 'name_en') => ({
    names: [english, 'name_mr'],
    fields: { [english]: name(), name_mr: name(), ...fields },
});

const definitions = {
    customer: {
        fields: {
            name: required(name()),
            phone: required(phone()),
            alt_phone: phone(),
            notes: note(),
            language: choice(choices.LANGUAGES),
            address: note(),
            gstin: gstin(),
            merged_into: uuid(),
        },
    },
    category: bilingual({ sort: defaulted(whole(-1_000_000, 1_000_000), 0) }),
    menu_item: bilingual({
        category_id: required(link('category')),
        veg: flag(true),
        price_per_plate: defaulted(money(), 0),
        photo_key: name(),
        archived: flag(false),
    }),
    package: bilingual({ price_per_plate: defaulted(money(), 0), archived: flag(false) }, 'name'),
    package_item: {
        fields: { package_id: required(link('package')), menu_item_id: required(link('menu_item')) },
    },
    package_choice: {
        format: 2,
        fields: {
            package_id: required(link('package')),
            category_id: required(link('category')),
            count: required(whole(1, LIMITS.choicesInCategory)),
        },
    },
    booking: {
        dayField: 'event_date',
        fields: {
            customer_id: required(link('customer')),
            event_type: defaulted(choice(choices.EVENT_TYPES), 'other'),
            event_date: required(day()),
            start_time: time(),
            venue: defaulted(name(), ''),
            headcount: required(whole(1, LIMITS.headcount)),
            package_id: link('package'),
            package_price: money(),
            // The package whose price was last updated, which another phone may since have replaced.
            repriced_package_id: inFormat(2, uuid()),
            rate_per_plate: money(),
            manual_total: money(),
            extra_charges: defaulted(money(), 0),
            extra_note: note(),
            discount: defaulted(money(), 0),
            status: defaulted(choice(choices.STATUSES), 'enquiry'),
            cancel_reason: note(),
            occasion_id: uuid(),
            function_name: name(),
            // It joined an occasion of enquiries, and nothing has left it out since. See rules/status.js.
            follows_others: flag(false),
            notes: note(),
            kitchen_note: note(),
            plates_served: inFormat(2, whole(1, LIMITS.headcount)),
            tax_rate: inFormat(2, percent()),
            tax_included: flag(false),
            party_brings_kirana: inFormat(2, flag(false)),
            old_balance: inFormat(2, flag(false)),
            next_due_on: day(),
            next_due_amount: money(),
        },
    },
    booking_item: {
        fields: {
            booking_id: required(link('booking')),
            menu_item_id: required(link('menu_item')),
            price_per_plate: defaulted(money(), 0),
            from_package: flag(false),
            // If set, the dish counts only while this package is in force.
            package_id: inFormat(2, uuid()),
            // The category of the package's choice that covers it.
            chosen_for: uuid(),
        },
    },
    // A package's choices as they were agreed.
    booking_choice: {
        fields: {
            booking_id: required(link('booking', { weak: true })),
            package_id: required(uuid()),
            category_id: required(link('category', { weak: true })),
            count: required(whole(1, LIMITS.choicesInCategory)),
        },
    },
    booking_line: {
        format: 2,
        fields: {
            booking_id: required(link('booking')),
            name_en: name(),
            name_mr: name(),
            menu_item_id: link('menu_item'),
            unit: required(choice(choices.LINE_UNITS)),
            qty: required(quantity()),
            rate: required(money()),
            plates: whole(1, LIMITS.headcount),
            sort: defaulted(whole(-1_000_000, 1_000_000), 0),
        },
    },
    booking_log: {
        appendOnly: true,
        fields: {
            booking_id: link('booking', { weak: true }),
            kind: name(),
            from: scalar(),
            to: scalar(),
            note: note(),
        },
    },
    customer_payment: {
        dayField: 'date',
        fields: {
            booking_id: required(link('booking')),
            date: required(day()),
            amount: required(money({ signed: true })),
            mode: defaulted(choice(choices.PAYMENT_MODES), 'cash'),
            note: note(),
            batch_id: uuid(),
            voided_at: timestamp(),
            void_reason: note(),
        },
    },
    booking_adjustment: {
        format: 2,
        dayField: 'date',
        fields: {
            booking_id: required(link('booking')),
            date: required(day()),
            kind: required(choice(choices.ADJUSTMENT_KINDS)),
            amount: required(money()),
            payment_id: uuid(), // the payment, batch or refund that it was entered with
            note: note(),
            voided_at: timestamp(),
        },
    },
    call_note: {
        fields: {
            name: required(name()),
            phone: phone(),
            note: note(),
            call_back_on: day(),
            closed_at: timestamp(),
            booking_id: link('booking', { weak: true }),
        },
    },
    vendor: {
        fields: { name: required(name()), phone: phone(), supplies: note() },
    },
    vendor_entry: {
        dayField: 'date',
        fields: {
            vendor_id: required(link('vendor')),
            type: required(choice(choices.VENDOR_ENTRY_TYPES)),
            date: required(day()),
            amount: required(money()),
            note: note(),
            booking_id: link('booking'),
        },
    },
    ingredient: bilingual({ unit: required(choice(choices.UNITS)), default_vendor_id: link('vendor') }),
    recipe_line: {
        fields: {
            menu_item_id: required(link('menu_item')),
            ingredient_id: required(link('ingredient')),
            qty_per_100: required(quantity()),
        },
    },
    staff: {
        fields: {
            name: required(name()),
            role: defaulted(name(), ''),
            daily_rate: defaulted(money(), 0),
            phone: phone(),
            active: flag(true),
        },
    },
    staff_assignment: {
        fields: {
            booking_id: required(link('booking')),
            staff_id: required(link('staff')),
            duty: name(),
            pay: defaulted(money(), 0),
        },
    },
    stock_item: {
        fields: { ingredient_id: required(link('ingredient')), reorder_level: defaulted(quantity(), 0) },
    },
    stock_move: {
        dayField: 'date',
        fields: {
            ingredient_id: required(link('ingredient')),
            type: required(choice(choices.STOCK_MOVE_TYPES)),
            qty: required(quantity({ signed: true })),
            counted: inFormat(2, quantity()),
            date: required(day()),
            booking_id: link('booking'),
        },
    },
    expense_category: {
        fields: { name: required(name()) },
    },
    expense: {
        dayField: 'date',
        fields: {
            category_id: required(link('expense_category')),
            date: required(day()),
            amount: required(money()),
            note: note(),
            booking_id: link('booking'),
            staff_assignment_id: link('staff_assignment', { weak: true }),
            receipt_key: name(),
        },
    },
    translation: {
        fields: { typed: required(note()), other: required(note()) },
    },
    // No stored defaults here: a value that the owner never chose must not beat one chosen on another phone.
    settings: {
        fields: {
            business_name: name(),
            business_name_mr: name(),
            business_phone: phone(),
            business_address: note(),
            business_address_mr: note(),
            terms: note(),
            terms_mr: note(),
            upi_id: upiId(),
            gstin: gstin(),
            fssai: fssai(),
            logo: picture(),
            quotation_days: whole(1, 365),
            // The GST that a new booking starts with.
            tax_rate: percent(),
            tax_included: flag(),
            language: choice(choices.LANGUAGES),
            theme: choice(choices.THEMES),
            digits: choice(choices.DIGITS),
            currency_symbol: choice(choices.CURRENCY_SYMBOLS),
        },
    },
};

function complete(definition) {
    const fields = { ...definition.fields, deleted_at: timestamp() };
    const entries = Object.entries(fields);
    return {
        ...definition,
        fields,
        defaults: Object.fromEntries(entries.map(([key, field]) => [key, field.fallback ?? null])),
        links: entries
            .filter(([, field]) => field.kind === 'link')
            .map(([key, { table, weak }]) => ({ field: key, table, weak })),
    };
}

export const TABLES = Object.fromEntries(Object.entries(definitions).map(([key, table]) => [key, complete(table)]));
export const TABLE_NAMES = Object.keys(TABLES);

/** For each table, the `{ table, field }` links that block deleting one of its records. */
export const LINKS_TO = Object.fromEntries(
    TABLE_NAMES.map((target) => [
        target,
        TABLE_NAMES.flatMap((table) =>
            TABLES[table].links.filter((to) => to.table === target && !to.weak).map(({ field }) => ({ table, field })),
        ),
    ]),
);
