import { useLanguage } from '../i18n/useLanguage.js';
import { Box } from './elements';
import Glyph from './Glyph.js';

// India's food marks: a green dot or a red triangle, in a square.
const MARKS = {
    veg: { box: 'border-success', tone: 'success', icon: 'dot-fill', size: 14 },
    nonVeg: { box: 'border-danger', tone: 'danger', icon: 'triangle-up', size: 16 },
};

export default function VegMark({ veg }) {
    const { t } = useLanguage();
    const { box, tone, icon, size } = MARKS[veg ? 'veg' : 'nonVeg'];
    return (
        <Box
            role="img"
            aria-label={veg ? t('common.veg') : t('common.nonVeg')}
            className={`h-5 w-5 items-center justify-center rounded border-2 ${box}`}
        >
            <Glyph name={icon} tone={tone} size={size} />
        </Box>
    );
}
