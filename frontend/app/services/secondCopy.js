// What exists nowhere but on this phone, and what is needed to send it.
const IS_COPIED = /^(version|session|server|preferences|kept)$|^owner\/[^/]+\/(outbox\/|review$)/;

function parsed(text) {
    try {
        return JSON.parse(text);
    } catch {
        return null;
    }
}

/**
 * `storage`, with its outbox also written to `files`, each `{ read(), write(text) }`, from which it is put back when
 * the storage is found empty. Each file is whole by itself, so a kill while one is written leaves another.
 */
export function withSecondCopy(storage, files) {
    let opening = null;

    async function open() {
        const keys = (await storage.keys()).filter((key) => IS_COPIED.test(key));
        const texts = await storage.read(keys);
        const copy = new Map(keys.map((key, at) => [key, texts[at]]));
        if (!copy.has('version')) {
            const saved = files.map((file) => parsed(file.read())).find(Array.isArray) ?? [];
            const lost = saved.filter(([key]) => !copy.has(key));
            if (lost.length > 0) await storage.write(lost);
            for (const [key, text] of lost) copy.set(key, text);
        }
        return copy;
    }

    const opened = () =>
        (opening ??= open().catch((error) => {
            opening = null;
            throw error;
        }));

    function save(copy) {
        const text = JSON.stringify([...copy]);
        try {
            for (const file of files) file.write(text);
        } catch {
            // The storage itself has taken the change, so the owner's action has not failed.
        }
    }

    return {
        ...storage,
        keys: () => opened().then(storage.keys),
        read: (keys) => opened().then(() => storage.read(keys)),
        async write(entries) {
            const copy = await opened();
            await storage.write(entries);
            const copied = entries.filter(([key]) => IS_COPIED.test(key));
            for (const [key, text] of copied) copy.set(key, text);
            if (copied.length > 0) save(copy);
        },
        async remove(keys) {
            const copy = await opened();
            await storage.remove(keys);
            if (keys.filter((key) => copy.delete(key)).length > 0) save(copy);
        },
    };
}
