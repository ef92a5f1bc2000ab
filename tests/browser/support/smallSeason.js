import { randomUUID } from 'node:crypto';

// Few enough bookings to know every figure: ₹1,75,000 is due, of which ₹30,000 is overdue.

export const TODAY = '2027-05-09';

const record = (fields) => ({ id: randomUUID(), ...fields });

export const CUSTOMERS = {
    patil: record({ name: 'सुनीता पाटील', phone: '9100000001', alt_phone: '9200000002', notes: 'No onion or garlic' }),
    joshi: record({ name: 'Anil Joshi', phone: '9300000003' }),
    kale: record({ name: 'Meera Kale', phone: '9400000004' }),
    deshmukh: record({ name: 'bharat Deshmukh', phone: '9500000005' }),
};

const booking = (customer, event_date, status, headcount, manual_total, fields) =>
    record({ customer_id: CUSTOMERS[customer].id, event_date, status, headcount, manual_total, ...fields });

const occasionId = randomUUID();
const weddingFunction = (function_name) => ({ function_name, event_type: 'wedding', occasion_id: occasionId });

export const BOOKINGS = {
    paidUp: booking('patil', '2026-12-01', 'completed', 50, 10_000, { venue: 'Old Wada' }),
    overdue: booking('joshi', '2027-04-29', 'completed', 200, 50_000, {
        venue: 'Shubham Hall',
        event_type: 'birthday',
    }),
    lunch: booking('kale', TODAY, 'enquiry', 120, 24_000, { venue: 'Datta Mandir', start_time: '12:00' }),
    dinner: booking('joshi', TODAY, 'confirmed', 80, 15_000, { venue: 'Club House', start_time: '19:30' }),
    cancelled: booking('kale', '2027-05-15', 'cancelled', 400, 200_000, {
        venue: 'River Resort',
        cancel_reason: 'Put off',
    }),
    haldi: booking('patil', '2027-05-20', 'confirmed', 100, 30_000, {
        ...weddingFunction('Haldi'),
        id: occasionId,
        venue: 'Terrace',
    }),
    wedding: booking('patil', '2027-05-21', 'confirmed', 500, 200_000, {
        ...weddingFunction(null),
        venue: 'Green Lawns',
    }),
    reception: booking('patil', '2027-06-01', 'enquiry', 200, 80_000, {
        ...weddingFunction('Reception'),
        venue: 'Lake View',
    }),
    farOff: booking('kale', '2028-01-10', 'enquiry', 60, 9000, { venue: 'Farm House' }),
};

const payment = (name, date, amount, fields) => record({ booking_id: BOOKINGS[name].id, date, amount, ...fields });

export const SEASON = {
    settings: [{ business_name: 'Annapurna Caterers' }],
    customer: Object.values(CUSTOMERS),
    booking: Object.values(BOOKINGS),
    customer_payment: [
        payment('paidUp', '2026-12-01', 10_000),
        payment('overdue', '2027-04-01', 20_000),
        payment('cancelled', '2027-04-02', 50_000),
        payment('cancelled', '2027-04-03', -30_000),
        payment('haldi', '2027-04-04', 100_000, { mode: 'upi' }),
        payment('haldi', '2027-04-05', 7000, { voided_at: '2026-12-01T10:00:00Z', void_reason: 'Entered twice' }),
    ],
};

/** The booking cards that are on show, in order. */
export const cardsOn = (page) => page.getByRole('button', { name: /\d plates/ });

/** What `toHaveText` should find on the cards of these BOOKINGS. */
export const venuesOf = (...names) => names.map((name) => new RegExp(BOOKINGS[name].venue));
