import { LANGUAGES } from '@catering/domain/records/choices.js';
import { AppState } from 'react-native';
import { createSender } from '../services/api.js';
import { deviceLanguages } from '../services/deviceLanguages';
import { deviceStorage } from '../services/deviceStorage';
import { watchConnection } from '../services/network';
import { newId } from '../services/newId.js';
import { defaultServer } from '../services/serverAddress';
import { tokenVault } from '../services/tokenVault';
import { phoneChanged } from '../store/phone.js';
import { checkDay } from '../store/time.js';
import { createSyncedStore } from '../sync/createSyncedStore.js';

const DAY_CHECK_MS = 15_000;

// An app that is out of sight paints nothing.
const afterPaint = (job) => (AppState.currentState === 'active' ? requestAnimationFrame(() => setTimeout(job)) : job());

/** The app's Redux store on the real phone, with its sync loop running while the app is in front. */
export function startStore() {
    const { store, opened, sync } = createSyncedStore({
        storage: deviceStorage,
        vault: tokenVault,
        send: createSender(defaultServer),
        clock: { now: () => Date.now() },
        newId,
        afterPaint,
        defaultLanguage: deviceLanguages().find((code) => LANGUAGES.includes(code)),
    });

    // Checked rather than timed to midnight: the owner can also change the clock or the time zone.
    setInterval(() => store.dispatch(checkDay()), DAY_CHECK_MS);

    opened.then(() => {
        sync.start();
        watchConnection((connected) => (connected ? sync.wake() : store.dispatch(phoneChanged({ online: false }))));
        AppState.addEventListener('change', (state) => {
            store.dispatch(checkDay());
            if (state === 'active') sync.start();
            else sync.stop();
        });
    });
    return store;
}
