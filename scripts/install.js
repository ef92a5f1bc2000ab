// Installs the packages of package-lock.json, unless they are all there. Runs before anything is installed.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT, runNpm } from './lib/run.js';

const readJson = (...parts) => JSON.parse(readFileSync(path.join(ROOT, ...parts), 'utf8'));
const exists = (...parts) => existsSync(path.join(ROOT, ...parts));

function checkNode() {
    const oldest = readJson('package.json').engines.node.replace('>=', '');
    if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) >= 0) return;
    console.error(`This needs Node ${oldest} or newer, and this is ${process.versions.node}. See https://nodejs.org.`);
    process.exit(1);
}

function isInstalled([folder, { version, optional, link }]) {
    if (optional) return true;
    return exists(folder, 'package.json') && (link || readJson(folder, 'package.json').version === version);
}

checkNode();
// npm writes node_modules/.package-lock.json last, so an install that was cut short lacks it.
const finished = exists('node_modules', '.package-lock.json');
if (!finished || !Object.entries(readJson('package-lock.json').packages).every(isInstalled)) {
    console.log('Installing packages. This takes a few minutes, once.');
    runNpm(['ci', '--include=dev', '--no-audit', '--no-fund']);
}
