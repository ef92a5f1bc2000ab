import { scriptOf } from './translations.js';

// These texts can be given in both languages. With one wording, in either script, it is in the plain field.
const IN_BOTH = ['business_name', 'business_address', 'terms'];

/** The settings, with each of those texts in `language` where it can be, and its second wording as `<name>_other`. */
export function businessIn(settings, language) {
    const pairs = IN_BOTH.flatMap((name) => {
        const wordings = [settings[name], settings[`${name}_mr`]].filter(Boolean);
        const [first = null, second = null] = language === 'mr' ? wordings.reverse() : wordings;
        return [
            [name, first],
            [`${name}_other`, second],
        ];
    });
    return { ...settings, ...Object.fromEntries(pairs) };
}

function storedPair(name, first, second, language) {
    if (!first || !second) return { [name]: first ?? second, [`${name}_mr`]: null };
    const firstIsMarathi = (scriptOf(first) === scriptOf(second) ? language : scriptOf(first)) === 'mr';
    return { [name]: firstIsMarathi ? second : first, [`${name}_mr`]: firstIsMarathi ? first : second };
}

/** The fields to store for an edit of `businessIn`: each wording goes by its script, whichever box it was typed in. */
export function businessFields(values, changed, language) {
    const fields = { ...changed };
    for (const name of IN_BOTH) {
        const other = `${name}_other`;
        if (name in changed || other in changed)
            Object.assign(fields, storedPair(name, values[name], values[other], language));
        delete fields[other];
    }
    return fields;
}
