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
    extra: ({ t }, { note }) => ({ label: t('bill.extra'), detail: note }),
    discount: ({ t }) => ({ label: t('price.discount'), detail: null }),
    taxable: ({ t }) => ({ label: t('bill.taxable'), detail: null }),
    cgst: taxWords,
    sgst: taxWords,
};

/** A bill's rows as `[{ kind, label, detail, value }]`, for screens and papers alike. The total is not among them. */
export const billWords = (kit, { rows }) =>
    rows.map((row) => ({ kind: row.kind, ...WORDS[row.kind](kit, row), value: kit.format.money(row.amount) }));
