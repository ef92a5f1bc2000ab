/** A line's quantity and rate, as in "2.5 kg × ₹900". One lump needs neither. */
export function lineDetail({ t, format }, { unit, qty, rate }) {
    if (unit === 'guest') return t('bill.guests', { count: qty, rate });
    if (unit === 'plate') return t('bill.plates', { count: qty, rate });
    if (unit === 'lump') return qty === 1 ? null : `${format.number(qty)} × ${format.money(rate)}`;
    return `${format.number(qty)} ${format.unit(unit)} × ${format.money(rate)}`;
}

function foodDetail({ t }, { rate, plates, headcount, served }) {
    const price = rate === null ? t('bill.fixedPrice') : t('bill.plates', { count: plates, rate });
    return served === null ? price : `${price} (${t('bill.bothCounts', { agreed: headcount, served })})`;
}

const taxWords = ({ t }, { kind, rate, included }) => ({
    label: t(kind === 'cgst' ? 'bill.cgst' : 'bill.sgst', { rate }),
    detail: included ? t('bill.taxIncluded') : null,
});

const WORDS = {
    food: (kit, row) => ({ label: kit.t('bill.food'), detail: foodDetail(kit, row) }),
    line: (kit, { names, line }) => ({
        label: kit.format.name(names) || kit.t('bill.unnamedLine'),
        detail: lineDetail(kit, line),
    }),
    lines: ({ t }, { count }) => ({ label: t('bill.lines', { count }), detail: null }),
    extra: ({ t }, { note }) => ({ label: t('bill.extra'), detail: note }),
    discount: ({ t }) => ({ label: t('price.discount'), detail: null }),
    taxable: ({ t }) => ({ label: t('bill.taxable'), detail: null }),
    cgst: taxWords,
    sgst: taxWords,
};

/** A bill's rows as `[{ kind, label, detail, value }]`, for screens and papers alike. The total is not among them. */
export const billWords = (kit, { rows }) =>
    rows.map((row) => ({ kind: row.kind, ...WORDS[row.kind](kit, row), value: kit.format.money(row.amount) }));

/** A bill's sum in one line, as in "300 × ₹450 + ₹24,000 − ₹4,000 + 5% GST". */
export function billInBrief({ t, format }, bill) {
    const { basis, plates, perPlate, food, linesTotal, extraCharges, discount, taxRate } = bill;
    const added = [
        basis === 'manual'
            ? format.money(food)
            : basis !== 'lines' && `${format.number(plates)} × ${format.money(perPlate)}`,
        (linesTotal > 0 || basis === 'lines') && format.money(linesTotal),
        extraCharges > 0 && format.money(extraCharges),
    ];
    return [
        added.filter(Boolean).join(' +\u00a0'),
        discount > 0 && `−\u00a0${format.money(discount)}`,
        taxRate > 0 && t(bill.taxIncluded ? 'bill.withGst' : 'bill.plusGst', { rate: taxRate }),
    ]
        .filter(Boolean)
        .join(' ');
}

/** How far a package's choice has been made, as in "1 of 2 chosen". */
export const choiceCount = ({ t }, { count, left }) => t('picker.counted', { chosen: count - left, allowed: count });
