import { markup } from './markup.js';

// A paper's body is a run of strips, none taller than a few lines. A strip that is `tied` stays on the page of the one
// before it. Ties become boxes that cannot be split, since iOS does not honour `break-before: avoid`.

const DISHES_IN_STRIP = 6;
const ROWS_OF_A_SUM = 8;
const STRIPS_UNDER_HEADING = 2;
const SHORT_SECTION = 10;
const STRIPS_BEFORE_ENDING = 4;

const inChunks = (list, size) =>
    Array.from({ length: Math.ceil(list.length / size) || 1 }, (_, at) => list.slice(at * size, (at + 1) * size));

const small = (text) => text && markup` <small>${text}</small>`;

// Rows of a bill or an account that add up those above them.
const SUBTOTALS = ['taxable', 'total', 'allFunctions'];

const weightOf = ({ kind, strong }) => (strong ? 'strong' : SUBTOTALS.includes(kind) && 'subtotal');

const figure = ({ label, detail, value, ...row }) =>
    markup`<div class="figure ${weightOf(row)}"><p>${label}${small(detail)}</p><b>${value}</b></div>`;

const groupStrips = ({ label, detail, items }) =>
    inChunks(items, DISHES_IN_STRIP).map((dishes, at) => ({
        html: markup`<div class="group ${at > 0 && 'continued'}"><h3>${at === 0 && [label, small(detail)]}</h3>
<ul>${dishes.map((dish) => markup`<li>${dish}</li>`)}</ul></div>`,
    }));

const BLOCKS = {
    figures: ({ label, rows }) =>
        rows.map((row, at) => ({
            html: [at === 0 && label && markup`<h3 class="caption">${label}</h3>`, figure(row)],
            tied: at > 0 && at > rows.length - ROWS_OF_A_SUM,
        })),
    prices: ({ rows }) =>
        inChunks(rows, 2).map((pair) => ({ html: markup`<div class="pair">${pair.map(figure)}</div>` })),
    groups: ({ rows }) => rows.flatMap(groupStrips),
    note: ({ label, text, strong }) => [
        {
            html: markup`<p class="note ${strong && 'boxed'}">${label && markup`<small>${label}:</small> `}${text}</p>`,
            tied: true,
        },
    ],
};

function sectionStrips({ heading, value, lines, blocks }) {
    const head = markup`<div class="heading"><div><h2>${heading}</h2>${value && markup`<b>${value}</b>`}</div>
${lines.map((line) => markup`<p>${line}</p>`)}</div>`;
    const body = blocks.flatMap((block) => {
        const [first, ...others] = BLOCKS[block.kind](block);
        return [{ ...first, html: markup`<div class="opens-${block.kind}">${first.html}</div>` }, ...others];
    });
    if (!heading) return body;
    const held = body.length <= SHORT_SECTION ? body.length : STRIPS_UNDER_HEADING;
    return [{ html: head }, ...body.map((strip, at) => ({ ...strip, tied: strip.tied || at < held }))];
}

/** The sections and then `ending`, so that no page ends on a heading, splits a sum or holds the ending alone. */
export function bodyHtml(sections, ending) {
    const strips = [...sections.flatMap(sectionStrips), { html: ending }];
    const boxes = [];
    strips.forEach(({ html, tied }, at) => {
        if (at > 0 && (tied || at >= strips.length - STRIPS_BEFORE_ENDING)) boxes.at(-1).push(html);
        else boxes.push([html]);
    });
    return boxes.map((box) => markup`<div class="whole">${box}</div>\n`);
}
