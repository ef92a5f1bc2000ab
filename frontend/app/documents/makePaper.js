import { latinDigits } from '@catering/domain/values/digits.js';
import { standardText } from '@catering/domain/values/standardText.js';
import { letterhead } from './letterhead.js';
import { paperHtml } from './paperHtml.js';
import { paperText } from './paperText.js';

const present = (list = []) => list.filter(Boolean);

const hasContent = (block) => (block.rows ?? block.text ?? '').length > 0;

/** A finished text with every letter whole. In English even a person's name has 0-9. */
export const printable = ({ language }, text) => standardText(language === 'en' ? latinDigits(text) : text);

function tidySection({ blocks, lines, ...section }) {
    const tidied = present(blocks).map((block) => (block.rows ? { ...block, rows: present(block.rows) } : block));
    return { ...section, lines: present(lines), blocks: tidied.filter(hasContent) };
}

/**
 * Sets one description of a paper under the business's letterhead, as `{ title, name, text, html }`.
 *   facts      `[{ label, value, lines? }]`: who it is for, its reference, its date
 *   sections   `[{ heading?, value?, lines?, blocks }]`, where a block is one of
 *                `{ kind: 'figures', label?, rows: [{ label, detail?, value?, strong? }] }`
 *                `{ kind: 'prices', rows }`: the same rows in two columns, for a long list with no sum
 *                `{ kind: 'groups', rows: [{ label, detail?, items }] }`
 *                `{ kind: 'note', label?, text, strong? }`
 *   pay, terms from letterhead.js; they end the paper, with `closing`
 *   about      texts that follow the title in the file's name
 *   reference  stands at the foot of each page
 *   isLarge    sets it in larger type, to be read from a kitchen wall
 * All of it is plain text. Falsy entries and empty blocks are left out.
 */
export function makePaper({ records, kit }, { title, about, facts, sections, ...ending }) {
    const paper = {
        ...ending,
        title,
        business: letterhead({ records, kit }),
        facts: present(facts)
            .filter(({ value }) => value)
            .map((fact) => ({ ...fact, lines: present(fact.lines) })),
        sections: present(sections)
            .map(tidySection)
            .filter(({ blocks, lines, value }) => blocks.length > 0 || lines.length > 0 || value),
    };
    return {
        title,
        name: printable(kit, [title, ...present(about)].join(' ')),
        text: printable(kit, paperText(paper)),
        get html() {
            return printable(kit, paperHtml(paper, kit));
        },
    };
}
