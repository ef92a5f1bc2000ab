import { test } from 'node:test';
import { playHistory } from './history.js';

const HISTORIES = 30;

for (const seed of Array.from({ length: HISTORIES }, (_, at) => at + 1))
    test(`three phones agree, keep every payment and show right figures in history ${seed}`, () => playHistory(seed));
