import { useDeferredValue } from 'react';

/** False for a screen's first paint, which then need not wait for what is out of view. */
export default function useHasPainted() {
    return useDeferredValue(true, false);
}
