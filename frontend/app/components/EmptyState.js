import { Box } from './elements';
import Glyph from './Glyph.js';
import PillButton from './PillButton.js';
import Words from './Words.js';

export default function EmptyState({
    icon, // an Octicons name
    title,
    hint = null, // what to do next
    action = null, // PillButton props
}) {
    return (
        <Box className="items-center gap-2 px-2 py-8">
            <Box className="h-16 w-16 items-center justify-center rounded-full bg-tint">
                <Glyph name={icon} size={28} />
            </Box>
            <Words variant="heading" className="text-center">
                {title}
            </Words>
            {hint && (
                <Words tone="muted" className="text-center">
                    {hint}
                </Words>
            )}
            {action && <PillButton icon="plus" className="mt-2" {...action} />}
        </Box>
    );
}
