// Which rows of a pasted list are no dishes: its headings, titles and remarks.
import { latinDigits } from '../../values/digits.js';
import { plainWords } from '../../values/plainText.js';
import { namesOf } from '../../values/sameName.js';
import { nameTest } from '../diet.js';
import {
    isCapitals,
    isCharge,
    isColumnLabel,
    isNote,
    mentionsSection,
    namesFood,
    namesOnlySection,
} from './menuWords.js';

const MOST_WORDS = 10;

const isKindWord =
    nameTest(`rice dal roti biryani noodle thali sabzi bhaji paneer chicken mutton fish egg dosa pizza sandwich
    veg non jain upvas भात राईस डाळ रोटी पोळी बिर्याणी थाळी भाजी पनीर चिकन मटण मासे गोड शाकाहारी मांसाहारी व्हेज नॉन उपवास*`);

export const nameOf = (row) => namesOf(row).join(' / ');
export const namesSection = (row) => namesOf(row).some(namesOnlySection);
const namesKind = (row) =>
    namesOf(row).some((name) => plainWords(name).every((word) => isKindWord(word) || mentionsSection(word)));
export const isBare = (row) => row.isAlone && !row.reason && row.price === undefined;
export const shareOf = (rows, holds) => rows.filter(holds).length / (rows.length || 1);

/** Tells a heading from a dish with no price, by its words and by how the rest of the list is written. */
export function headingTest(rows) {
    const plain = rows.filter((row) => !row.isDressed && !namesSection(row));
    const mostlyPriced = shareOf(plain, (row) => !isBare(row)) > 0.5;
    const dressesDishes = shareOf(rows, (row) => row.isDressed) > 0.6 && rows.length > 2;
    return (row, next) => {
        if (!isBare(row)) return false;
        if (row.isDressed && !dressesDishes) return true;
        if (namesSection(row)) return !row.isListed || Boolean(next && !isBare(next)) || row.opensBlock;
        if (!next || row.isListed) return false;
        if (next.isListed || (isCapitals(nameOf(row)) && /[a-z]/.test(nameOf(next)))) return true;
        if (namesKind(row))
            return mostlyPriced || namesSection(next) || (row.opensBlock && !next.opensBlock && row !== rows[0]);
        return (
            mostlyPriced && !namesFood(nameOf(row)) && (row.opensBlock || mentionsSection(nameOf(row))) && !isBare(next)
        );
    };
}

export const isLong = (row) => row.text.split(' ').length > MOST_WORDS;

/** 'Diwali 2027', whose number is no price. */
export const endsInYear = (row) =>
    row.isAlone &&
    /(?:\p{L}\p{M}* |\d[/.-])20[2-4]\d\W*$/u.test(latinDigits(row.text)) &&
    !/\/-$/.test(row.text) &&
    !namesFood(row.text);

/** The business's name, a greeting, terms or a total. 'Hotel style sambar 40' is a dish. */
export function isRemark(row) {
    if (isCharge(nameOf(row)) || (row.isAlone && !row.price && isLong(row))) return true;
    const isPricedFood = row.price !== undefined && !/20[2-4]\d$/.test(row.text) && namesFood(row.text);
    const isTitled = isNote(row.text) || /\b(?:rate|price|dish) ?(?:list|card)\b|list of|यादी/i.test(row.text);
    return (
        !isPricedFood &&
        (row.isAlone || row.price === undefined) &&
        (isTitled || (isBare(row) && isColumnLabel(row.text) && !namesFood(row.text)))
    );
}
