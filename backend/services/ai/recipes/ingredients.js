import { plainWords } from '#domain/values/plainText.js';
import { soundKey } from '#domain/values/soundKey.js';
import table from './data/ingredients.js';
import { listIn, rowsIn } from './readData.js';

// A litre counts as a kilogram: near enough to compare portions.
const GRAMS = { kg: 1000, g: 1, L: 1000, ml: 1 };

/** Each ingredient by its key. `grams` is the weight of one of its unit. */
export const INGREDIENTS = new Map(
    rowsIn(table).map(({ heading, row }) => {
        const [key, name_en, name_mr, others, unit, pack, pieceGrams] = listIn(row, '|', { keepBlanks: true });
        const grams = GRAMS[unit] ?? Number(pieceGrams);
        return [
            key,
            { key, group: heading, name_en, name_mr, other_names: listIn(others), unit, pack: Number(pack), grams },
        ];
    }),
);

export const isMeat = (key) => INGREDIENTS.get(key)?.group === 'meat';

export const namesOf = ({ name_en, name_mr, other_names = [] }) => [name_en, name_mr, ...other_names].filter(Boolean);

const letters = (text) => plainWords(text).join('');

function indexBy(keyOf) {
    const index = new Map();
    for (const ingredient of INGREDIENTS.values()) {
        for (const key of new Set(namesOf(ingredient).map(keyOf))) index.set(key, index.has(key) ? null : ingredient);
    }
    return index;
}

// Short sounds fit too many words: tel is oil, and til is sesame.
const longSound = (text) => (soundKey(text).length >= 4 ? soundKey(text) : '');
const [BY_LETTERS, BY_SOUND] = [indexBy(letters), indexBy(longSound)];

/** The listed ingredient that an owner's `{ name_en, name_mr }` stands for, if any. */
export function ingredientNamed(record) {
    const names = namesOf(record);
    const found = [
        ...names.map((name) => BY_LETTERS.get(letters(name))),
        ...names.map((name) => BY_SOUND.get(longSound(name))),
    ];
    return found.find(Boolean);
}
