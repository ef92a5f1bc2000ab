// Installs the package outside the checkout, from a tarball and from the last commit's git URL, and runs the main job on each.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { chromium, expect } from '@playwright/test';
import { addDays, dayOf } from '#domain/values/day.js';
import { signUp } from '../demo/api.js';
import { fillBooking, saveBooking } from '../tests/browser/support/bookingSteps.js';
import { button, expectFigure, press, type } from '../tests/browser/support/controls.js';
import { pickPhoto } from '../tests/browser/support/photoSteps.js';
import { signInAs } from '../tests/browser/support/signIn.js';
import { ENGLISH_MENU, menuPicture } from '../tests/support/menuPictures.js';
import { findChromium } from './lib/chromium.js';
import { ROOT, runNpm } from './lib/run.js';

// The menu comes from a photo, which also shows that the reader's models were installed.
async function mainJob(browser, url) {
    const account = await signUp(url);
    const [phone, secondPhone] = [await browser.newPage(), await browser.newPage()];
    await signInAs(phone, account, '/menu/upload');
    await pickPhoto(phone, await menuPicture(ENGLISH_MENU));
    await phone.getByRole('button', { name: /^Save \d+ dishes/ }).click({ timeout: 65_000 });
    await phone.getByRole('tab', { name: 'Home' }).click();
    await press(phone, 'Add booking');
    const day = addDays(dayOf(new Date()), 7);
    await fillBooking(phone, {
        name: 'Patil',
        phone: '9100000001',
        day,
        headcount: 200,
        dishes: ['Paneer Tikka'],
        rate: 250,
    });
    const id = await saveBooking(phone);

    await phone.context().setOffline(true);
    await press(phone, 'Record payment');
    await type(phone, 'Amount', '10000');
    await press(phone, 'Save');
    await expectFigure(phone, 'Balance due', '₹40,000');
    await phone.context().setOffline(false);
    await expect(button(phone, 'Pending sync')).toBeHidden();
    await signInAs(secondPhone, account, `/bookings/${id}`);
    await expectFigure(secondPhone, 'Balance due', '₹40,000');
}

async function check(browser, folder, source) {
    mkdirSync(folder);
    writeFileSync(path.join(folder, 'package.json'), '{}');
    await runNpm(['install', '--no-audit', '--no-fund', source], { cwd: folder });
    const server = spawn(path.join(folder, 'node_modules/.bin/catering-business-manager'), {
        cwd: folder,
        env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: path.join(folder, 'data') },
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exited = once(server, 'exit');
    try {
        const [url] = /http\S+/.exec(await Promise.race([once(server.stdout, 'data'), exited]));
        await mainJob(browser, url);
        console.log(`The ${path.basename(folder)} install runs the main job.`);
    } finally {
        server.kill();
        await exited;
    }
}

const scratch = mkdtempSync(path.join(tmpdir(), 'catering-install-'));
const browser = await chromium.launch({ executablePath: findChromium() });
try {
    await runNpm(['pack', '--silent', '--pack-destination', scratch]);
    await check(browser, path.join(scratch, 'tarball'), path.join(scratch, readdirSync(scratch)[0]));
    await check(browser, path.join(scratch, 'git'), `git+${pathToFileURL(ROOT)}`);
} finally {
    await browser.close();
    rmSync(scratch, { recursive: true, force: true });
}
