import FirstSyncGate from './FirstSyncGate.js';
import LostRecordsGate from './LostRecordsGate.js';
import ReviewGate from './ReviewGate.js';
import UpdateGate from './UpdateGate.js';

const GATES = { update: UpdateGate, firstSync: FirstSyncGate, review: ReviewGate, gift: LostRecordsGate };

/** Stands in for every screen of the account while none may be shown. `name` is selectGate's. */
export default function Gate({ name }) {
    const Shown = GATES[name];
    return <Shown />;
}
