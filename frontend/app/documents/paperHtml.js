import { markup } from './markup.js';
import { paperStyle } from './paperStyle.js';

// A sum this short is never split across two pages.
const SHORT_TABLE = 6;

const figureRow = ({ label, detail, value, strong }) => markup`
<tr class="${strong && 'strong'}"><th>${label} ${detail && markup`<small>${detail}</small>`}</th><td>${value}</td></tr>`;

const groupRow = ({ label, items }) => markup`
<tr><th>${label}</th><td><ul>${items.map((item) => markup`<li>${item}</li>`)}</ul></td></tr>`;

const BLOCKS = {
    figures: ({ rows }) =>
        markup`<table class="figures ${rows.length <= SHORT_TABLE && 'short'}">${rows.map(figureRow)}</table>`,
    groups: ({ rows }) => markup`<table class="groups">${rows.map(groupRow)}</table>`,
    note: ({ label, text }) => markup`<p class="note">${label && markup`<small>${label}:</small> `}${text}</p>`,
};

const sectionHtml = ({ heading, lines = [], blocks }) => markup`
<section>
${heading && markup`<div class="heading"><h2>${heading}</h2>${lines.map((line) => markup`<p>${line}</p>`)}</div>`}
${blocks.map((block) => BLOCKS[block.kind](block))}
</section>`;

/** An A4 page set in Mukta, which the printing service embeds. */
export function paperHtml({ title, business, facts, sections, closing }, { language, format }) {
    return markup`<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
${paperStyle(format.digits(1) === '1' ? 'decimal' : 'devanagari')}
</head>
<body>
<header>
<div class="business">
<p class="business-name">${business.name}</p>
${business.lines.map((line) => markup`<p class="quiet">${line}</p>`)}
</div>
<h1>${title}</h1>
</header>
<dl class="facts">${facts.map(({ label, value }) => markup`<div><dt>${label}</dt><dd>${value}</dd></div>`)}</dl>
${sections.map(sectionHtml)}
${closing && markup`<footer>${closing}</footer>`}
</body>
</html>`.source;
}
