import { menuCandidates } from '@catering/domain/rules/menuImport/candidates.js';
import { selectDraft, selectRecords } from '../store/selectors.js';
import { followJob, resultOf } from './aiJobs.js';
import { dropDraft, keepDraft } from './drafts.js';

/** The drafts that hold a photo's job while the server reads it, and then its dishes while the owner reviews them. */
export const READING = 'menuReading';
export const PHOTO_REVIEW = 'menuReview';

/** Reads an uploaded photo into the review. A reading that was left, or cut off by the network, is taken up again. */
export const readMenuPhoto = (input_key, controls) => async (dispatch, getState, services) => {
    let job = selectDraft(getState(), READING);
    if (job?.input_key !== input_key) {
        job = await services.api.post('/ai/jobs', { kind: 'menu_upload', input_key });
        await dispatch(keepDraft(READING, job));
    }
    const ended = await followJob(job, controls, services);
    if (controls.signal.aborted) return;
    if (ended.status === 'done') {
        await dispatch(keepDraft(PHOTO_REVIEW, menuCandidates(selectRecords(getState()), ended.result.categories)));
    }
    await dispatch(dropDraft(READING));
    resultOf(ended);
};
