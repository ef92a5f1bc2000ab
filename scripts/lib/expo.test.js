import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expoCommand } from './expo.js';

// Offline, Expo's command line looks up no user, and so leaves `username` out of the manifest.
test('builds run offline, and the development server does not', () => {
    delete process.env.EXPO_OFFLINE;
    const offline = (command) => expoCommand([command])[1].env.EXPO_OFFLINE;
    assert.deepEqual([offline('export'), offline('start')], ['1', undefined]);
});
