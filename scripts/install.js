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
    return locked.filter(([folder]) => hasFiles(folder)).every(isWhole);
}

async function installPackages() {
    const canAdd = isSound();
    if (canAdd && needed.every(isUnpacked)) return;
    // `npm ci` starts afresh, and SQLite would have to be compiled again.
    const command = canAdd ? ['install', '--no-save'] : ['ci'];
    const having = (isThere) => needed.filter(isThere).length;
    await step(
        'Installing packages',
        () => runNpm([...command, wantsTools ? '--include=dev' : '--omit=dev', '--ignore-scripts', ...QUIET]),
        () => `${having(hasFiles)} of ${needed.length} fetched, ${having(isUnpacked)} unpacked`,
    );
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
await installPackages();
// Where SQLite has to be compiled it keeps one core busy, and the web app is built on the rest.
await Promise.all([installSqlite(), import('./build.js')]);
