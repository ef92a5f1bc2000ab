const DEVANAGARI_ZERO = 0x0966;

/** '३५० plates' → '350 plates' */
export const latinDigits = (text) => text.replace(/[०-९]/g, (digit) => digit.charCodeAt(0) - DEVANAGARI_ZERO);

/** '350 plates' → '३५० plates' */
export const devanagariDigits = (text) =>
    text.replace(/[0-9]/g, (digit) => String.fromCharCode(DEVANAGARI_ZERO + Number(digit)));

/** Text with Latin digits, and without the outer spaces and invisible marks that come along with a paste. */
export const plainTyping = (text) =>
    latinDigits(text)
        .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '')
        .replace(/[\u2010-\u2015\u2212]/g, '-')
        .replace(/\s+/g, ' ')
        .trim();
