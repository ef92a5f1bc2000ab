import Octicons from '@expo/vector-icons/Octicons';
import { usePalette } from '../theme/palette.js';

export default function Glyph({
    name, // an Octicons name
    tone = 'brand', // a palette role
    size = 20,
}) {
    const { colors } = usePalette();
    return <Octicons name={name} size={size} color={colors[tone]} aria-hidden />;
}
