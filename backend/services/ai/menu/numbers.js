export const sum = (list, pick = (value) => value) => list.reduce((total, entry) => total + pick(entry), 0);

export const mean = (list, pick) => (list.length ? sum(list, pick) / list.length : 0);

export const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

/** The value that `share` of the list lies below; 0 for an empty list. */
export const quantile = (values, share) => Float64Array.from(values).sort()[Math.floor(values.length * share)] ?? 0;

export const median = (values) => quantile(values, 0.5);

/** The entry with the lowest cost, or undefined for an empty list. */
export function lowest(list, costOf) {
    const costs = list.map(costOf);
    return list[costs.indexOf(Math.min(...costs))];
}

/** The stretches `{ from, to }` (`to` excluded) of 0…length where `holds` is true. */
export function runsOf(length, holds) {
    const runs = [];
    for (let at = 0; at < length; at += 1) {
        if (!holds(at)) continue;
        if (runs.at(-1)?.to === at) runs.at(-1).to += 1;
        else runs.push({ from: at, to: at + 1 });
    }
    return runs;
}
