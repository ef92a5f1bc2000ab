// What Chromium logs by itself when a request fails, which tests of a bad network and of refusals bring about.
const NETWORK_FAILURE = /^Failed to load resource: /;
// Playwright puts its own scripts in every frame, and the frame that prints allows none.
const PRINT_FRAME = /^Blocked script execution in 'about:srcdoc'/;
const APP_FILE = /^\/(_expo|assets)\//;

/** Returns a list that fills with a browser profile's faults: uncaught errors, logged errors and foreign requests. */
export function watchForFaults(context, backendUrl) {
    const faults = [];
    context.on('weberror', (fault) => faults.push(`Page error: ${fault.error().stack}`));
    context.on('console', (message) => {
        if (message.type() !== 'error' || [NETWORK_FAILURE, PRINT_FRAME].some((noise) => noise.test(message.text())))
            return;
        faults.push(`Console error: ${message.text()}`);
    });
    context.on('request', (request) => {
        const { protocol, origin } = new URL(request.url());
        if (!['data:', 'tel:', 'sms:', 'whatsapp:'].includes(protocol) && origin !== backendUrl)
            faults.push(`Request to another host: ${request.url()}`);
    });
    context.on('response', (response) => {
        const { pathname } = new URL(response.url());
        if (response.status() === 404 && APP_FILE.test(pathname)) faults.push(`Missing file: ${pathname}`);
    });
    return faults;
}
