import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { selectRecords, selectToday } from '../store/selectors.js';

const AFTER_OPENING_MS = 100;

/** Runs the jobs while the owner reads Home, one at a time, so that a tap gets in between them. */
export default function useWarmUps(jobs) {
    const store = useStore();
    useEffect(() => {
        if (!jobs) return undefined;
        let timer = setTimeout(run, AFTER_OPENING_MS, jobs);
        function run([job, ...rest]) {
            job(selectRecords(store.getState()), selectToday(store.getState()));
            if (rest.length > 0) timer = setTimeout(run, 0, rest);
        }
        return () => clearTimeout(timer);
    }, [jobs, store]);
}
