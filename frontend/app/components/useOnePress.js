import { useRef, useState } from 'react';

// Most saves are over sooner, and a spinner that flashes by only holds them up.
const BUSY_AFTER_MS = 250;

/** Ignores further presses while an async handler runs, so that a double tap acts once. */
export default function useOnePress(onPress) {
    const running = useRef(false);
    const [busy, setBusy] = useState(false);

    async function press() {
        if (running.current) return;
        const work = onPress();
        if (!work?.then) return;
        running.current = true;
        const timer = setTimeout(setBusy, BUSY_AFTER_MS, true);
        await Promise.resolve(work).finally(() => {
            clearTimeout(timer);
            running.current = false;
            setBusy(false);
        });
    }

    return { press, busy };
}
