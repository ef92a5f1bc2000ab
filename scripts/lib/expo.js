import { FRONTEND, installedFile } from './run.js';

/** The arguments and options that run Expo's command line with no call to Expo's servers. */
export const expoCommand = (args, env = {}) => [
    [installedFile('expo/bin/cli'), ...args],
    {
        cwd: FRONTEND,
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1', ...env },
    },
];
