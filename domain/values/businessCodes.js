import { plainTyping } from './digits.js';

// The codes on a letterhead. Each `tidy…` gives the stored spelling of what was typed or pasted, label and all.

const SIGNS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** A state's number, a PAN, a branch, one spare sign and the check character. */
export const GSTIN = /^\d\d[A-Z]{5}\d{4}[A-Z][1-9A-Z][0-9A-Z]{2}$/;
export const FSSAI = /^\d{14}$/;
// An email address has a dot after the @, and a UPI ID has none.
export const UPI_ID = /^[a-z0-9][a-z0-9._-]{1,99}@[a-z][a-z0-9]{1,49}$/;

/** True when the last character is the Luhn mod 36 check of the others, which any one wrong character fails. */
export function hasCheckCharacter(gstin) {
    const sum = [...gstin].reduce((total, sign, at) => {
        const product = SIGNS.indexOf(sign) * (at % 2 === 0 ? 1 : 2);
        return total + Math.floor(product / SIGNS.length) + (product % SIGNS.length);
    }, 0);
    return sum % SIGNS.length === 0;
}

const withoutLabel = (typed) => plainTyping(typed.normalize('NFKC')).replace(/^[^:]*:/, '');

const signsOf = (typed) =>
    withoutLabel(typed)
        .toUpperCase()
        .replace(/[ ./-]/g, '');

export const tidyGstin = (typed) => signsOf(typed).replace(/^GST(IN)?(NO)?/, '');

export const tidyFssai = (typed) => signsOf(typed).replace(/^(FSSAI)?(LIC(EN[CS]E)?|REG)?(NO)?/, '');

/** The link that a shop's QR code holds gives its ID too. */
export function tidyUpiId(typed) {
    const inLink = /[?&]pa=([^&]*)/.exec(typed)?.[1].replace('%40', '@');
    return withoutLabel(inLink ?? typed)
        .toLowerCase()
        .replace(/^upi( id)? (?!@)(- )?| /g, '');
}

/** What a UPI app reads from a QR code. It names no amount, since a paper outlives the balance on it. */
export function upiLink(upiId, businessName) {
    // The apps show the bank's own name for the payee. Plain letters keep the code coarse enough for a cheap camera.
    const payee = businessName?.match(/[a-z]+/gi)?.slice(0, 5) ?? [upiId.split('@')[0]];
    return `upi://pay?pa=${upiId}&pn=${payee.join('%20')}&cu=INR`;
}
