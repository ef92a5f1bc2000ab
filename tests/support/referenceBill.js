// The bill worked a second way, in whole paise as BigInt. It shares no code with domain/.

const scaled = (number, places) => BigInt(number.toFixed(places).replace('.', ''));
const paise = (rupees) => scaled(rupees ?? 0, 2);
const rupees = (amount) => Number(amount) / 100;
const sum = (amounts) => amounts.reduce((all, one) => all + one, 0n);
const nearest = (top, bottom) => top / bottom + ((top % bottom) * 2n >= bottom ? 1n : 0n);
const isSet = (value) => value !== null && value !== undefined;

function foodOf(booking, dishes) {
    if (isSet(booking.manual_total)) return paise(booking.manual_total);
    const plates = BigInt(Math.max(booking.headcount, booking.plates_served ?? 0));
    if (isSet(booking.rate_per_plate)) return plates * paise(booking.rate_per_plate);
    if (booking.package_id && booking.package_price > 0) return plates * paise(booking.package_price);
    return plates * sum(dishes.map((dish) => paise(dish.price_per_plate)));
}

/** `{ food, subtotal, taxable, cgst, sgst, total }` in rupees, from a booking's fields, its dishes and its lines. */
export function referenceBill(booking, dishes = [], lines = []) {
    const food = foodOf(booking, dishes);
    const subtotal = food + sum(lines.map(({ qty, rate }) => nearest(scaled(qty, 3) * paise(rate), 1000n)));
    const left = subtotal + paise(booking.extra_charges) - paise(booking.discount);
    const beforeTax = left < 0n ? 0n : left;
    const rate = scaled(booking.tax_rate ?? 0, 2);
    const half = nearest(beforeTax * rate, booking.tax_included ? 2n * (10_000n + rate) : 20_000n);
    const taxable = booking.tax_included ? beforeTax - 2n * half : beforeTax;
    const figures = { food, subtotal, taxable, cgst: half, sgst: half, total: taxable + 2n * half };
    return Object.fromEntries(Object.entries(figures).map(([name, amount]) => [name, rupees(amount)]));
}
