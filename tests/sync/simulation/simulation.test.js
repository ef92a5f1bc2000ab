import { test } from 'node:test';
import { playHistory } from './history.js';

const HISTORIES = 30;

// In these a waiting delete meets a link that only an earlier waiting change holds.
const RARE = [286, 521];

for (const seed of [...Array.from({ length: HISTORIES }, (_, at) => at + 1), ...RARE])
    test(`three phones agree and keep every payment in history ${seed}`, () => playHistory(seed));
