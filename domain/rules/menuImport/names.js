// Digits and signs alone do not make a name Marathi.
export const hasDevanagari = (text) => /[\u0904-\u0939]/.test(text);

export const letterCount = (text) => text.match(/[\p{L}\p{M}]/gu)?.length ?? 0;

/** `{ name_en }` or `{ name_mr }`, by its script. */
export const inItsScript = (name) => (hasDevanagari(name) ? { name_mr: name } : { name_en: name });

const unwrapped = (text) =>
    text
        .replace(/^[\s/|,:-]+|[\s/|,:(-]+$/g, '')
        .replace(/^\((.*)\)$|^\(([^)]*)$/, '$1$2')
        .trim();

/** `{ name_en, name_mr }`, either or both, from 'Misal Pav / मिसळ पाव' and its like. A lone foreign word stays in its name. */
export function namesIn(text) {
    if (!hasDevanagari(text)) return { name_en: text };
    const [, english, marathi] = text.match(/^([^\u0900-\u0963]+?)(\(? ?[\u0900-\u0963][^a-z]*)$/i) ?? [];
    const [, marathiFirst, englishLast] = text.match(/^([^a-z]+?)(\(? ?[a-z][^\u0900-\u0963]*)$/i) ?? [];
    const names = {
        name_en: unwrapped(english ?? englishLast ?? ''),
        name_mr: unwrapped(marathi ?? marathiFirst ?? ''),
    };
    const [shorter, longer] = Object.values(names)
        .map(letterCount)
        .sort((one, other) => one - other);
    return shorter >= 2 && shorter > longer * 0.3 ? names : { name_mr: text };
}
