import { Box } from '../elements';
import Words from '../Words.js';

/** The label above a field and its error, or else its hint, below. */
export default function FieldFrame({ label = null, error = null, hint = null, children }) {
    return (
        <Box className="gap-1">
            {label && (
                <Words variant="label" tone="brand" className="px-1">
                    {label}
                </Words>
            )}
            {children}
            {!!(error || hint) && (
                <Words
                    key={error ? 'error' : 'hint'}
                    role={error ? 'alert' : undefined}
                    variant="small"
                    tone={error ? 'danger' : 'muted'}
                    className="px-1"
                >
                    {error || hint}
                </Words>
            )}
        </Box>
    );
}
