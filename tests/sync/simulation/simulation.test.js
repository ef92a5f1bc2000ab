import { test } from 'node:test';
import { playHistory } from './history.js';

const HISTORIES = 30;

for (let seed = 1; seed <= HISTORIES; seed++)
    test(`three phones agree and keep every payment in history ${seed}`, () => playHistory(seed));
