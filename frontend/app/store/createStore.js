import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import pLimit from 'p-limit';
import { replicaReducer } from './replica.js';
import { createDisk } from './disk.js';
import { readStorage } from './opening.js';
import { phoneChanged, phoneSlice } from './phone.js';
import { checkDay } from './time.js';

/**
 * The Redux store on `{ storage, vault, clock, newId, defaultLanguage }`, and `extra`, the third argument of its
 * thunks. `opened` resolves once the storage has been read, or has failed to be.
 */
export function createStore({ storage, vault, clock, newId, defaultLanguage = 'en' }) {
    const disk = createDisk(storage, {
        onFault: (storageFault) => store.dispatch(phoneChanged({ storageFault })),
        onDamage() {
            extra.cache.isDamaged = true;
            // Buckets are parsed while a screen renders, which is no time to dispatch.
            Promise.resolve().then(() => extra.sync.wake());
        },
    });
    const extra = {
        disk,
        vault,
        clock,
        newId,
        inTurn: pLimit(1),
        credentials: { token: null, ending: [] },
        cache: { isDamaged: false },
    };

    // redux-persist says when to read and write; the disk does it by the bucket, and reports its own faults.
    const adapter = {
        getItem: () => store.dispatch(readStorage()),
        setItem: (_, { replica }) => (replica ? disk.saveReplica(replica).catch(() => {}) : Promise.resolve()),
    };
    const reducer = persistReducer(
        { key: 'cache', storage: adapter, whitelist: ['replica'], serialize: false, deserialize: false, timeout: 0 },
        combineReducers({ phone: phoneSlice.reducer, replica: replicaReducer }),
    );
    const store = configureStore({
        reducer,
        devTools: false,
        middleware: (defaults) =>
            defaults({ thunk: { extraArgument: extra }, serializableCheck: false, immutableCheck: false }),
    });
    store.dispatch(phoneChanged({ defaultLanguage }));
    store.dispatch(checkDay());
    const opened = new Promise((resolve) => {
        extra.flush = persistStore(store, null, resolve).flush;
    });
    return { store, extra, opened };
}
