import { useEffect, useState } from 'react';
import useHasPainted from '../components/useHasPainted.js';

const RETRY_MS = 2000;

const load = () =>
    import('./afterHome.js').catch(() => new Promise((resolve) => setTimeout(resolve, RETRY_MS)).then(load));

/** `afterHome` is null until its script has come. Where the app `opensAtHome`, that is fetched behind Home. */
export default function useAfterHome() {
    const [opensAtHome] = useState(() => window.location.pathname === '/');
    const [afterHome, setAfterHome] = useState(null);
    const isWanted = useHasPainted() || !opensAtHome;
    useEffect(() => {
        if (isWanted) load().then(setAfterHome);
    }, [isWanted]);
    return { afterHome, opensAtHome };
}
