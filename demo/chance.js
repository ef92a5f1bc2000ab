import { createHash } from 'node:crypto';
import { v4 as uuidFrom } from 'uuid';

/** Random choices that are the same for the same seed. */
export function chanceFrom(seed) {
    let draws = 0;
    const bytes = () => createHash('sha256').update(`${seed}/${draws++}`).digest();
    const fraction = () => bytes().readUInt32BE() / 2 ** 32;
    const between = (low, high) => low + Math.floor(fraction() * (high - low + 1));
    return {
        between,
        id: () => uuidFrom({ random: bytes() }),
        odds: (probability) => fraction() < probability,
        one: (list) => list[between(0, list.length - 1)],
        some(list, count) {
            const left = [...list];
            return Array.from({ length: count }, () => left.splice(between(0, left.length - 1), 1)[0]);
        },
    };
}

export const roundTo = (step, value) => Math.max(step, Math.round(value / step) * step);
