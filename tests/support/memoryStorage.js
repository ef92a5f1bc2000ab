/**
 * A phone's storage in a Map. Like iOS, it writes several keys one by one. Set `failReads`, or `writesLeft` to the
 * number of keys that may still be written or removed before each further one fails.
 */
export function memoryStorage(entries = []) {
    const values = new Map(entries);
    function spendWrite() {
        if (storage.writesLeft <= 0) throw new Error('The disk is full');
        storage.writesLeft -= 1;
    }
    const storage = {
        values,
        failReads: false,
        writesLeft: Infinity,
        keys: async () => [...values.keys()],
        async read(keys) {
            if (storage.failReads) throw new Error('The disk cannot be read');
            return keys.map((key) => values.get(key));
        },
        async write(pairs) {
            for (const [key, text] of pairs) {
                spendWrite();
                values.set(key, text);
            }
        },
        async remove(keys) {
            for (const key of keys) {
                spendWrite();
                values.delete(key);
            }
        },
        exclusively: (job) => job(),
        onOtherTabWrite() {},
    };
    return storage;
}

export function memoryVault(kept = null) {
    return {
        read: async () => kept,
        write: async (signIn) => void (kept = signIn),
        clear: async () => void (kept = null),
    };
}
