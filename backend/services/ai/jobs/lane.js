/** Runs at most `width` tasks at once, in order of arrival. A task that is aborted while it waits never starts. */
export function lane(width) {
    const waiting = new Set();
    let running = 0;

    function startNext() {
        const [start] = waiting;
        if (!start || running >= width) return;
        waiting.delete(start);
        running++;
        start().finally(() => {
            running--;
            startNext();
        });
    }

    return (task, signal) =>
        new Promise((resolve, reject) => {
            const start = () => task().then(resolve, reject);
            signal.addEventListener('abort', () => waiting.delete(start) && reject(signal.reason));
            waiting.add(start);
            startNext();
        });
}
