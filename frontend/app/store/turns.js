/** Returns a function that runs the jobs given to it one at a time, in order. */
export function takingTurns() {
    let last = Promise.resolve();
    return (job) => {
        const result = last.then(job);
        last = result.catch(() => {});
        return result;
    };
}
