import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import * as api from '../../../demo/api.js';
import { startStandIn } from '../../../tests/support/standIn.js';

/** Gives each test file its own server. It runs outside Jest's sandbox, where React Native's mocks cannot reach it. */
export default class PhoneEnvironment extends ReactNativeEnvironment {
    async setup() {
        await super.setup();
        this.server = await startStandIn();
        this.global.outside = { server: this.server, api };
        Object.assign(this.global.process.env, { EXPO_PUBLIC_API_URL: this.server.url, no_proxy: '127.0.0.1' });
    }

    async teardown() {
        await this.server?.close();
        await super.teardown();
    }
}
