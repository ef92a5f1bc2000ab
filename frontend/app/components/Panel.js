import { useState } from 'react';
import { usePalette } from '../theme/palette.js';
import { Box } from './elements';
import Glyph from './Glyph.js';
import Tappable from './Tappable.js';
import Words from './Words.js';

export default function Panel({
    title = null, // without one there is no header
    icon = null, // an Octicons name
    action = null, // an element at the header's end
    folds = false, // the header opens and shuts the body
    startsShut = false,
    flush = false, // no padding, for a stack of ListRows
    children,
}) {
    const { shadow } = usePalette();
    const [isOpen, setOpen] = useState(!startsShut);
    const heading = (
        <>
            {icon && <Glyph name={icon} />}
            <Words role={folds ? undefined : 'heading'} variant="heading" tone="brand" className="min-w-0 flex-1">
                {title}
            </Words>
        </>
    );
    const headingBox = 'min-h-12 flex-1 flex-row items-center gap-2 px-4 py-1.5';

    return (
        <Box style={shadow} className="overflow-hidden rounded-xl bg-surface">
            {title && (
                <Box className="flex-row items-center bg-tint">
                    {folds ? (
                        <Tappable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} className={headingBox}>
                            {heading}
                            <Glyph name={isOpen ? 'chevron-up' : 'chevron-down'} />
                        </Tappable>
                    ) : (
                        <Box className={headingBox}>{heading}</Box>
                    )}
                    {action && <Box className="flex-row items-center pr-2">{action}</Box>}
                </Box>
            )}
            {isOpen && (flush ? children : <Box className="gap-3 p-4">{children}</Box>)}
        </Box>
    );
}
