import { useState } from 'react';
import { isSame } from './draftRules.js';

function steadier() {
    let last = {};
    return (object) => {
        const steady = { ...object };
        for (const name in steady)
            if (typeof steady[name] === 'object' && isSame(steady[name], last[name])) steady[name] = last[name];
        return (last = steady);
    };
}

/**
 * A function that copies an object, keeping the lists and objects of its last call where they hold the same. A form's
 * values are all new at each key, which would otherwise redraw everything that is given one.
 */
export default function useSteadyParts() {
    return useState(steadier)[0];
}
