const REPORT_EVERY_MS = 10_000;

/** Names a long piece of `work`, and says every ten seconds that it goes on, with `progress()` if that is given. */
export async function step(name, work, progress = () => 'working') {
    const start = Date.now();
    const report = (state) => console.log(`${name}: ${state} (${Math.round((Date.now() - start) / 1000)} s)`);
    console.log(`${name}…`);
    const timer = setInterval(() => report(progress()), REPORT_EVERY_MS);
    try {
        await work();
    } finally {
        clearInterval(timer);
    }
    report('done');
}
