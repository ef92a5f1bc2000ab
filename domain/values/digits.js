const DEVANAGARI_ZERO = 0x0966;

/** '३५० plates' → '350 plates' */
export const latinDigits = (text) => text.replace(/[०-९]/g, (digit) => digit.charCodeAt(0) - DEVANAGARI_ZERO);

/** '350 plates' → '३५० plates' */
export const devanagariDigits = (text) =>
    text.replace(/[0-9]/g, (digit) => String.fromCharCode(DEVANAGARI_ZERO + Number(digit)));

// Whatever Unicode says is drawn as nothing, the blank of Braille, and control characters other than white space.
const INVISIBLE = /(?![\t-\r])[\p{Default_Ignorable_Code_Point}\p{Cf}\p{Cc}\u2800]/gu;

/** Text without the marks that come along with a paste and cannot be seen. */
export const visibleText = (text) => text.replace(INVISIBLE, '');

/** Text with Latin digits and single spaces, and with nothing in it that cannot be seen. */
export const plainTyping = (text) =>
    latinDigits(visibleText(text))
        .replace(/[\u2010-\u2015\u2212]/g, '-')
        .replace(/\s+/g, ' ')
        .trim();
