import { currentSettings } from '@catering/domain/rules/settings.js';
import { paperHtml } from './paperHtml.js';
import { paperText } from './paperText.js';

const present = (list) => list.filter(Boolean);

const hasContent = (block) => (block.rows ?? block.text ?? '').length > 0;

function tidySection({ blocks, ...section }) {
    const tidied = present(blocks).map((block) => (block.rows ? { ...block, rows: present(block.rows) } : block));
    return { ...section, blocks: tidied.filter(hasContent) };
}

/**
 * Sets one description of a paper under the business's letterhead, as `{ title, name, text, html }`.
 *   facts      `[{ label, value }]`: who it is for, its reference, its date
 *   sections   `[{ heading?, lines?, blocks }]`, where a block is one of
 *                `{ kind: 'figures', rows: [{ label, detail?, value, strong? }] }`
 *                `{ kind: 'groups', rows: [{ label, items }] }`
 *                `{ kind: 'note', label?, text }`
 *   about      texts that follow the title in the file's name
 * All of it is plain text. Falsy entries and empty blocks are left out.
 */
export function makePaper({ records, kit }, { title, about = [], facts = [], sections, closing = '' }) {
    const settings = currentSettings(records);
    const phone = settings.business_phone && kit.t('papers.phone', { phone: settings.business_phone });
    const paper = {
        title,
        business: { name: settings.business_name, lines: present([settings.business_address, phone]) },
        facts: present(facts).filter(({ value }) => value),
        sections: present(sections)
            .map(tidySection)
            .filter(({ blocks, lines }) => blocks.length > 0 || lines),
        closing,
    };
    return {
        title,
        name: present([title, ...about]).join(' '),
        text: paperText(paper),
        get html() {
            return paperHtml(paper, kit);
        },
    };
}
