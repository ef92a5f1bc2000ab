// The parts of a phone that tests look into or change. nativeModules.js puts them behind the libraries' names.

export const keychain = new Map();
export const clipboard = { text: '' };

export const network = {
    online: true,
    listeners: new Set(),
    state: () => ({
        type: network.online ? 'cellular' : 'none',
        isConnected: network.online,
        isInternetReachable: network.online,
    }),
};

export function resetDevice() {
    keychain.clear();
    clipboard.text = '';
    network.online = true;
    network.listeners.clear();
}
