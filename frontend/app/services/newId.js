import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

/**
 * A UUID that starts with the time, so that a long queue's rows land side by side in the server's indexes. A page on
 * plain HTTP has getRandomValues, and no randomUUID.
 */
export const newId = () => v7({ random: getRandomValues(new Uint8Array(16)) });
