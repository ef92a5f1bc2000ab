// Does whatever a checkout still lacks of its packages, SQLite and the web app. Runs before anything is installed.
// With --tools it also installs what only tests, lint and benchmarks need.
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT, runNpm } from './lib/run.js';
import { step } from './lib/step.js';

const QUIET = ['--no-audit', '--no-fund', '--no-progress', '--loglevel=error'];
// SQLite's own level, as the driver's -O3 takes much longer to compile, and no text search or maps, which take a third.
const LIGHT_BUILD = ['-O2', ...['FTS3', 'FTS4', 'FTS5', 'RTREE', 'GEOPOLY'].map((part) => `-USQLITE_ENABLE_${part}`)];

const wantsTools = process.argv.includes('--tools');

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

const locked = Object.entries(readJson('package-lock.json').packages).filter(
    ([folder, { optional }]) => folder.includes('node_modules/') && !optional,
);
const needed = locked.filter(([, { dev }]) => wantsTools || !dev).map(([folder]) => folder);

/** Whether all that is installed is whole and of the locked version, so that the rest can be added to it. */
function isSound() {
    // npm writes this list last, so a package whose install was cut short is not in it.
    if (!exists('node_modules', '.package-lock.json')) return false;
    const listed = readJson('node_modules', '.package-lock.json').packages;
    const isWhole = ([folder, { version, link }]) =>
        listed[folder] && isUnpacked(folder) && (link || readJson(folder, 'package.json').version === version);
    return locked.filter(([folder]) => hasFiles(folder)).every(isWhole) && isUnpacked('node_modules/better-sqlite3');
}

function install(name, command) {
    const having = (isThere) => needed.filter(isThere).length;
    return step(
        name,
        () => runNpm([...command, '--ignore-scripts', ...QUIET]),
        () => `${having(hasFiles)} of ${needed.length} fetched, ${having(isUnpacked)} unpacked`,
    );
}

async function installApp() {
    const command = ['install', '--no-save', wantsTools ? '--include=dev' : '--omit=dev'];
    if (!needed.every(isUnpacked)) await install('Installing the other packages', command);
    await import('./build.js');
}

// The one package with an install script that is needed. It also stops loading when Node is upgraded.
async function installSqlite() {
    const opening = spawnSync(process.execPath, ['-e', "require('better-sqlite3')(':memory:')"], { cwd: ROOT });
    if (opening.status === 0) return;
    const env = { CFLAGS: [...LIGHT_BUILD, process.env.CFLAGS ?? ''].join(' ') };
    await step(
        'Installing SQLite',
        () => runNpm(['rebuild', 'better-sqlite3', ...QUIET], { env }),
        () => 'compiling, which takes a minute or two',
    );
}

checkNode();
if (!isSound()) await install("Installing the server's packages", ['ci', '--omit=dev', '--workspaces=false']);
// npm keeps one core busy, and so does SQLite where it has to be compiled.
await Promise.all([installSqlite(), installApp()]);
