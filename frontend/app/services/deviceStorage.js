import AsyncStorage from '@react-native-async-storage/async-storage';

/** Text by key. A phone runs one copy of the app, so there is no other tab to wait for or hear from. */
export const deviceStorage = {
    keys: () => AsyncStorage.getAllKeys(),
    async read(keys) {
        const found = new Map(keys.length > 0 ? await AsyncStorage.multiGet(keys) : []);
        return keys.map((key) => found.get(key));
    },
    write: (entries) => AsyncStorage.multiSet(entries),
    remove: async (keys) => keys.length > 0 && AsyncStorage.multiRemove(keys),
    exclusively: (job) => job(),
    onOtherTabWrite() {},
};
