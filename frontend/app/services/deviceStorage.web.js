import { createStore, delMany, entries as allEntries, getMany, keys, setMany } from 'idb-keyval';

const NAME = 'catering-business-manager';
const database = createStore(NAME, 'cache');
const otherTabs = new BroadcastChannel(NAME);

// Each tab pulls records for itself; telling of those too would have the tabs wake each other for ever.
function announce(changedKeys) {
    if (changedKeys.some((key) => /^(session|preferences|kept)$|\/outbox\/|\/review$/.test(key)))
        otherTabs.postMessage('written');
}

const MOST_ONE_BY_ONE = 200;

// Opening a large account wants nearly all of a thousand keys, and each is otherwise a request of its own.
async function read(wanted) {
    if (wanted.length <= MOST_ONE_BY_ONE) return getMany(wanted, database);
    const texts = new Map(await allEntries(database));
    return wanted.map((key) => texts.get(key));
}

/** Text by key, in IndexedDB: localStorage ends at 5 MB. */
export const deviceStorage = {
    keys: () => keys(database),
    read,
    write: (entries) => setMany(entries, database).then(() => announce(entries.map(([key]) => key))),
    remove: (unwanted) => delMany(unwanted, database).then(() => announce(unwanted)),
    // Browsers withhold locks from plain-HTTP pages, which the demo on a local network is.
    exclusively: (job) => (navigator.locks ? navigator.locks.request(NAME, job) : job()),
    onOtherTabWrite: (listener) => otherTabs.addEventListener('message', listener),
};
