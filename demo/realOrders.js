import { derivedId } from '#domain/records/derivedId.js';
import { addDays, dateOf } from '#domain/values/day.js';

/** How many bookings `addRealOrders` writes. */
export const REAL_ORDERS = 4;

function book({ add, rows, today }, { inDays, package: chosen, lines = [], ...fields }) {
    const when = { day: addDays(today, Math.min(inDays, 0) - 12) };
    const terms = chosen && { package_id: chosen.id, package_price: chosen.price };
    const booking = add('booking', { event_date: addDays(today, inDays), ...terms, ...fields }, when);
    const booking_id = booking.id;
    add('booking_log', { booking_id, kind: 'created', to: 'confirmed' }, when);
    for (const { id: menu_item_id, price_per_plate } of chosen?.dishes ?? []) {
        const id = derivedId('booking_item', booking_id, menu_item_id);
        add('booking_item', { id, booking_id, menu_item_id, price_per_plate, from_package: true }, when);
    }
    lines.forEach(({ dish, ...line }, sort) => {
        const menu_item_id = rows.menu_item.find(({ name_en }) => name_en === dish)?.id ?? null;
        add('booking_line', { booking_id, menu_item_id, sort, ...line }, when);
    });
    return booking;
}

function addWedding(notebook, { packages }) {
    const { add, nextPhone, today } = notebook;
    const { id: booking_id } = book(notebook, {
        customer_id: add('customer', { name: 'Meenal Oswal', phone: nextPhone() }).id,
        inDays: 20,
        status: 'confirmed',
        event_type: 'wedding',
        start_time: '12:30',
        venue: 'Shubham Hall, Kothrud',
        headcount: 300,
        package: packages[1],
        discount: 4000,
        tax_rate: 5,
        next_due_on: addDays(today, 10),
        next_due_amount: 50_000,
        lines: [
            { name_en: 'Children', name_mr: 'लहान मुले', unit: 'guest', qty: 30, rate: 225 },
            { dish: 'Chicken Sukka', unit: 'plate', qty: 80, rate: 150 },
            { name_en: 'Transport', name_mr: 'वाहतूक', unit: 'lump', qty: 1, rate: 3000 },
        ],
    });
    add('customer_payment', { booking_id, date: addDays(today, -12), amount: 40_000, mode: 'upi' });
}

function addParcel(notebook) {
    book(notebook, {
        customer_id: notebook.add('customer', { name: 'सुनंदा लिमये', phone: notebook.nextPhone(), language: 'mr' }).id,
        inDays: 3,
        status: 'confirmed',
        event_type: 'religious',
        headcount: 1,
        lines: [
            { dish: 'Ukadiche Modak', unit: 'pcs', qty: 51, rate: 35, plates: 25 },
            { dish: 'Shrikhand', unit: 'kg', qty: 2.5, rate: 420, plates: 25 },
        ],
    });
}

// 66 plates at 250 with 5% GST is 17,325, of which the company keeps 2% of the taxable value.
function addCompanyLunch(notebook, { packages }) {
    const { add, nextPhone, today } = notebook;
    const company = { name: 'Sahyadri Gears', phone: nextPhone(), address: 'Plot 14, MIDC, Bhosari, Pune 411026' };
    const { id: booking_id } = book(notebook, {
        customer_id: add('customer', company).id,
        inDays: -6,
        status: 'completed',
        event_type: 'corporate',
        headcount: 60,
        plates_served: 66,
        package: packages[2],
        tax_rate: 5,
    });
    const date = addDays(today, -2);
    add('customer_payment', { booking_id, date, amount: 16_995, mode: 'bank' });
    add('booking_adjustment', { booking_id, date, kind: 'tds', amount: 330 });
}

function addChoicePackage(notebook) {
    const { add, rows, nextPhone } = notebook;
    const package_id = add('package', { name: 'Choice Thali', name_mr: 'पसंतीची थाळी', price_per_plate: 280 }).id;
    const named = (table, name) => rows[table].find(({ name_en }) => name_en === name);
    const dishes = ['Varan Bhat', 'Chapati', 'Koshimbir'].map((name) => named('menu_item', name));
    for (const { id: menu_item_id } of dishes)
        add('package_item', { id: derivedId('package_item', package_id, menu_item_id), package_id, menu_item_id });
    const { id: booking_id } = book(notebook, {
        customer_id: add('customer', { name: 'Vaishali Bapat', phone: nextPhone() }).id,
        inDays: 34,
        status: 'confirmed',
        event_type: 'engagement',
        headcount: 120,
        package: { id: package_id, price: 280, dishes },
    });
    for (const [name, count] of Object.entries({ Vegetables: 2, Sweets: 1 })) {
        const choice = { package_id, category_id: named('category', name).id, count };
        add('package_choice', choice);
        add('booking_choice', {
            id: derivedId('booking_choice', booking_id, package_id, choice.category_id),
            booking_id,
            ...choice,
        });
    }
}

function addCallNotes({ add, nextPhone, today }) {
    const day = addDays(today, -2);
    const note = 'A wedding in May, about 500';
    add('call_note', { name: 'Deshmukh', phone: nextPhone(), note, call_back_on: today }, { day });
    add(
        'call_note',
        { name: 'काळे काकू', note: 'मुंज, तारीख ठरायची आहे', closed_at: dateOf(day, '18:00').toISOString() },
        { day },
    );
}

/** What one meal at one rate cannot hold: priced lines, GST, plates served, TDS, a choice package and calls. */
export function addRealOrders(notebook, business) {
    for (const addOne of [addWedding, addParcel, addCompanyLunch, addChoicePackage, addCallNotes])
        addOne(notebook, business);
}
