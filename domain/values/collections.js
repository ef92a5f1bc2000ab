export const pick = (source, names) => Object.fromEntries(names.map((name) => [name, source[name]]));

/** `Map.groupBy`, which Hermes lacks. */
export function groupBy(items, keyOf) {
    const groups = new Map();
    for (const item of items) {
        const key = keyOf(item);
        const group = groups.get(key);
        if (group) group.push(item);
        else groups.set(key, [item]);
    }
    return groups;
}
