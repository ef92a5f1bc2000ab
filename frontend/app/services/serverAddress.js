import Constants from 'expo-constants';

export const CAN_CHOOSE_SERVER = true;

function developmentAddress() {
    const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
    return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT || 3000}`;
}

/** The server that the build names, if any. A release never sends a password or a record over plain HTTP. */
export function defaultServer() {
    const address = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '');
    if (__DEV__) return address || developmentAddress();
    return /^https:\/\//i.test(address) ? address : null;
}
