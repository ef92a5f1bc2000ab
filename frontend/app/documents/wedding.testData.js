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

/** What a paper takes, for that wedding after `edit` has changed its rows. */
export function weddingInput(preferences = {}, edit = () => {}) {
    const rows = wedding();
    edit(rows);
    const records = recordsFrom(rows);
    return {
        records,
        kit: languageKit(preferences),
        today: '2027-04-10',
        booking: records.get('booking', 'lunch'),
        payment: records.get('customer_payment', 'advance'),
    };
}
