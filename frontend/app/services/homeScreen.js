// Only the web build imports this.

const OFFERED = 'home-screen-offered';

const listeners = new Set();
let browserOffer = null;

const announce = () => listeners.forEach((listener) => listener());

// The browser says this once, early, so it is heard from the start and kept for Home.
export function listenForInstallOffer() {
    window.addEventListener('beforeinstallprompt', (event) => {
        event.preventDefault();
        browserOffer = event;
        announce();
    });
}

export function onInstallWayChange(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
}

/** 'button' where the browser installs on request, 'steps' on an iPhone, and null once it is installed or declined. */
export function installWay() {
    if (!browserOffer && navigator.standalone !== false) return null;
    if (localStorage.getItem(OFFERED)) return null;
    return browserOffer ? 'button' : 'steps';
}

export function closeInstallOffer() {
    localStorage.setItem(OFFERED, 'yes');
    announce();
}

export function install() {
    browserOffer.prompt();
    closeInstallOffer();
}

/** Without this a browser that runs short of space may clear the records, unsent ones too. */
export const askToKeepStorage = () => navigator.storage?.persist();
