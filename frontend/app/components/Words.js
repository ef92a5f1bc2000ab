import { standardText } from '@catering/domain/values/standardText.js';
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

const standard = (child) => (typeof child === 'string' ? standardText(child) : child);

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
            {Array.isArray(children) ? children.map(standard) : standard(children)}
        </TextBox>
    );
}
