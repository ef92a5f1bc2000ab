import { Workbox } from 'workbox-window';

// Only the web build imports this. A phone's app is updated by its store.

const CHECK_MS = 3_600_000;
const QUIET_MS = 3000;

/**
 * Keeps the app's files on the phone, and moves to a new release once `isAtRest()` and the owner has paused.
 * Browsers allow this only over HTTPS and on the machine itself.
 */
export function followReleases(isAtRest) {
    if (__DEV__ || !navigator.serviceWorker) return;
    const worker = new Workbox('/sw.js');
    let touchedAt = 0;
    let step = null;
    let hadRelease = !!navigator.serviceWorker.controller;

    for (const type of ['pointerdown', 'keydown'])
        window.addEventListener(type, () => (touchedAt = performance.now()), { capture: true });
    worker.addEventListener('waiting', () => (step = () => worker.messageSkipWaiting()));
    // Another tab may be the one that lets the new release in, so each reloads in its own time.
    navigator.serviceWorker.addEventListener('controllerchange', () => {
        if (hadRelease) step = () => window.location.reload();
        hadRelease = true;
    });
    setInterval(() => {
        if (step && performance.now() - touchedAt > QUIET_MS && isAtRest()) step();
    }, 500);

    // With no network these fail, and the release in hand goes on.
    const check = () => worker.update().catch(() => {});
    worker.register().then(
        () => {
            setInterval(check, CHECK_MS);
            window.addEventListener('online', check);
            document.addEventListener('visibilitychange', () => document.hidden || check());
        },
        () => {},
    );
}
