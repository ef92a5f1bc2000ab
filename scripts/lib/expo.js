import { FRONTEND, installedFile } from './run.js';

/**
 * The arguments and options that run Expo's command line. A build calls none of Expo's servers. The development server
 * does, since Expo Go on an iPhone opens only a project that names the user who is logged in.
 */
export const expoCommand = (args, env = {}) => [
    [installedFile('expo/bin/cli'), ...args],
    {
        cwd: FRONTEND,
        env: {
            ...process.env,
            ...(args[0] !== 'start' && { EXPO_OFFLINE: '1' }),
            EXPO_NO_TELEMETRY: '1',
            EXPO_NO_TYPESCRIPT_SETUP: '1',
            ...env,
        },
    },
];
