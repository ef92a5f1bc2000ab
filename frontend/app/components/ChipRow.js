import { Box, ScrollBox } from './elements';
import Glyph from './Glyph.js';
import Tappable from './Tappable.js';
import Words from './Words.js';

const GROUP_ROLES = { radio: 'radiogroup', tab: 'tablist' };
const STATE_PROPS = { radio: 'aria-checked', tab: 'aria-selected' };

export default function ChipRow({
    label, // the group's accessible name
    options, // [{ value, title, icon? }]
    value,
    onChange,
    role = 'radio', // 'tab' where the chips swap the content below
    scrolls = false, // one sideways line that runs to the page's edges, instead of wrapping
}) {
    const chips = options.map((option) => {
        const isChosen = option.value === value;
        const tone = isChosen ? 'canvas' : 'brand';
        const box = isChosen ? 'border-brand bg-brand' : 'border-outline bg-surface';
        return (
            <Tappable
                key={String(option.value)}
                role={role}
                {...{ [STATE_PROPS[role]]: isChosen }}
                onPress={() => onChange(option.value)}
                className={`max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-4 py-1 ${box}`}
            >
                {option.icon && <Glyph name={option.icon} tone={tone} size={16} />}
                <Words variant="label" tone={tone}>
                    {option.title}
                </Words>
            </Tappable>
        );
    });
    const group = (
        <Box role={GROUP_ROLES[role]} aria-label={label} className={`flex-row gap-2 ${scrolls ? 'px-5' : 'flex-wrap'}`}>
            {chips}
        </Box>
    );

    if (!scrolls) return group;
    return (
        <ScrollBox
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            className="-mx-5 shrink-0 grow-0"
        >
            {group}
        </ScrollBox>
    );
}
