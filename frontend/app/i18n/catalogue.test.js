import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { LANGUAGES } from '@catering/domain/records/choices.js';
import { keysWrittenIn, readSourceStrings } from '../../../tests/support/sourceStrings.js';
import { languageKit } from './languageKit.js';
import { LANGUAGE_PACKS } from './languages.js';
import { PLACEHOLDER } from './placeholders.js';

const PLURAL = /_(one|other)$/;

// Written in Latin letters in Marathi too.
const LATIN_IN_MARATHI = ['UPI', 'PDF', 'CSV', 'English'];

const HINDI_WORDS = `है हैं हूँ था थी नहीं में और करें किया गया गई लिए यह वह इस अपना अपनी आपका आपकी आपके से को कोई कुछ क्या
    हाँ नया नई नाम पता समय मेहमान थाली शादी सगाई जन्मदिन अन्य स्थिति पूछताछ पूरा दाम राशि रकम छूट कुल अग्रिम भुगतान बकाया
    रसीद नकद बैंक शर्तें मुनाफा घाटा पैकेज किराना सब्जी हिसाब खाता खरीद बर्तन मजदूरी कैलेंडर खोजें वापस अनुमति`.split(/\s+/);
const HINDI_SIGNS = /[\u093c\u0958-\u095f।॥]|एँ|ें(?![\u0900-\u097f])(?<!सप्टें|नोव्हें|डिसें)/;

const english = LANGUAGE_PACKS.en.strings;
const source = readSourceStrings();

const written = LANGUAGES.flatMap((language) =>
    readdirSync(new URL(language, import.meta.url))
        .filter((name) => name !== 'index.js')
        .map((name) => `frontend/app/i18n/${language}/${name}`)
        .flatMap((file) => keysWrittenIn(file).map((key) => ({ language, file, key }))),
);
const writtenIn = (language) => written.filter((entry) => entry.language === language);
const stringOf = ({ language, key }) => LANGUAGE_PACKS[language].strings[key] ?? '';

const stem = (key) => key.replace(PLURAL, '');
const isPlural = (key) => `${key}_one` in english && !(key in english);
const isDefined = (key) => key in english || isPlural(key);
const placeholdersOf = (text) => [...text.matchAll(PLACEHOLDER)].map(([, name, format]) => ({ name, format }));

/** Each fault is a sentence that says what to do. */
function check(name, findFaults) {
    test(name, () => {
        const faults = [...new Set(findFaults().filter(Boolean))];
        if (faults.length > 0) assert.fail(`${faults.length} to mend:\n${faults.join('\n')}`);
    });
}

check('every key is written once, in a file that the index lists', () => {
    const firstFile = new Map();
    return written.map(({ language, file, key }) => {
        const earlier = firstFile.get(language + key);
        firstFile.set(language + key, earlier ?? file);
        if (earlier) return `${file}: remove '${key}', which ${earlier} already has`;
        if (!(key in LANGUAGE_PACKS[language].strings)) return `${file}: add this file to ${language}/index.js`;
        return stringOf({ language, key }).trim() === '' && `${file}: '${key}' is blank`;
    });
});

check('every language has every key', () =>
    written.flatMap(({ language, file, key }) =>
        LANGUAGES.filter((other) => !(key in LANGUAGE_PACKS[other].strings)).map(
            (other) => `${file.replace(`/${language}/`, `/${other}/`)}: add '${key}'`,
        ),
    ),
);

check('a plural has both its forms', () =>
    written.map(({ language, file, key }) => {
        const absent = ['_one', '_other'].find((form) => !(stem(key) + form in LANGUAGE_PACKS[language].strings));
        return PLURAL.test(key) && absent && `${file}: add '${stem(key)}${absent}'`;
    }),
);

