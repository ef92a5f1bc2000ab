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

    const eventName = ({ function_name, event_type }) =>
        function_name ? offered(function_name) : t(event_type === 'other' ? 'papers.event' : `eventType.${event_type}`);

    return { offered, name, eventName };
}
