import { Box } from './elements';
import Glyph from './Glyph.js';
import Tappable from './Tappable.js';
import Words from './Words.js';

export default function ListRow({
    title,
    detail = null, // a second, quieter line
    value = null, // an amount or quantity at the end
    valueTone = 'ink',
    valueDetail = null, // what the value is, below it
    lead = null, // an element before the title
    action = null, // a button at the end, outside the row's own press
    onPress = null,
    checked = undefined, // true or false makes the row a checkbox
    tinted = false, // for a row that heads others
    children = null, // badges and the like, below the detail
}) {
    const isCheckbox = checked !== undefined;
    const Body = onPress ? Tappable : Box;
    const pressProps = onPress && { onPress, ...(isCheckbox && { role: 'checkbox', 'aria-checked': checked }) };

    const ground = `border-b border-tint ${tinted ? 'bg-tint' : 'bg-surface'}`;

    // Rows come by the dozen, so a part has a box of its own only when it holds more than one thing.
    const name = (layout) =>
        detail || children ? (
            <Box className={layout}>
                <Words variant="strong">{title}</Words>
                {!!detail && (
                    <Words variant="small" tone="muted">
                        {detail}
                    </Words>
                )}
                {children}
            </Box>
        ) : (
            <Words variant="strong" className={layout}>
                {title}
            </Words>
        );
    const figure = (
        <Words variant="strong" tone={valueTone} className="max-w-full">
            {value}
        </Words>
    );
    const body = (
        <Body
            {...pressProps}
            className={`min-h-14 flex-row items-center gap-3 px-4 py-2 ${action ? 'flex-1' : ground}`}
        >
            {isCheckbox && <Glyph name={checked ? 'check-circle-fill' : 'circle'} size={22} />}
            {lead}
            {value === null ? (
                name('min-w-0 flex-1')
            ) : (
                <Box className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3">
                    {name('min-w-0 shrink grow basis-28')}
                    {valueDetail ? (
                        <Box className="max-w-full items-end">
                            {figure}
                            <Words variant="small" tone="muted">
                                {valueDetail}
                            </Words>
                        </Box>
                    ) : (
                        figure
                    )}
                </Box>
            )}
            {onPress && !isCheckbox && !action && value === null && <Glyph name="chevron-right" tone="muted" />}
        </Body>
    );
    if (!action) return body;
    return (
        <Box className={`flex-row items-center pr-2 ${ground}`}>
            {body}
            {action}
        </Box>
    );
}
