import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { withSecondCopy } from './secondCopy.js';

/** Text by key. A phone runs one copy of the app, so there is no other tab to wait for or hear from. */
const asyncStorage = {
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

function textFile(name) {
    const file = () => new File(Paths.document, name);
    return {
        read: () => (file().exists ? file().textSync() : null),
        write(text) {
            if (!file().exists) file().create();
            file().write(text);
        },
    };
}

// On Android, AsyncStorage deletes its database when it fails to open it.
export const deviceStorage =
    Platform.OS === 'android'
        ? withSecondCopy(asyncStorage, ['outbox-1.json', 'outbox-2.json'].map(textFile))
        : asyncStorage;
