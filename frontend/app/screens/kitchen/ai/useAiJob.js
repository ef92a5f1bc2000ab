import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { runJob } from '../../../commands/aiJobs.js';

/**
 * One AI job at a time: `{ start, retry, isRunning, progress, fault }`.
 * `start(requestOf)` takes a function, since a retry must also redo whatever failed while preparing, such as an upload.
 * `run` is the command that is given the request.
 */
export default function useAiJob(onResult, run = runJob) {
    const dispatch = useDispatch();
    const [state, setState] = useState({});
    const running = useRef(null);
    useEffect(() => () => running.current?.abort(), []);

    async function start(requestOf) {
        running.current?.abort();
        const { signal } = (running.current = new AbortController());
        const show = (next) => signal.aborted || setState(next);
        const onProgress = (progress = 0) => show({ isRunning: true, progress });
        onProgress();
        try {
            const result = await dispatch(run(await requestOf(), { onProgress, signal }));
            show({});
            if (!signal.aborted) onResult(result);
        } catch (fault) {
            show({ fault, requestOf });
        }
    }

    return { ...state, start, retry: () => start(state.requestOf) };
}
