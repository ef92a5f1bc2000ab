import { Box } from './elements';
import Words from './Words.js';

/** Stands above a run of cards. */
export default function ListHeading({
    title,
    detail = null, // a count or a sum, at the line's end
}) {
    return (
        <Box className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Words role="heading" variant="heading" tone="brand">
                {title}
            </Words>
            {detail && (
                <Words variant="label" tone="muted">
                    {detail}
                </Words>
            )}
        </Box>
    );
}
