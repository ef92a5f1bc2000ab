import { readdirSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './run.js';

const GENERATED = new Set(['node_modules', 'dist', 'android', 'ios']);

/** The source files under a folder of the checkout, as sorted paths from its root with forward slashes. */
export function sourceFiles(folder) {
    return readdirSync(path.join(ROOT, folder), { withFileTypes: true })
        .filter(({ name }) => !name.startsWith('.') && !GENERATED.has(name))
        .flatMap((entry) => {
            const file = path.posix.join(folder, entry.name);
            return entry.isDirectory() ? sourceFiles(file) : [file];
        })
        .sort();
}
