import { latinDigits } from '@catering/domain/values/digits.js';
import { formatWithMask } from 'react-native-mask-input';
import TextField from './TextField.js';

const FIVE_DIGITS = Array(5).fill(/[0-9०-९]/);
const MASK = [...FIVE_DIGITS, ' ', ...FIVE_DIGITS];

// The mask would cut "+91 91000 00001" to a different number, so it only spaces out a bare one.
function masked(text) {
    const bare = text.replaceAll(' ', '');
    return /^[1-9]\d{0,9}$/.test(latinDigits(bare)) ? formatWithMask({ text: bare, mask: MASK }).masked : text;
}

export default function PhoneField({ value, ...fieldProps }) {
    return <TextField inputMode="tel" autoComplete="off" value={masked(value)} {...fieldProps} />;
}
