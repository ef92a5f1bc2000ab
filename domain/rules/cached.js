/** Remembers `compute(key)` for as long as `key`, an immutable row, list or view, is in use. */
export function cached(compute) {
    const results = new WeakMap();
    return (key) => {
        if (!results.has(key)) results.set(key, compute(key));
        return results.get(key);
    };
}
