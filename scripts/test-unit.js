// Runs every *.test.js, or those in the given folders, under node:test. Node 20 cannot expand a pattern or leave out
// the phone tests by itself.
import { sourceFiles } from './lib/files.js';
import { runNode } from './lib/run.js';

const words = process.argv.slice(2);
const flags = words.filter((word) => word.startsWith('-'));
const folders = words.filter((word) => !word.startsWith('-'));
const files = (folders.length ? folders : ['.'])
    .flatMap((folder) => sourceFiles(folder))
    .filter((file) => /(?<!\.phone)\.test\.js$/.test(file));
await runNode(['--test', '--test-reporter=spec', ...flags, ...files]);
