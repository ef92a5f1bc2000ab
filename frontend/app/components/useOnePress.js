import { useRef, useState } from 'react';

/** Ignores further presses while an async handler runs, so that a double tap acts once. */
export default function useOnePress(onPress) {
    const running = useRef(false);
    const [busy, setBusy] = useState(false);

    async function press() {
        if (running.current) return;
        const work = onPress();
        if (!work?.then) return;
        running.current = true;
        setBusy(true);
        await Promise.resolve(work).finally(() => {
            running.current = false;
            setBusy(false);
        });
    }

    return { press, busy };
}
