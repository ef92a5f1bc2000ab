import AsyncStorage from '@react-native-async-storage/async-storage';
import { getPendingResultAsync } from 'expo-image-picker';

// A cheap phone often ends the app to make room for the camera, and keeps the photo until the app asks for it.

const KEY = 'screenBehindCamera';

let found = null;

/** Runs `pick`, having noted the `{ name, params }` of the screen that waits for its photo. */
export async function whileAway({ name, params }, pick) {
    await AsyncStorage.setItem(KEY, JSON.stringify({ name, params }));
    return pick().finally(() => AsyncStorage.removeItem(KEY));
}

/** The screen to go back to, if the app was ended while it waited and a photo has come since. */
export async function findInterruptedPhoto() {
    const screen = JSON.parse(await AsyncStorage.getItem(KEY));
    if (!screen) return null;
    await AsyncStorage.removeItem(KEY);
    const uri = (await getPendingResultAsync())?.assets?.[0].uri;
    found = uri ? { name: screen.name, uri } : null;
    return found && screen;
}

/** That photo's address, once, and only for its own screen. */
export function takeInterruptedPhoto(screenName) {
    if (found?.name !== screenName) return null;
    const { uri } = found;
    found = null;
    return uri;
}
