// Scores the menu reader on a folder of pictures, each beside a NAME.json of `{ items: [{ name, name_mr?, price?, veg? }] }`.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import sharp from 'sharp';
import { LIMITS } from '#domain/values/limits.js';
import { mean, sum } from '../backend/services/ai/menu/numbers.js';
import { readMenu } from '../backend/services/ai/menu/readMenu.js';
import { scoreMenu } from '../backend/services/ai/menu/testing/score.js';

const folder = process.argv[2] ?? '';
const answersOf = (file) => join(folder, `${parse(file).name}.json`);
const pictures = (existsSync(folder) ? readdirSync(folder) : [])
    .filter((file) => /\.(jpe?g|png|webp)$/i.test(file) && existsSync(answersOf(file)))
    .sort();
if (!pictures.length) {
    console.error('Usage: npm run score:menus -- FOLDER, where FOLDER holds pairs of NAME.jpg and NAME.json.');
    process.exit(1);
}

const asThePhoneSends = (path) =>
    sharp(path)
        .autoOrient()
        .flatten({ background: 'white' })
        .resize(LIMITS.photoPixels, LIMITS.photoPixels, { fit: 'inside', withoutEnlargement: true })
        .jpeg({ quality: 80 })
        .toBuffer();

async function measure(file) {
    const photo = await asThePhoneSends(join(folder, file));
    const start = performance.now();
    const { categories } = await readMenu(photo).catch((error) => {
        if (error.code !== 'could_not_read_menu') throw error;
        return { categories: [] };
    });
    const seconds = (performance.now() - start) / 1000;
    return { ...scoreMenu(categories, JSON.parse(readFileSync(answersOf(file), 'utf8')).items), seconds };
}

const printRow = (name, ...cells) => console.log(name.padEnd(28) + cells.map((cell) => cell.padStart(16)).join(''));

function printScores(name, scores) {
    const share = (all, wrong) => {
        const total = sum(scores, (score) => score[all]);
        const right = total - sum(scores, (score) => score[wrong].length);
        return total ? `${right}/${total} ${((100 * right) / total).toFixed(1)}%` : '-';
    };
    const shares = [share('prices', 'wrongPrices'), share('marathi', 'wrongMarathi'), share('marks', 'wrongMarks')];
    printRow(
        name,
        mean(scores, ({ f1 }) => f1).toFixed(1),
        ...shares,
        mean(scores, ({ seconds }) => seconds).toFixed(1),
    );
}

printRow('Menu', 'Item F1', 'Prices', 'Marathi names', 'Veg marks', 'Seconds');
const scores = [];
for (const file of pictures) {
    scores.push(await measure(file));
    printScores(parse(file).name, scores.slice(-1));
}
printScores('All', scores);
console.log(`Peak memory: ${Math.round(process.resourceUsage().maxRSS / 1024)} MB`);
