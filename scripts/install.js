// Does whatever a checkout still lacks of its packages, SQLite and the web app. Runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT, runNpm } from './lib/run.js';
import { step } from './lib/step.js';

const QUIET = ['--no-audit', '--no-fund', '--no-progress', '--loglevel=error'];

const readJson = (...parts) => JSON.parse(readFileSync(path.join(ROOT, ...parts), 'utf8'));
const exists = (...parts) => existsSync(path.join(ROOT, ...parts));
const hasFiles = (folder) => exists(folder) && readdirSync(path.join(ROOT, folder)).length > 0;
const isUnpacked = (folder) => exists(folder, 'package.json');

function checkNode() {
    const oldest = readJson('package.json').engines.node.replace('>=', '');
    if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) >= 0) return;
    console.error(`This needs Node ${oldest} or newer, and this is ${process.versions.node}. See https://nodejs.org.`);
    process.exit(1);
}

function isInstalled([folder, { version, optional, link }]) {
    if (optional) return true;
    return isUnpacked(folder) && (link || readJson(folder, 'package.json').version === version);
}

async function installPackages() {
    const packages = Object.entries(readJson('package-lock.json').packages);
    // npm writes node_modules/.package-lock.json last, so an install that was cut short lacks it.
    if (exists('node_modules', '.package-lock.json') && packages.every(isInstalled)) return;
    const needed = packages.filter(([, { optional }]) => !optional);
    const having = (isThere) => needed.filter(([folder]) => isThere(folder)).length;
    await step(
        'Installing packages',
        () => runNpm(['ci', '--include=dev', '--ignore-scripts', ...QUIET]),
        () => `${having(hasFiles)} of ${needed.length} fetched, ${having(isUnpacked)} unpacked`,
    );
}

// The one package with an install script that is needed. It also stops loading when Node is upgraded.
async function installSqlite() {
    const opening = spawnSync(process.execPath, ['-e', "require('better-sqlite3')(':memory:')"], { cwd: ROOT });
    if (opening.status === 0) return;
    // The level of SQLite's own build. The driver's -O3 takes much longer to compile.
    const env = { CFLAGS: `-O2 ${process.env.CFLAGS ?? ''}` };
    await step(
        'Installing SQLite',
        () => runNpm(['rebuild', 'better-sqlite3', ...QUIET], { env }),
        () => 'compiling, which takes a minute or two',
    );
}

checkNode();
await installPackages();
// Where SQLite has to be compiled it keeps one core busy, and the web app is built on the rest.
await Promise.all([installSqlite(), import('./build.js')]);
