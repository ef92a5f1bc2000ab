import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { plainTyping } from './digits.js';

// One run of digits and separators. Words may stand around it ("Mob: …"), but a second number may not.
const ONE_NUMBER = /^[^\d+]*(\+?[\d ().-]{10,30})[^\d]*$/;

const LONGEST_PASTE = 100;

/** The 10 digits of an Indian mobile, or of a landline with its STD code, however typed or pasted; else null. */
export function readPhone(text) {
    const [, number] = (text.length <= LONGEST_PASTE && ONE_NUMBER.exec(plainTyping(text))) || [];
    const phone = number && parsePhoneNumberFromString(number.replace(/[^\d+]/g, ''), 'IN');
    return phone?.countryCallingCode === '91' && /^[1-9]\d{9}$/.test(phone.nationalNumber)
        ? phone.nationalNumber
        : null;
}
