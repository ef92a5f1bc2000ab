import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { deviceStorage } from './deviceStorage.js';

const CHANGE = 'owner/asha/outbox/1';

test('the outbox returns after Android deletes the database', async () => {
    await deviceStorage.write([
        ['version', '1'],
        [CHANGE, '{}'],
    ]);
    await AsyncStorage.clear();
    const files = require('expo-file-system');
    let restarted;
    jest.isolateModules(() => {
        jest.doMock('expo-file-system', () => files);
        restarted = require('./deviceStorage.js').deviceStorage;
    });
    expect(await restarted.read([CHANGE])).toEqual([Platform.OS === 'android' ? '{}' : null]);
});
