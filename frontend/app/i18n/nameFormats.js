import { latinDigits } from '@catering/domain/values/digits.js';
import { hasDevanagari } from '@catering/domain/values/plainText.js';
import { nameKey } from '@catering/domain/values/sameName.js';
import { LANGUAGE_PACKS } from './languages.js';

const OFFERED_KEY = /^(offered|eventType)\./;

/** For each offered word, in any language, the key of its string. */
const OFFERED = new Map(
    Object.entries(LANGUAGE_PACKS).flatMap(([language, { strings }]) =>
        Object.keys(strings)
            .filter((key) => OFFERED_KEY.test(key))
            .map((key) => [nameKey(strings[key]), { key, language }]),
    ),
);

/** What records are called, in one language. */
export function nameFormats({ t, digits, language }) {
    function offered(text) {
        const word = OFFERED.get(nameKey(text));
        if (word && word.language !== language) return t(word.key);
        return hasDevanagari(text) ? digits(latinDigits(text)) : latinDigits(text);
    }

    const name = (record) =>
        offered(record[`name_${language}`] || record.name_en || record.name || record.name_mr || '');

    function eventName({ function_name, event_type, old_balance }) {
        if (old_balance) return t('oldBalance.title');
        if (function_name) return offered(function_name);
        return t(event_type === 'other' ? 'papers.event' : `eventType.${event_type}`);
    }

    return { offered, name, eventName };
}
