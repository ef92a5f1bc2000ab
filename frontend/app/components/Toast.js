import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from './elements';
import Words from './Words.js';

const SHOWN_MS = 2500;

// It floats over the title and lets taps through, so it never hides the next button to press.
export default function Toast({ text, onDone }) {
    const { top } = useSafeAreaInsets();

    useEffect(() => {
        const timer = setTimeout(onDone, SHOWN_MS);
        return () => clearTimeout(timer);
    }, [onDone]);

    return (
        <Box style={{ pointerEvents: 'none', top: top + 8 }} className="absolute inset-x-5 items-center">
            <Box role="status" aria-live="polite" className="max-w-full rounded-3xl bg-ink px-5 py-2">
                <Words variant="strong" tone="canvas">
                    {text}
                </Words>
            </Box>
        </Box>
    );
}
