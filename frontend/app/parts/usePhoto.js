import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { openPhoto } from '../commands/photos.js';
import { useSyncStatus } from '../store/hooks.js';

/** A stored photo's `{ uri, fault }`. One that this phone has never shown needs internet, and comes when it is back. */
export default function usePhoto(photoKey) {
    const dispatch = useDispatch();
    const online = useSyncStatus('online');
    const [outcome, setOutcome] = useState({});

    useEffect(() => {
        dispatch(openPhoto(photoKey)).then(
            (uri) => setOutcome({ uri }),
            (fault) => setOutcome({ fault }),
        );
    }, [dispatch, photoKey, online]);
    return outcome;
}
