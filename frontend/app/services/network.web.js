/** Tells `listener` of each change of connection. In Chromium netinfo listens for link speed, and misses these events. */
export function watchConnection(listener) {
    window.addEventListener('online', () => listener(true));
    window.addEventListener('offline', () => listener(false));
}
