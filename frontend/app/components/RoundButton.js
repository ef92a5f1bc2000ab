import Glyph from './Glyph.js';
import Tappable from './Tappable.js';
import useOnePress from './useOnePress.js';

const VARIANTS = {
    outlined: { box: 'border-2 border-brand bg-tint', tone: 'brand' },
    danger: { box: 'border-2 border-danger bg-dangerSoft', tone: 'danger' },
    bare: { box: '', tone: 'brand' },
};

export default function RoundButton({
    icon, // an Octicons name
    label, // the accessible name
    onPress,
    variant = 'outlined', // a key of VARIANTS
    disabled = false,
}) {
    const { press } = useOnePress(onPress);
    const { box, tone } = VARIANTS[variant];
    return (
        <Tappable
            aria-label={label}
            onPress={press}
            disabled={disabled}
            className={`h-11 w-11 items-center justify-center rounded-full ${box}`}
        >
            <Glyph name={icon} tone={tone} size={variant === 'bare' ? 22 : 18} />
        </Tappable>
    );
}
