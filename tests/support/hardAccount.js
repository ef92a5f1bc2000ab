import { randomUUID } from 'node:crypto';
import { addDays } from '#domain/values/day.js';

const LONG_NAME = 'श्रीमती ज्ञानेश्वरी लक्ष्मणराव सूर्यवंशी-कुऱ्हाडे पाटील';

/**
 * A small account that is hard to lay out: a record of every kind, a booking in every status, long Devanagari names
 * and crore amounts. It has no Latin letters, so any on a Marathi screen come from the app.
 */
export function hardAccount(today) {
    const rows = {};
    function add(table, fields) {
        const id = randomUUID();
        (rows[table] ??= []).push({ id, ...fields });
        return id;
    }

    const customer_id = add('customer', {
        name: LONG_NAME,
        phone: '9100000001',
        alt_phone: '9100000002',
        notes: 'तिखट कमी, कांदा-लसूण नको',
    });
    add('customer', { name: 'ज्ञानेश्वरी पाटील', phone: '9100000002' });
    add('customer', { name: 'सूर्यवंशी वहिनी', phone: '9100000005', merged_into: customer_id });
    add('call_note', {
        name: LONG_NAME,
        phone: '9100000006',
        note: 'मे महिन्यात लग्न, साधारण पाचशे माणसे',
        call_back_on: today,
    });
    const category_id = add('category', { name_mr: 'खास महाराष्ट्रीय पारंपरिक गोड पदार्थ' });
    const menu_item_id = add('menu_item', {
        category_id,
        name_mr: 'केशर-पिस्ता श्रीखंड आणि गरमागरम पुर्‍या',
        price_per_plate: 2499.5,
    });
    const noRecipe = add('menu_item', { category_id, name_mr: 'मटण रस्सा', veg: false });
    const package_id = add('package', { name_mr: 'शाही पेशवाई लग्नसमारंभ थाळी', price_per_plate: 12_500 });
    add('package_item', { package_id, menu_item_id });
    add('package_choice', { package_id, category_id, count: 12 });

    const occasion_id = randomUUID();
    function book(status, days, fields) {
        const booking_id = add('booking', {
            customer_id,
            status,
            event_type: 'wedding',
            event_date: addDays(today, days),
            start_time: '19:30',
            venue: 'श्री छत्रपती शिवाजी महाराज सांस्कृतिक भवन व मंगल कार्यालय, पिंपरी-चिंचवड',
            headcount: 10_000,
            package_id,
            package_price: 12_500,
            extra_charges: 125_000.5,
            discount: 250_000,
            ...fields,
        });
        add('booking_item', { booking_id, menu_item_id, price_per_plate: 2499.5, from_package: true });
        add('booking_item', { booking_id, menu_item_id: noRecipe });
        add('booking_log', { booking_id, kind: 'total', from: 100_000_000, to: 124_875_000.5 });
        return booking_id;
    }
    const booking_id = book('confirmed', 0, {
        occasion_id,
        function_name: 'स्वागत समारंभ',
        notes: 'पंगत आणि बुफे दोन्ही',
        kitchen_note: 'वीस जैन ताटे वेगळी ठेवा',
        tax_rate: 18,
        next_due_on: today,
        next_due_amount: 98_765_432.5,
    });
    add('booking_choice', { booking_id, package_id, category_id, count: 12 });
    add('booking_line', {
        booking_id,
        menu_item_id: noRecipe,
        unit: 'kg',
        qty: 1234.567,
        rate: 12_345.5,
        plates: 9000,
    });
    add('booking_line', {
        booking_id,
        name_mr: 'वऱ्हाडातील लहान मुले आणि ड्रायव्हर',
        unit: 'guest',
        qty: 1200,
        rate: 9999,
        sort: 1,
    });
    book('enquiry', 3, { occasion_id });
    const paidFor = [
        booking_id,
        book('confirmed', -1),
        book('completed', -2),
        book('cancelled', 5, { cancel_reason: 'मुहूर्त बदलला' }),
    ];
    for (const paid of paidFor)
        add('customer_payment', { booking_id: paid, date: today, amount: 12_345_678.5, mode: 'bank' });
    for (const kind of ['tds', 'let_go'])
        add('booking_adjustment', { booking_id, kind, date: today, amount: 1_234_567.5 });
    // Completed on one phone and cancelled on another.
    add('booking_log', { booking_id: paidFor[2], kind: 'cancelled', from: 'confirmed', note: 'मुहूर्त बदलला' });
    const owedSince = addDays(today, -400);
    add('booking', {
        customer_id,
        old_balance: true,
        status: 'completed',
        event_date: owedSince,
        headcount: 1,
        manual_total: 23_456_789,
    });

    const vendor_id = add('vendor', {
        name: 'श्री महालक्ष्मी किराणा आणि भुसार मालाचे व्यापारी',
        phone: '9100000003',
        supplies: 'किराणा',
    });
    add('vendor_entry', { vendor_id, booking_id, type: 'bill', date: today, amount: 98_765_432.25 });
    add('vendor_entry', { vendor_id, type: 'payment', date: today, amount: 11_000_000 });
    const ingredient_id = add('ingredient', {
        name_mr: 'जुना आंबेमोहोर सुवासिक तांदूळ',
        unit: 'kg',
        default_vendor_id: vendor_id,
    });
    add('recipe_line', { menu_item_id, ingredient_id, qty_per_100: 1234.567 });
    add('stock_item', { ingredient_id, reorder_level: 500 });
    add('stock_move', { ingredient_id, type: 'adjust', qty: 2345, counted: 2345, date: addDays(today, -9) });
    add('stock_move', { ingredient_id, type: 'wastage', qty: -12_345.5, date: today });
    const staff_id = add('staff', { name: LONG_NAME, role: 'मुख्य आचारी', daily_rate: 125_000, phone: '9100000004' });
    for (const worked of paidFor.slice(0, 2))
        add('staff_assignment', { booking_id: worked, staff_id, duty: 'स्वयंपाक', pay: 125_000 });
    const expenseCategory = add('expense_category', { name: 'मंडप, भांडी आणि वाहतुकीचे भाडे' });
    add('expense', { category_id: expenseCategory, booking_id, date: today, amount: 23_456_789, note: 'टेम्पो' });
    add('translation', { typed: 'टेम्पो', other: 'Tempo' });
    add('settings', { business_name: 'श्री स्वामी समर्थ अन्नपूर्णा केटरर्स आणि मंडप डेकोरेटर्स' });
    return rows;
}

const tableOf = (parameter) => parameter.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);

/** A route's links into `rows`: one for its first record, or one for every booking on a booking's own page. */
export function linksTo({ path }, rows) {
    if (path === 'bookings/:bookingId') return rows.booking.map(({ id }) => `/bookings/${id}`);
    return [`/${path.replace(/:(\w+)Id/g, (_, parameter) => rows[tableOf(parameter)][0].id)}`];
}
