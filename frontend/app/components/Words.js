import { latinDigits } from '@catering/domain/values/digits.js';
import { standardText } from '@catering/domain/values/standardText.js';
import { useLanguage } from '../i18n/useLanguage.js';
import { TEXT_TONES } from '../theme/tones.js';
import { TextBox } from './elements';

const VARIANTS = {
    hero: 'font-heavy text-hero',
    title: 'font-heavy text-title',
    heading: 'font-heavy text-heading',
    strong: 'font-heavy text-body',
    body: 'font-regular text-body',
    label: 'font-heavy text-small',
    small: 'font-regular text-small',
    tiny: 'font-heavy text-tiny',
};

const DEVANAGARI_DIGIT = /[०-९]/;

// A note or an address that was typed with Marathi digits.
function InShownDigits({ text }) {
    return useLanguage().language === 'en' ? latinDigits(text) : text;
}

function shown(child, at) {
    if (typeof child !== 'string') return child;
    const text = standardText(child);
    return DEVANAGARI_DIGIT.test(text) ? <InShownDigits key={at} text={text} /> : text;
}

export default function Words({
    variant = 'body', // a key of VARIANTS
    tone = 'ink', // a key of TEXT_TONES
    className = '', // layout only
    children,
    ...textProps
}) {
    const level = textProps.role === 'heading' ? 2 : undefined;
    return (
        <TextBox
            aria-level={level}
            className={`shrink ${VARIANTS[variant]} ${TEXT_TONES[tone]} ${className}`}
            {...textProps}
        >
            {Array.isArray(children) ? children.map(shown) : shown(children, 0)}
        </TextBox>
    );
}
