import { SOFT_GROUNDS } from '../theme/tones.js';
import { Box } from './elements';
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
        <Box role={tone === 'danger' ? 'alert' : undefined} className={`gap-2 rounded-lg p-3 ${SOFT_GROUNDS[tone]}`}>
            <Box className="flex-row gap-2">
                <Box className="pt-1">
                    <Glyph name={icon} tone={tone} size={18} />
                </Box>
                <Box className="flex-1">
                    {title && (
                        <Words variant="strong" tone={tone}>
                            {title}
                        </Words>
                    )}
                    <Words>{text}</Words>
                </Box>
            </Box>
            {children}
        </Box>
    );
}
