import { existsSync } from 'node:fs';
import { chmod, mkdir, mkdtemp, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { sqliteFileIn } from '../../database/sqlite.js';

const SCRATCH = '.catering-';

export async function inScratchFolder(parent, work) {
    const dataDir = await mkdtemp(path.join(parent, SCRATCH));
    try {
        return await work(dataDir);
    } finally {
        await rm(dataDir, { recursive: true });
    }
}

/** A backup that was killed halfway leaves its scratch folder, with accounts in it. */
export async function removeScratchFolders(parent, olderThan) {
    for (const name of (await readdir(parent)).filter((one) => one.startsWith(SCRATCH))) {
        const folder = path.join(parent, name);
        if ((await stat(folder)).mtimeMs < olderThan) await rm(folder, { recursive: true });
    }
}

/** Has `write(dataDir)` make a database in a scratch folder, so that `file` appears only once it is whole. */
export async function writeBackupFile(file, write) {
    if (existsSync(file)) {
        throw new Error(`${file} already exists. Give another name, or none for one with today's date and time.`);
    }
    await mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
    await inScratchFolder(path.dirname(file), async (dataDir) => {
        await write(dataDir);
        await chmod(sqliteFileIn(dataDir), 0o600);
        await rename(sqliteFileIn(dataDir), file);
    });
}
