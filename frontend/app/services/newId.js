import { randomUUID } from 'expo-crypto';
import { parse, v7 } from 'uuid';

/** A UUID that starts with the time, so that a long queue's rows land side by side in the server's indexes. */
export const newId = () => v7({ random: parse(randomUUID()) });
