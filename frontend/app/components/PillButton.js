import { ActivityIndicator } from 'react-native';
import { usePalette } from '../theme/palette.js';
import Glyph from './Glyph.js';
import Tappable from './Tappable.js';
import useOnePress from './useOnePress.js';
import Words from './Words.js';

const VARIANTS = {
    filled: { box: 'border-brand bg-brand', tone: 'canvas' },
    outlined: { box: 'border-brand bg-tint', tone: 'brand' },
    danger: { box: 'border-danger bg-dangerSoft', tone: 'danger' },
    link: { box: 'border-transparent', tone: 'brand', text: 'underline' },
};

export default function PillButton({
    title,
    onPress, // while its promise is pending the button spins and takes no second press
    variant = 'filled', // a key of VARIANTS
    icon = null, // an Octicons name
    compact = false, // smaller text, for rows of actions
    label = title, // the accessible name, where the title alone is unclear
    disabled = false,
    className = '', // layout only
}) {
    const { colors } = usePalette();
    const { press, busy } = useOnePress(onPress);
    const { box, tone, text = '' } = VARIANTS[variant];
    const size = compact ? 'gap-1.5 px-3 py-1' : 'gap-2 px-5 py-2.5';

    return (
        <Tappable
            aria-label={label}
            aria-busy={busy}
            onPress={press}
            disabled={disabled}
            className={`max-w-full flex-row items-center justify-center rounded-full border-2 ${size} ${box} ${className}`}
        >
            {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
            {!busy && icon && <Glyph name={icon} tone={tone} size={compact ? 16 : 20} />}
            <Words variant={compact ? 'label' : 'strong'} tone={tone} className={`text-center ${text}`}>
                {title}
            </Words>
        </Tappable>
    );
}
