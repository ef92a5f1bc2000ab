// Stand-ins for the AI engines: startStandIn({ aiEngines: { menu_upload: silentEngine }, aiTimeoutMs: 500 }).
// Each runs in a real job's process.

/** An engine from a function `(input, { onProgress })` that uses nothing from around it. */
export const engineFrom = (run) => `data:text/javascript,${encodeURIComponent(`export default ${run}`)}`;

export const cannedEngine = (result) => engineFrom(`() => (${JSON.stringify(result)})`);

/** Fails with `could_not_read_menu` or `unknown_dish`; any other code counts as a crash. */
export const failingEngine = (code) => engineFrom(`() => { throw Object.assign(new Error(), { code: '${code}' }); }`);

export const silentEngine = engineFrom(() => new Promise(() => {}));
