/** Remembers `compute(key)` for as long as `key`, an immutable row, list or view, is in use. */
export function cached(compute) {
    const results = new WeakMap();
    return (key) => {
        let value = results.get(key);
        if (value === undefined) results.set(key, (value = compute(key)));
        return value;
    };
}

const MOST_REMEMBERED = 50_000;

/** Caches a function of one text or row. Names repeat across a list and from one key press to the next. */
export function remembering(compute) {
    const known = new Map();
    return (text) => {
        let value = known.get(text);
        if (value === undefined) {
            if (known.size >= MOST_REMEMBERED) known.clear();
            value = compute(text);
            known.set(text, value);
        }
        return value;
    };
}
