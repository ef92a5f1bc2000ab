// Stand-ins for the native modules that jest-expo leaves empty.
import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as mockDevice from './device.js';

jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-simple-toast', () => ({ SHORT: 0, LONG: 1, show: jest.fn(), showWithGravity: jest.fn() }));

jest.mock('@react-native-community/netinfo', () => ({
    configure: jest.fn(),
    fetch: async () => mockDevice.network.state(),
    refresh: async () => mockDevice.network.state(),
    addEventListener(listener) {
        mockDevice.network.listeners.add(listener);
        listener(mockDevice.network.state());
        return () => mockDevice.network.listeners.delete(listener);
    },
}));

jest.mock('expo-secure-store', () => ({
    getItemAsync: async (key) => mockDevice.keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void mockDevice.keychain.set(key, value),
    deleteItemAsync: async (key) => void mockDevice.keychain.delete(key),
}));

jest.mock('expo-clipboard', () => ({
    getStringAsync: async () => mockDevice.clipboard.text,
    async setStringAsync(text) {
        mockDevice.clipboard.text = text;
        return true;
    },
}));

jest.mock('expo-crypto', () => ({
    getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true], isLoaded: () => true }));
jest.mock('expo-linking', () => ({
    ...jest.requireActual('expo-linking'),
    createURL: (link) => `catering:/${link}`,
}));

jest.mock('expo-print', () => ({
    printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/print.pdf', numberOfPages: 1 })),
}));
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(async () => true), shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-image-picker', () => ({
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
    getPendingResultAsync: jest.fn(async () => null),
    launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
    launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
jest.mock('expo-contacts/legacy', () => ({
    requestPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
    presentContactPickerAsync: jest.fn(async () => null),
}));

beforeEach(async () => {
    mockDevice.resetDevice();
    await AsyncStorage.clear();
});
