import * as SecureStore from 'expo-secure-store';

const KEY = 'signIn';

/** Holds `{ ownerId, token }` in the keychain. */
export const tokenVault = {
    read: async () => JSON.parse((await SecureStore.getItemAsync(KEY)) ?? 'null'),
    write: (signIn) => SecureStore.setItemAsync(KEY, JSON.stringify(signIn)),
    clear: () => SecureStore.deleteItemAsync(KEY),
};
