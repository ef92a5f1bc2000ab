import { SOFT_GROUNDS } from '../theme/tones.js';
import { Box } from './elements';
import Glyph from './Glyph.js';
import Words from './Words.js';

export default function Tag({
    title,
    tone = 'brand', // a key of SOFT_GROUNDS
    icon = null, // an Octicons name
}) {
    return (
        <Box
            className={`max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-0.5 ${SOFT_GROUNDS[tone]}`}
        >
            {icon && <Glyph name={icon} tone={tone} size={14} />}
            <Words variant="label" tone={tone}>
                {title}
            </Words>
        </Box>
    );
}
