import { searchIndexOf } from '@catering/domain/values/searchIndex.js';
import { keyReaderFor } from '@catering/domain/values/searchKeys.js';
import { useEffect } from 'react';

const AFTER_OPENING_MS = 200;
const SLICE_MS = 10;

/** Reads a long list's names in short slices once the screen is up, so that the first key of a search need not. */
export default function useSearchWarmUp(items, textsOf) {
    useEffect(() => {
        if (!textsOf) return undefined;
        const readKeys = keyReaderFor(textsOf);
        let done = 0;
        let timer = setTimeout(work, AFTER_OPENING_MS);
        function work() {
            const deadline = performance.now() + SLICE_MS;
            while (done < items.length && performance.now() < deadline) {
                readKeys(items[done]);
                done += 1;
            }
            timer = setTimeout(done < items.length ? work : () => searchIndexOf(items, textsOf));
        }
        return () => clearTimeout(timer);
    }, [items, textsOf]);
}
