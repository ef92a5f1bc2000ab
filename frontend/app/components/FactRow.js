import { Box } from './elements';
import Words from './Words.js';

const WEIGHTS = {
    plain: { label: 'body', value: 'body' },
    strong: { label: 'strong', value: 'strong' },
    total: { label: 'heading', value: 'title' },
};

/** A label and its figure on one line; the figure drops to the next line rather than break. */
export default function FactRow({
    label,
    value,
    weight = 'plain', // a key of WEIGHTS
    tone = 'ink',
}) {
    return (
        <Box className="flex-row flex-wrap items-center justify-end gap-x-3">
            <Words variant={WEIGHTS[weight].label} tone={tone} className="grow basis-28">
                {label}
            </Words>
            <Words variant={WEIGHTS[weight].value} tone={tone} className="text-right">
                {value}
            </Words>
        </Box>
    );
}
