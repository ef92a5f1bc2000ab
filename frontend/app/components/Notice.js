import { View } from 'react-native';
import { SOFT_GROUNDS } from '../theme/tones.js';
import Glyph from './Glyph.js';
import Words from './Words.js';

const ICONS = { brand: 'info', muted: 'info', info: 'info', success: 'check-circle', warning: 'alert', danger: 'stop' };

/** A tinted block: a fact, a hint or a fault, with its buttons as children. */
export default function Notice({
    text,
    title = null,
    tone = 'brand', // a key of SOFT_GROUNDS
    icon = ICONS[tone],
    children = null,
}) {
    return (
        <View role={tone === 'danger' ? 'alert' : undefined} className={`gap-2 rounded-lg p-3 ${SOFT_GROUNDS[tone]}`}>
            <View className="flex-row gap-2">
                <View className="pt-1">
                    <Glyph name={icon} tone={tone} size={18} />
                </View>
                <View className="flex-1">
                    {title && (
                        <Words variant="strong" tone={tone}>
                            {title}
                        </Words>
                    )}
                    <Words>{text}</Words>
                </View>
            </View>
            {children}
        </View>
    );
}
