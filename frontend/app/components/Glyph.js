import Octicons from '@expo/vector-icons/Octicons';
import { usePalette } from '../theme/palette.js';
import { TextBox } from './elements';

// One plain Text: a screen has dozens of icons, and the library's component checks its font each time. Shell loads it once.
export default function Glyph({
    name, // an Octicons name
    tone = 'brand', // a palette role
    size = 20,
}) {
    const { colors } = usePalette();
    const look = { fontFamily: Octicons.getFontFamily(), fontSize: size, color: colors[tone] };
    return (
        <TextBox cssInterop={false} aria-hidden selectable={false} allowFontScaling={false} style={look}>
            {String.fromCodePoint(Octicons.glyphMap[name])}
        </TextBox>
    );
}
