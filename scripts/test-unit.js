// Runs every *.test.js under node:test. Node 20 cannot expand a pattern or leave out the phone tests by itself.
import { sourceFiles } from './lib/files.js';
import { runNode } from './lib/run.js';

const files = sourceFiles('.').filter((file) => /(?<!\.phone)\.test\.js$/.test(file));
runNode(['--test', '--test-reporter=spec', ...process.argv.slice(2), ...files]);
