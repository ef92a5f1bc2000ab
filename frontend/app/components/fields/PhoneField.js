import { latinDigits, visibleText } from '@catering/domain/values/digits.js';
import { formatWithMask } from 'react-native-mask-input';
import DigitsField from './DigitsField.js';

const FIVE_DIGITS = Array(5).fill(/\d/);
const MASK = [...FIVE_DIGITS, ' ', ...FIVE_DIGITS];

// The mask would cut "+91 91000 00001" to a different number, so it only spaces out a bare one.
function masked(text) {
    const bare = latinDigits(visibleText(text)).replaceAll(' ', '');
    return /^[1-9]\d{0,9}$/.test(bare) ? formatWithMask({ text: bare, mask: MASK }).masked : text;
}

export default function PhoneField({ value, ...fieldProps }) {
    return <DigitsField inputMode="tel" value={masked(value)} {...fieldProps} />;
}
