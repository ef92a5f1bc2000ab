import { businessIn } from '@catering/domain/rules/business.js';
import { currentSettings } from '@catering/domain/rules/settings.js';
import { isReadableIn, translationOf } from '@catering/domain/rules/translations.js';
import { latinDigits } from '@catering/domain/values/digits.js';
import { hasDevanagari } from '@catering/domain/values/plainText.js';
import { standardText } from '@catering/domain/values/standardText.js';

const MENU_TABLES = ['menu_item', 'category', 'package', 'ingredient'];

const WORD_WITHOUT_LATIN = /(^|\s)[^a-z\s]+(?=\s|$)/gi;

/** Typed text in the kit's digits. English text keeps 0-9, and so does a code within Marathi, such as a bank's. */
export function inDigits({ format }, typed) {
    const text = typed && latinDigits(typed);
    return text && hasDevanagari(text) ? text.replace(WORD_WITHOUT_LATIN, (word) => format.digits(word)) : text;
}

/**
 * Wraps a maker of a paper, so that what the owner typed comes out in the kit's language wherever it is known in it.
 * The maker's kit gains `format.typed(text)` for a name and `format.note(text)` for a sentence. The paper gains
 * `foreign`, what was typed in the other script: `{ menuIds, texts: [{ typed, other, isName }], hasBusiness }`.
 */
export const inOneLanguage = (make) => (input) => {
    const { records, kit } = input;
    const menuIds = new Set();
    const texts = new Map();

    function translated(typed, isName) {
        if (!typed || isReadableIn(typed, kit.language)) return inDigits(kit, typed);
        const other = translationOf(records, typed);
        texts.set(typed, { typed, other, isName });
        return inDigits(kit, other ?? typed);
    }

    function name(record) {
        const text = kit.format.name(record);
        if (!MENU_TABLES.some((table) => records.get(table, record.id))) return translated(text, true);
        if (!isReadableIn(text, kit.language)) menuIds.add(record.id);
        return inDigits(kit, text);
    }

    const format = {
        ...kit.format,
        name,
        eventName: (booking) => translated(kit.format.eventName(booking), true),
        typed: (text) => translated(kit.format.offered(text), true),
        note: (text) => translated(text, false),
    };
    const paper = make({ ...input, kit: { ...kit, format } });
    if (!paper) return null;
    const { business_name, business_address, terms } = businessIn(currentSettings(records), kit.language);
    const hasBusiness = [business_name, business_address, terms].some(
        (text) => text && !isReadableIn(text, kit.language) && paper.text.includes(standardText(inDigits(kit, text))),
    );
    return Object.assign(paper, { foreign: { menuIds: [...menuIds], texts: [...texts.values()], hasBusiness } });
};
