import { test } from 'node:test';
import { playHistory } from './history.js';

const HISTORIES = 20;

// In these a restore meets a record that two phones made, and deletes meet another phone's edits.
const RARE = [314, 381, 636];

for (const seed of [...Array.from({ length: HISTORIES }, (_, at) => at + 1), ...RARE])
    test(`three phones agree, keep every payment and show right figures in history ${seed}`, () => playHistory(seed));
