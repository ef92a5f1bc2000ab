import { createHash } from 'node:crypto';
import { v4 as uuid } from 'uuid';

/** Random choices and ids that are the same for the same seed. */
export function chanceFrom(seed) {
    let draws = 0;
    const bytes = () => createHash('md5').update(`${seed}/${draws++}`).digest();
    const below = (limit) => bytes().readUInt32BE() % limit;
    const pick = (list) => list[below(list.length)];
    return {
        below,
        pick,
        oneIn: (odds) => below(odds) === 0,
        newId: () => uuid({ random: bytes() }),
        /** A key of `{ name: [weight, ...] }`. */
        weighted: (table) => pick(Object.entries(table).flatMap(([name, [weight]]) => Array(weight).fill(name))),
    };
}
