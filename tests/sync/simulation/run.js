// npm run simulate -- --histories 1000 --seed 1 plays the histories with seeds 1 to 1000.
import { parseArgs } from 'node:util';
import { playHistory } from './history.js';

const options = { histories: { type: 'string', default: '1000' }, seed: { type: 'string', default: '1' } };
const { values } = parseArgs({ options });
const [histories, first] = [Number(values.histories), Number(values.seed)];
if (!(histories > 0) || !Number.isInteger(first)) throw new Error('--histories and --seed take whole numbers');

const tally = { histories, failed: 0 };
for (let seed = first; seed < first + histories; seed++) {
    await playHistory(seed, tally).catch((fault) => {
        tally.failed += 1;
        console.error(`Seed ${seed}: ${histories === 1 ? fault.stack : fault.message.split('\n')[0]}`);
    });
    if ((seed - first + 1) % 100 === 0) console.log(`Played up to seed ${seed}`);
}
console.table(tally);
process.exitCode = tally.failed > 0 ? 1 : 0;
