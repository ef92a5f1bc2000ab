import { distance } from 'fastest-levenshtein';
import { latinDigits } from '#domain/values/digits.js';

const ALIKE = 0.85;
const PAIRED = 0.7;

const plain = (name) =>
    latinDigits(name)
        .normalize('NFC')
        .toLowerCase()
        .replace(/[^\p{L}\p{M}\p{N}]/gu, '');

function likeness(one, other) {
    const [first, second] = [plain(one), plain(other)];
    return 1 - distance(first, second) / Math.max(first.length, second.length, 1);
}

/** Pairs what was read with what is printed (`{ name, name_mr?, price?, veg? }`), one to one, the most alike first. */
export function scoreMenu(categories, printed) {
    const found = categories.flatMap(({ items }) => items);
    const candidates = found.flatMap((item) =>
        printed.map((answer) => {
            const names = [item.name_en, item.name_mr].filter(Boolean);
            const alike = names.flatMap((name) =>
                [answer.name, answer.name_mr ?? ''].map((right) => likeness(name, right)),
            );
            return { item, answer, alike: Math.max(...alike) };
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
    const marked = pairs.filter(({ answer }) => typeof answer.veg === 'boolean');
    // A Marathi name counts only on the dish that also has its English one, and a dish that was missed counts as wrong.
    const bilingual = printed
        .filter(({ name_mr }) => name_mr)
        .map((answer) => {
            const { item } = pairs.find((pair) => pair.answer === answer) ?? {};
            const isPaired = item?.name_mr && item.name_en && likeness(item.name_en, answer.name) >= PAIRED;
            return { item, answer, alike: isPaired ? likeness(item.name_mr, answer.name_mr) : 0 };
        });
    return {
        marathi: bilingual.length,
        wrongMarathi: bilingual.filter(({ alike }) => alike < ALIKE),
        exactMarathi: bilingual.filter(({ alike }) => alike === 1).length,
        marks: marked.length,
        wrongMarks: marked.filter(({ item, answer }) => item.veg_unsure || item.veg !== answer.veg),
        f1: (200 * pairs.length) / (found.length + printed.length || 1),
        prices: priced.length,
        wrongPrices: priced.filter(({ item, answer }) => item.price_per_plate !== answer.price),
        extra: [...extra],
        missed: [...missed],
    };
}
