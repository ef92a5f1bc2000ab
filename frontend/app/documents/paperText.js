// Chat apps show *this* in bold, and it still reads well where they do not. Nothing is lined up with spaces,
// since a chat's font is proportional.
const bold = (line) => `*${line}*`;

export const withoutBold = (text) => text.replace(/^\*(.+)\*$/gm, '$1');

export const lines = (list) => list.filter(Boolean).join('\n');

export const paragraphs = (list) => list.filter(Boolean).join('\n\n');

export function figureLine({ label, detail, value, strong }) {
    const named = [label, detail && (detail.endsWith(')') ? `· ${detail}` : `(${detail})`)].filter(Boolean).join(' ');
    const line = [named, value].filter(Boolean).join(': ');
    return strong ? bold(line) : line;
}

export const payLine = (pay) => pay && figureLine({ label: pay.label, value: pay.id });

const figures = ({ label, rows }) => lines([label && bold(label), ...rows.map(figureLine)]);

const BLOCKS = {
    figures,
    prices: figures,
    groups: ({ rows }) => lines(rows.map((row) => `• ${figureLine({ ...row, value: row.items.join(', ') })}`)),
    note: ({ label, text }) => figureLine({ label, value: text }),
};

function sectionText({ heading, value, lines: subheadings, blocks }) {
    const body = paragraphs(blocks.map((block) => BLOCKS[block.kind](block)));
    return lines([
        heading && figureLine({ label: heading, value, strong: true }),
        ...subheadings,
        subheadings.length > 0 && body ? `\n${body}` : body,
    ]);
}

export const paperText = ({ title, business, facts, sections, pay, terms, closing }) =>
    paragraphs([
        lines([business.name && bold(business.name), business.address, ...business.contacts]),
        lines([bold(title), ...facts.flatMap((fact) => [figureLine(fact), ...fact.lines])]),
        ...sections.map(sectionText),
        payLine(pay),
        terms && lines([bold(terms.heading), terms.text]),
        closing,
    ]);
