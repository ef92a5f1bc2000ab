// Compiles the Android and iOS bundles to Hermes bytecode, which catches imports that only the web accepts.
import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expoCommand } from './lib/expo.js';
import { runNode } from './lib/run.js';

// React Native ships no Hermes compiler for Linux on Arm.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';

const output = mkdtempSync(path.join(tmpdir(), 'catering-bundles-'));
process.on('exit', () => rmSync(output, { recursive: true, force: true }));

const options = ['--output-dir', output, ...(hasCompiler ? [] : ['--no-bytecode'])];
await runNode(...expoCommand(['export', '--platform', 'android', '--platform', 'ios', ...options]));

const { fileMetadata } = JSON.parse(readFileSync(path.join(output, 'metadata.json'), 'utf8'));
for (const platform of ['android', 'ios']) {
    assert.equal(path.extname(fileMetadata[platform].bundle), hasCompiler ? '.hbc' : '.js');
}
