import { createStore, del, get, set } from 'idb-keyval';

const KEY = 'signIn';
const database = createStore('catering-business-manager-vault', 'vault');

/** Holds `{ ownerId, token }`. A browser has no keychain. */
export const tokenVault = {
    read: () => get(KEY, database),
    write: (signIn) => set(KEY, signIn, database),
    clear: () => del(KEY, database),
};
