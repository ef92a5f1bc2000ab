import { derivedId } from '../records/derivedId.js';
import { nameKey } from '../values/sameName.js';

// A venue, a function's name or a kitchen note is typed once, in one script. Its wording in the other is kept by its
// text, so a hall is put into English once for all its bookings, and a changed text never keeps an old translation.

const wordsIn = (text, letters) => text.match(letters)?.length ?? 0;

/** 'mr' or 'en', by the script of most of a text's words; null when it has none. 'AC हॉल' is Marathi. */
export function scriptOf(text) {
    const [marathi, english] = [/[\u0900-\u0963\u0971-\u097f]+/g, /[a-z]{2,}/gi].map((word) => wordsIn(text, word));
    if (marathi + english === 0) return null;
    return marathi >= english ? 'mr' : 'en';
}

/** A reader of Marathi copes with a few English words, but one of English can read no Devanagari at all. */
export const isReadableIn = (text, language) =>
    language === 'mr' ? scriptOf(text) !== 'en' : !/[\u0900-\u0963\u0971-\u097f]/.test(text);

export const translationId = (typed) => derivedId('translation', nameKey(typed));

export const translationOf = (records, typed) => records.get('translation', translationId(typed))?.other ?? null;
