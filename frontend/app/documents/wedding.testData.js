import { recordsFrom } from '@catering/domain/records/recordSet.js';
import { languageKit } from '../i18n/languageKit.js';

const functionOf = (id, fields) => ({ id, customer_id: 'patil', occasion_id: 'haldi', status: 'confirmed', ...fields });

/** A haldi of 30,000 and a wedding of 2,00,000, both confirmed, an enquiry of 80,000, and 1,00,000 paid. */
const wedding = () => ({
    settings: [
        {
            id: 'settings',
            business_name: 'श्री अन्नपूर्णा केटरर्स',
            business_phone: '9100000009',
            business_address: '12 Karve Road\nPune 411004',
            terms: 'Half in advance.\nFinal count three days before.',
        },
    ],
    customer: [{ id: 'patil', name: 'Sunil Patil', phone: '9100000001', notes: 'Private: bargains hard' }],
    category: [
        { id: 'sweets', name_en: 'Sweets', name_mr: 'गोड', sort: 2 },
        { id: 'mains', name_en: 'Mains', name_mr: 'भाज्या', sort: 1 },
    ],
    menu_item: [
        { id: 'shrikhand', category_id: 'sweets', name_mr: 'श्रीखंड' },
        { id: 'paneer', category_id: 'mains', name_en: 'Paneer masala', name_mr: 'पनीर मसाला' },
        { id: 'mutton', category_id: 'mains', name_en: 'Mutton', name_mr: 'मटण', veg: false },
    ],
    booking: [
        functionOf('haldi', { function_name: 'हळद', event_date: '2027-05-08', headcount: 100, manual_total: 30000 }),
        functionOf('lunch', {
            event_type: 'wedding',
            event_date: '2027-05-09',
            start_time: '12:35',
            venue: '<b>A&B</b>',
            headcount: 500,
            rate_per_plate: 400,
            extra_charges: 5000,
            extra_note: 'Transport',
            discount: 5000,
            notes: 'Private: use the old vessels',
        }),
        functionOf('reception', { status: 'enquiry', event_date: '2027-05-10', headcount: 200, rate_per_plate: 400 }),
    ],
    booking_item: ['shrikhand', 'paneer', 'mutton'].map((id) => ({ id, booking_id: 'lunch', menu_item_id: id })),
    customer_payment: [
        { id: 'advance', booking_id: 'haldi', date: '2027-04-01', amount: 100000, mode: 'upi' },
        { id: 'slip', booking_id: 'haldi', date: '2027-04-02', amount: 7777, voided_at: '2027-04-02T10:00:00Z' },
    ],
});

/** An edit that makes the wedding lunch the worked order: lines, a discount and 5% GST, ₹1,62,750 in all. */
export function mixedOrder(rows) {
    const lunch = rows.booking[1];
    Object.assign(lunch, { headcount: 300, rate_per_plate: 450, extra_charges: 0, discount: 4000, tax_rate: 5 });
    rows.booking_line = [
        { name_en: 'Children', name_mr: 'लहान मुले', unit: 'guest', qty: 30, rate: 225 },
        { menu_item_id: 'mutton', unit: 'plate', qty: 80, rate: 150 },
        { name_en: 'Biryani', name_mr: 'बिर्याणी', unit: 'kg', qty: 2.5, rate: 900 },
        { name_en: 'Transport', name_mr: 'वाहतूक', unit: 'lump', qty: 1, rate: 3000 },
    ].map((line, sort) => ({ id: `line${sort}`, booking_id: 'lunch', sort, ...line }));
    Object.assign(rows.settings[0], { gstin: '27AAAAA0000A1Z2', fssai: '11500000000001', upi_id: 'annapurna@bank' });
}

/** An edit that leaves the wedding lunch as the only booking, with nothing paid. */
export function lunchAlone(rows) {
    rows.booking = [{ ...rows.booking[1], occasion_id: null }];
    rows.customer_payment = [];
}

/** A company's lunches at ₹10,000 and 5% GST each: one in March, paid, and three in April, paid at once less TDS. */
export function companyLunches(rows) {
    const days = ['2027-03-30', '2027-04-01', '2027-04-02', '2027-04-05'];
    const lunch = { customer_id: 'patil', event_type: 'corporate', status: 'completed', headcount: 50, tax_rate: 5 };
    rows.booking = days.map((event_date) => ({ ...lunch, id: event_date, event_date, rate_per_plate: 200 }));
    const part = (day, amount) => ({ id: `for ${day}`, booking_id: day, date: '2027-04-08', amount, mode: 'bank' });
    rows.customer_payment = [
        { ...part(days[0], 10500), date: '2027-04-01', mode: 'cheque' },
        ...[10500, 10500, 9900].map((amount, at) => ({ ...part(days[at + 1], amount), batch_id: 'april' })),
    ];
    rows.booking_adjustment = [
        { id: 'tds', booking_id: days[3], date: '2027-04-08', kind: 'tds', amount: 600, payment_id: 'april' },
    ];
}

/** What a paper takes, for that wedding after `edits` have changed its rows. */
export function weddingInput(preferences = {}, ...edits) {
    const rows = wedding();
    for (const edit of edits) edit(rows);
    const records = recordsFrom(rows);
    return {
        records,
        kit: languageKit(preferences),
        today: '2027-04-10',
        booking: records.get('booking', 'lunch'),
        customer: records.get('customer', 'patil'),
        period: { from: null, to: null },
        day: '2027-05-09',
        payment: records.get('customer_payment', 'advance'),
    };
}
