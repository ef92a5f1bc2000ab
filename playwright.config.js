import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/lib/chromium.js';

// The tests work out days as the browser does.
process.env.TZ = 'Asia/Kolkata';

export default defineConfig({
    testDir: 'tests/browser',
    testMatch: '*.spec.js',
    fullyParallel: true,
    workers: Math.min(3, availableParallelism()),
    forbidOnly: Boolean(process.env.CI),
    // A shared machine can stall past a timeout. A test that needed its second try is listed as flaky.
    retries: process.env.CI ? 1 : 0,
    timeout: 90_000,
    expect: { timeout: 10_000 },
    reporter: 'list',
    use: {
        viewport: { width: 390, height: 844 },
        isMobile: true,
        hasTouch: true,
        locale: 'en-IN',
        timezoneId: process.env.TZ,
        // Each test has a new profile, which would store the whole app again. installed.spec.js allows it.
        serviceWorkers: 'block',
        actionTimeout: 15_000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
    },
});
