import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { getDocumentProxy } from 'unpdf';
import { quotationPaper } from '../../frontend/app/documents/quotation.js';
import { statementPaper } from '../../frontend/app/documents/statement.js';
import { lunchAlone, mixedOrder, weddingInput } from '../../frontend/app/documents/wedding.testData.js';

// Real PDFs from Chromium, which is also what prints on Android. Conjuncts cannot be read back from a PDF, so the
// marks that these tests look for are in Latin letters in both languages.

const DISH_COUNTS = [5, 24, 45, 66, 87, 108, 150, 210, 300];
const A4_HEIGHT = 842;
const FOOT = 40;

const FONTS = Object.entries({ 400: '400Regular', 700: '700Bold' }).map(([weight, face]) => {
    const font = readFileSync(`node_modules/@expo-google-fonts/mukta/${face}/Mukta_${face}.ttf`, 'base64');
    return `@font-face { font-family: Mukta; font-weight: ${weight}; src: url(data:font/ttf;base64,${font}); }`;
});

/** Dishes dealt over the functions, half of them in one category, with GST on each function and long terms. */
const withDishes = (count) => (rows) => {
    const numbers = (length) => Array.from({ length }, (_, at) => at);
    rows.category = numbers(8).map((at) => ({ id: `c${at}`, name_en: `Course ${at}`, sort: at }));
    const dishes = numbers(count).map((at) => ({
        id: `d${at}`,
        category_id: `c${at % 2 ? 3 : (at / 2) % 8}`,
        name_en: `Dish${at} ${at % 5 ? 'masala' : 'with saffron, almonds and pistachios'}`,
    }));
    rows.menu_item.push(...dishes);
    rows.booking_item = dishes.map(({ id }, at) => ({
        id,
        menu_item_id: id,
        booking_id: rows.booking[at % rows.booking.length].id,
    }));
    for (const booking of rows.booking)
        Object.assign(booking, { tax_rate: 5, status: 'confirmed', function_name: `Function ${booking.id}` });
    rows.settings[0].terms = numbers(7)
        .map((at) => `Term${at}: the final count is given three days before.`)
        .join('\n');
};

/** Each page as `{ text, lastLines, filled }`, without its foot. `filled` is how far down its text reaches, 0 to 1. */
async function printedPages(page, html) {
    await page.evaluate(async (source) => {
        const paper = new DOMParser().parseFromString(source, 'text/html');
        document.querySelector('#look').textContent = paper.querySelector('style').textContent;
        document.body = paper.body;
        await Promise.all([...document.fonts].map((font) => font.load()));
    }, html);
    const pdf = await getDocumentProxy(new Uint8Array(await page.pdf({ preferCSSPageSize: true })));
    return Promise.all(
        Array.from({ length: pdf.numPages }, async (_, at) => {
            const { items } = await (await pdf.getPage(at + 1)).getTextContent();
            const words = items
                .map(({ str, transform }) => ({ str, y: transform[5] }))
                .filter(({ str, y }) => str.trim() && y > FOOT);
            const lowest = Math.min(...words.map(({ y }) => y));
            const textOf = (some) => some.map(({ str }) => str).join(' ');
            return {
                text: textOf(words),
                lastLines: textOf(words.filter(({ y }) => y < lowest + 20)),
                filled: 1 - lowest / A4_HEIGHT,
            };
        }),
    );
}

const fortyLines = (rows) => {
    rows.booking_line = Array.from({ length: 40 }, (_, at) => ({ ...rows.booking_line[2], id: `line${at}`, sort: at }));
};

const CASES = [
    ["a wedding's quotation", quotationPaper, 'en', DISH_COUNTS, []],
    ["one function's quotation", quotationPaper, 'en', DISH_COUNTS, [lunchAlone]],
    ["a wedding's statement in Marathi", statementPaper, 'mr', [5, 108, 300], []],
    ['a quotation of 40 lines', quotationPaper, 'en', [5, 108], [lunchAlone, fortyLines]],
];

for (const [name, paper, language, counts, edits] of CASES) {
    test(`${name} breaks well with ${counts[0]} to ${counts.at(-1)} dishes`, async ({ page }) => {
        await page.setContent(`<!doctype html><style>${FONTS.join('')}</style><style id="look"></style>`);
        for (const count of counts) {
            const { html, text } = paper(weddingInput({ language }, mixedOrder, ...edits, withDishes(count)));
            const pages = await printedPages(page, html);
            const check = (what, value) => expect.soft(value, `${count} dishes: ${what}`);
            const found = (pattern) => pages.map((one) => one.text.match(pattern)?.length ?? 0);
            const [, total] = /^\*.*: ₹([\d,.]+)\*$/m.exec(text);

            check('the total is on the first page', pages[0].text).toContain(total);
            check(
                'each dish is there once',
                found(/Dish\d/g).reduce((a, b) => a + b),
            ).toBe(count);
            check('the terms are whole', found(/Term\d/g).at(-1)).toBe(7);
            check('the terms are not alone', pages.at(-1).text).toMatch(/(Dish\d|2\.5%).*Term0/);
            check('no sum is split', found(/Taxable value/g)).toEqual(found(/SGST 2\.5%/g));
            for (const { filled, lastLines } of pages.slice(0, -1)) {
                check('no page is half empty', filled).toBeGreaterThan(0.5);
                check('no page ends on a heading', lastLines).not.toMatch(/Function \w+|Menu/);
            }
        }
    });
}
