import { distance } from 'fastest-levenshtein';

const ALIKE = 0.85;

const plain = (name) =>
    name
        .normalize('NFC')
        .toLowerCase()
        .replace(/[^\p{L}\p{M}\p{N}]/gu, '');

function likeness(one, other) {
    const [first, second] = [plain(one), plain(other)];
    return 1 - distance(first, second) / Math.max(first.length, second.length, 1);
}

/** Pairs what was read with what is printed (`{ name, price }`), one to one, the most alike first. */
export function scoreMenu(categories, printed) {
    const found = categories.flatMap(({ items }) => items);
    const candidates = found.flatMap((item) =>
        printed.map((answer) => {
            const names = [item.name_en, item.name_mr].filter(Boolean);
            return { item, answer, alike: Math.max(...names.map((name) => likeness(name, answer.name))) };
        }),
    );
    const [extra, missed, pairs] = [new Set(found), new Set(printed), []];
    for (const pair of candidates.filter(({ alike }) => alike >= ALIKE).sort((one, other) => other.alike - one.alike)) {
        if (!extra.has(pair.item) || !missed.has(pair.answer)) continue;
        extra.delete(pair.item);
        missed.delete(pair.answer);
        pairs.push(pair);
    }
    const priced = pairs.filter(({ answer }) => typeof answer.price === 'number');
    return {
        f1: (200 * pairs.length) / (found.length + printed.length || 1),
        prices: priced.length,
        wrongPrices: priced.filter(({ item, answer }) => item.price_per_plate !== answer.price),
        extra: [...extra],
        missed: [...missed],
    };
}
