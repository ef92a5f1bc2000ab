import { createStore } from '../store/createStore.js';
import { readStorage } from '../store/opening.js';
import { createApi } from './serverCalls.js';
import { createSyncLoop } from './syncLoop.js';

/** The store with `api` and `sync` among its thunks' extras. `world` is createStore's, plus `send` and `afterPaint`. */
export function createSyncedStore(world) {
    const { store, extra, opened } = createStore(world);
    extra.api = createApi(world.send, store, extra);
    extra.sync = createSyncLoop(store, extra, world.afterPaint);
    world.storage.onOtherTabWrite(() => store.dispatch(readStorage()).then(extra.sync.wake));
    return { store, opened, sync: extra.sync };
}
