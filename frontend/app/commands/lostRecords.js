import Refusal from '@catering/domain/records/Refusal.js';
import { eraseCopy, setStanding } from '../store/leaving.js';
import { phoneChanged } from '../store/phone.js';
import { putChanges, queueAhead } from '../store/queue.js';
import { selectLostOwner } from '../store/selectors.js';
import { changesToSendBack } from '../store/sendBack.js';
import { keepDraft } from './drafts.js';
import { joinSettings } from './settings.js';

/** Gives the signed-in account the records, waiting changes and drafts of one that the server has lost. */
export const takeLostRecords =
    () =>
    async (dispatch, getState, { api, disk, inTurn, sync }) => {
        const lostId = selectLostOwner(getState());
        const { standing } = await api.post('/auth/standing', { owner_id: lostId });
        await inTurn(async () => {
            if (!getState().replica.ownerId) throw new Refusal('signed_out');
            if (standing !== 'unknown') {
                await dispatch(setStanding(lostId, 'lockedOut'));
                throw new Refusal('account_is_back');
            }
            const { confirmed, outbox, drafts } = await disk.readKeptCopy(lostId);
            await dispatch(putChanges(outbox));
            await dispatch(queueAhead(changesToSendBack(confirmed, getState().replica.confirmed)));
            for (const [key, draft] of Object.entries(drafts)) await dispatch(keepDraft(key, draft));
            // All of it is now in this account's outbox, which keeps it until the server has it.
            await dispatch(eraseCopy(lostId, { wholly: true }));
        });
        await dispatch(joinSettings());
        sync.wake();
    };

/** The offer returns when the app is next opened. */
export const putOffLostRecords = () => phoneChanged({ isGiftPutOff: true });
