// Chat apps show *this* in bold, and it still reads well where they do not. Nothing is lined up with spaces,
// since a chat's font is proportional.
const bold = (line) => `*${line}*`;

export const lines = (list) => list.filter(Boolean).join('\n');

export const paragraphs = (list) => list.filter(Boolean).join('\n\n');

export function figureLine({ label, detail, value, strong }) {
    const line = `${label}${detail ? ` (${detail})` : ''}: ${value}`;
    return strong ? bold(line) : line;
}

const BLOCKS = {
    figures: ({ rows }) => lines(rows.map(figureLine)),
    groups: ({ rows }) => lines(rows.map(({ label, items }) => `• ${label}: ${items.join(', ')}`)),
    note: ({ label, text }) => (label ? `${label}: ${text}` : text),
};

function sectionText({ heading, lines: subheadings = [], blocks }) {
    const body = paragraphs(blocks.map((block) => BLOCKS[block.kind](block)));
    return lines([heading && bold(heading), ...subheadings, subheadings.length > 0 && body ? `\n${body}` : body]);
}

export const paperText = ({ title, business, facts, sections, closing }) =>
    paragraphs([
        lines([business.name && bold(business.name), ...business.lines]),
        lines([bold(title), ...facts.map(figureLine)]),
        ...sections.map(sectionText),
        closing,
    ]);