check('placeholders are well formed, and the same in every language', () => {
    const { format: formats } = languageKit();
    const listed = (text) => [...new Set(text.replace(/ /g, '').match(PLACEHOLDER))].sort().join(' ') || 'none';
    return written.map((entry) => {
        const { file, key } = entry;
        const text = stringOf(entry);
        const unknown = placeholdersOf(text).find(({ format }) => format && !formats[format]);
        if (unknown) return `${file}: '${key}' names the format '${unknown.format}', which does not exist`;
        if (/[{}]|\$t\(/.test(text.replace(PLACEHOLDER, ''))) return `${file}: '${key}' may only use {{name, format}}`;
        const expected = listed(english[key] ?? text);
        return listed(text) !== expected && `${file}: '${key}' has ${listed(text)}, but English has ${expected}`;
    });
});

check('every key that the source asks for exists', () => {
    const keys = Object.keys(english).map(stem);
    const areas = new Set(keys.map((key) => key.split('.')[0]));
    const looksLikeKey = (text) =>
        /^\w+(\.\w+)+$/.test(text) && areas.has(text.split('.')[0]) && !/\.(id|csv|pdf|js|json|db|\w*_\w*)$/.test(text);
    const inApp = [...source.texts].filter(([text, place]) => place.startsWith('frontend') && looksLikeKey(text));
    return [
        ...[...source.calls, ...inApp.map(([key, place]) => ({ key, place }))].map(
            ({ key, place }) => !isDefined(key) && `${place}: add '${key}' to the strings`,
        ),
        ...source.templates.map(
            ({ pattern, place, inCall }) =>
                inCall && !keys.some((key) => pattern.test(key)) && `${place}: no key matches ${pattern}`,
        ),
    ];
});

check('every call gives the values that its sentence needs', () =>
    source.calls
        .filter(({ key, names }) => names && isDefined(key))
        .flatMap(({ key, names, place }) => {
            const needed = placeholdersOf(english[key] ?? english[`${key}_other`] ?? '').map(({ name }) => name);
            return [...needed, ...(isPlural(key) ? ['count'] : [])].map(
                (name) => !names.includes(name) && `${place}: pass { ${name} } to '${key}'`,
            );
        }),
);

check('every error code has a sentence', () =>
    source.codes.map(
        ({ code, place }) => !isDefined(`errors.${code}`) && `${place}: add 'errors.${code}' to the strings`,
    ),
);

check('every key is used', () => {
    // errorText can ask for any error, so an error's sentence counts as used only if its code is in the source.
    // An offered word is asked for by the records that hold it.
    const isUsed = (key) =>
        source.texts.has(key) ||
        key.startsWith('offered.') ||
        (key.startsWith('errors.')
            ? source.texts.has(key.slice('errors.'.length))
            : source.templates.some(({ pattern }) => pattern.test(key)));
    return writtenIn('en').map(
        ({ file, key }) => !isUsed(key) && !isUsed(stem(key)) && `${file}: use '${stem(key)}' or remove it`,
    );
});

check('the Marathi shows no sign of Hindi', () =>
    writtenIn('mr').map((entry) => {
        const words = stringOf(entry)
            .normalize('NFC')
            .split(/[^\u0900-\u097f\u200d]+/);
        const hindi = words.find((word) => HINDI_WORDS.includes(word) || HINDI_SIGNS.test(word));
        return hindi && `${entry.file}: '${entry.key}' has the Hindi ${hindi}`;
    }),
);

check('the Marathi has no Latin words, and leaves the kind of digit to the setting', () =>
    writtenIn('mr').flatMap((entry) => {
        const text = stringOf(entry).replace(PLACEHOLDER, '');
        const withoutAddresses = text.replace(/\S+@\S+|https?:\S+/g, '');
        const latin = (withoutAddresses.match(/[a-z]+/gi) ?? []).filter((word) => !LATIN_IN_MARATHI.includes(word));
        return [
            latin.length > 0 && `${entry.file}: in '${entry.key}', write ${latin.join(', ')} in Devanagari`,
            /[०-९]/.test(text) && `${entry.file}: in '${entry.key}', write digits as 0-9`,
        ];
    }),
);
