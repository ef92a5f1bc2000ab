import qrcode from 'qrcode-generator';
import { markup, trusted } from './markup.js';
import { bodyHtml } from './paperStrips.js';
import { paperStyle } from './paperStyle.js';

// A name longer than this is set smaller, so that it keeps to two lines.
const SHORT_NAME = 34;

function qrCode(link) {
    const code = qrcode(0, 'M');
    code.addData(link);
    code.make();
    return trusted(code.createSvgTag({ scalable: true }));
}

const headerHtml = ({ name, logo, address, contacts }, title) => markup`<header>
${logo && markup`<img src="${logo}" alt="">`}
<div class="business">
<div class="masthead"><p class="name ${name?.length > SHORT_NAME && 'long'}">${name}</p><h1>${title}</h1></div>
<p class="quiet">${address?.replace(/,?\s*\n\s*/g, ', ')}</p>
<p class="quiet contacts">${contacts.map((contact) => markup`<span>${contact}</span>`)}</p>
</div>
</header>`;

const factHtml = ({ label, value, lines }) =>
    markup`<div><dt>${label}</dt><dd><b>${value}</b>${lines.map((line) => markup`<p>${line}</p>`)}</dd></div>`;

const endingHtml = ({ pay, terms, closing }) => markup`<footer>
<div class="words">
${terms && markup`<h2>${terms.heading}</h2>${terms.text.split(/\n+/).map((term) => markup`<p>${term}</p>`)}`}
${closing && markup`<p class="closing">${closing}</p>`}
</div>
${pay && markup`<div class="pay">${qrCode(pay.link)}<p><small>${pay.label}</small></p><b>${pay.id}</b></div>`}
</footer>`;

/** An A4 page set in Mukta, which the printing service embeds. */
export function paperHtml(paper, { language, format }) {
    return markup`<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${paper.title}</title>
${paperStyle(format.digits(1) === '1' ? 'decimal' : 'devanagari', paper.reference)}
</head>
<body class="${paper.isLarge && 'large'}" data-reference="${paper.reference}" data-digits="${format.digits('0123456789')}">
${headerHtml(paper.business, paper.title)}
<dl>${paper.facts.map(factHtml)}</dl>
${bodyHtml(paper.sections, endingHtml(paper))}
</body>
</html>`.source;
}
