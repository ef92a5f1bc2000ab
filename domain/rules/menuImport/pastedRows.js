// Pasted text as rows of cells, whether it came from a chat or from a spreadsheet.
import Papa from 'papaparse';
import { latinDigits, visibleText } from '../../values/digits.js';
import { plainWords } from '../../values/plainText.js';
import { standardText } from '../../values/standardText.js';
import { nameTest } from '../diet.js';
import { namesOnlySection } from './menuWords.js';

// What a chat puts before each copied message: '[10/1/27, 2:30 pm] Asha: '.
const CHAT_STAMP = /^\[?(?=[^\]]{0,24}\d:\d\d)\d[\d/.,: apm]{8,26}(?:\]| -) [^:]{1,40}: /i;

// Lines that a chat or a spreadsheet puts around a table.
const WRAPPING = /^(?:```\w*|sep=.)$/gm;

const tidy = (cell) =>
    visibleText(standardText(cell.normalize('NFC')))
        .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'))
        .replace(/[\u2010-\u2015\u2212]/g, '-')
        .replace(/\s+/g, ' ')
        .trim()
        .replace(CHAT_STAMP, '');

// The first that fits gives a column's job. Of the name columns, each cell's own script tells the language.
const COLUMNS = Object.entries({
    other: 'sr no serial id code qty quantity description note remark cost unit अ-क्र क्र क्रमांक अनुक्रमांक वर्णन टीप शेरा नग',
    price: 'price rate rs inr amount mrp half full per-plate दर किंमत रुपये रु रक्कम भाव हाफ फुल',
    veg: 'veg non-veg diet शाकाहारी मांसाहारी व्हेज',
    category: 'category section group course type heading प्रकार विभाग गट वर्ग',
    name: 'name dish item particular menu english marathi नाव पदार्थ पदार्थाचे तपशील मेनू मेन्यू इंग्रजी मराठी',
}).map(([job, words]) => ({ job, isNamedBy: nameTest(words) }));

const jobNamedBy = (cell) =>
    /\d/.test(latinDigits(cell)) || plainWords(cell).length > 4
        ? undefined
        : cell === '₹'
          ? 'price'
          : COLUMNS.find(({ isNamedBy }) => isNamedBy(cell))?.job;

/** Each column's job, if these cells are a header row. */
function headerIn(cells) {
    const jobs = cells.map(jobNamedBy);
    const isHeader =
        jobs.includes('name') && jobs.filter(Boolean).length >= 2 && !cells.some((cell) => /^\W*[\d०-९]/.test(cell));
    return isHeader ? jobs.map((job) => job ?? 'other') : undefined;
}

const HEADER_WITHIN = 20;

function cellsBy(delimiter, text) {
    const quoted = Papa.parse(text, { delimiter, newline: '\n' });
    // A lone quotation mark is part of a name.
    const { data } = quoted.errors.length ? Papa.parse(text, { delimiter, newline: '\n', fastMode: true }) : quoted;
    return data;
}

const isAmount = (cell) => /^(?:\W|rs|inr|रु)*[\d०-९][\d०-९.,]*(?:\W|rs|रु)*$/i.test(cell.trim());

/** A comma parts cells only where the whole list is laid out with it. */
function tableIn(text) {
    const isTable = (rows) => {
        const filled = rows.filter((cells) => cells.some((cell) => cell.trim()));
        const priced = filled.filter((cells) => cells.length > 1 && cells.some(isAmount));
        return rows.slice(0, HEADER_WITHIN).some(headerIn) || priced.length > filled.length / 2;
    };
    const groupsDigits = (delimiter) => delimiter === ',' && /^[^,"\n]*[\d०-९],[\d०-९]{2}[^,\n]*$/m.test(text);
    const tables = ['\t', ';', '|', ',']
        .filter((delimiter) => text.includes(delimiter))
        .map((delimiter) => ({ delimiter, rows: cellsBy(delimiter, text) }));
    const isSafe = ({ delimiter, rows }) => !groupsDigits(delimiter) || rows.slice(0, HEADER_WITHIN).some(headerIn);
    const best = tables.find((table) => isTable(table.rows) && isSafe(table));
    return (best ?? tables.find(({ delimiter }) => delimiter === '\t'))?.rows;
}

/** With no header row, a column of words that repeat or name sections, beside another of words, holds the categories. */
function categoryColumnOf(rows) {
    const wordy = rows.filter(
        ({ cells }) => cells.filter((cell) => /\p{L}{2}/u.test(cell) && !isAmount(cell)).length > 1,
    );
    const width = Math.max(0, ...wordy.map(({ cells }) => cells.length));
    return Array.from({ length: width }, (_, at) => at).find((at) => {
        const words = wordy
            .map(({ cells }) => cells[at] ?? '')
            .filter((cell) => /\p{L}/u.test(cell) && !isAmount(cell));
        if (words.length === 0 || words.some((cell) => markIn(cell) !== undefined)) return false;
        return new Set(words).size <= words.length * 0.7 || words.filter(namesOnlySection).length >= words.length / 2;
    });
}

/** True or false for a cell that only says veg or non-veg, and otherwise nothing. */
export function markIn(cell, { isAsked = false } = {}) {
    const word = plainWords(cell).join('');
    if (/^(?:v|veg|vegetarian|pureveg|व्हेज|वेज|शाकाहारी)$/.test(word)) return true;
    if (/^(?:nv|nonveg|nonvegetarian|नॉनव्हेज|नॉनवेज|मांसाहारी)$/.test(word)) return false;
    if (isAsked && /^(?:y|yes|true|1|हो|होय)$/.test(word)) return true;
    return isAsked && /^(?:n|no|false|0|नाही)$/.test(word) ? false : undefined;
}

/**
 * `[{ line, cells, jobs?, asksVeg }]`, blank rows included. `jobs` says of each cell whether it is a 'name', 'price',
 * 'category', 'veg' or 'other', as far as that is known. A header row is left out, with the titles above it.
 */
export function rowsIn(pasted) {
    const text = pasted.replace(/\r\n?|[\u2028\u2029]/g, '\n').replace(WRAPPING, '');
    const table = tableIn(text) ?? text.split('\n').map((line) => [line]);
    const rows = table.map((cells, at) => ({ line: at + 1, cells: cells.map(tidy) }));
    const headerAt = rows.slice(0, HEADER_WITHIN).findIndex(({ cells }) => headerIn(cells));
    if (headerAt < 0) {
        const jobs = [];
        const column = categoryColumnOf(rows);
        if (column !== undefined) jobs[column] = 'category';
        return rows.map((row) => ({ ...row, jobs }));
    }
    let header = { jobs: [] };
    return rows.flatMap((row, at) => {
        const jobs = headerIn(row.cells);
        if (jobs)
            header = { jobs, asksVeg: markIn(row.cells[jobs.indexOf('veg')]?.replace(/^is/i, '') ?? '') === true };
        return jobs ? [] : [{ ...row, ...header, isAboveHeader: at < headerAt }];
    });
}
