import Refusal from '@catering/domain/records/Refusal.js';
import Constants from 'expo-constants';

function developmentAddress() {
    const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
    return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT || 3000}`;
}

/** The backend's origin. A release build never sends a password or a record over plain HTTP. */
export function serverAddress() {
    const address = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '');
    if (__DEV__) return address || developmentAddress();
    if (!/^https:\/\//i.test(address)) throw new Refusal('insecure_server');
    return address;
}
