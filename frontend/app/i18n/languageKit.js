import { remembering } from '@catering/domain/values/caches.js';
import { createInstance } from 'i18next';
import { dateFormats } from './dateFormats.js';
import { LANGUAGE_PACKS } from './languages.js';
import { nameFormats } from './nameFormats.js';
import { numberFormats } from './numberFormats.js';
import { fillPlaceholders } from './placeholders.js';

const kits = new Map();

const blankWhenAbsent =
    (write) =>
    (value, ...rest) =>
        value === null || value === undefined || value === '' ? '' : write(value, ...rest);

function buildKit(language, digits, currencySymbol) {
    const { strings, pluralForm, spellNumber } = LANGUAGE_PACKS[language];
    const i18n = createInstance();
    i18n.init({
        lng: language,
        fallbackLng: 'en',
        resources: { en: { translation: LANGUAGE_PACKS.en.strings }, [language]: { translation: strings } },
        keySeparator: false,
        nsSeparator: false,
        initAsync: false,
        showSupportNotice: false,
    });

    // The plural form goes in as i18next's context, since its `count` would ask Intl.
    const sentencesIn = remembering((context) =>
        remembering((key) => i18n.t(key, { context, skipInterpolation: true })),
    );
    const sentence = (key, { count }) => sentencesIn(count === undefined ? '' : pluralForm(count))(key);
    const translate = (key, values = {}) => fillPlaceholders(sentence(key, values), values, format);
    const fixedText = remembering(translate);
    const t = (key, values) => (values ? translate(key, values) : fixedText(key));

    const numbers = numberFormats({ t, spellNumber, digits, currencySymbol });
    const writing = { t, digits: numbers.digits, language };
    const writers = { ...numbers, ...dateFormats(writing), ...nameFormats(writing) };
    const format = Object.fromEntries(Object.entries(writers).map(([key, write]) => [key, blankWhenAbsent(write)]));

    function errorText(error) {
        if (!error) return '';
        const [key, values] = [`errors.${error.code}`, error.values ?? {}];
        return translate(sentence(key, values) === key ? 'format.unknownError' : key, values);
    }

    const kit = { t, format, errorText, language, i18n };
    i18n.kit = kit;
    return kit;
}

/** `{ t, format, errorText, language }` for these preferences. The same preferences give the same object. */
export function languageKit({ language, digits, currency_symbol } = {}) {
    const shown = language ?? 'en';
    const choices = [shown, LANGUAGE_PACKS[shown].digits.includes(digits) ? digits : 'latin', currency_symbol ?? '₹'];
    const key = choices.join();
    if (!kits.has(key)) kits.set(key, buildKit(...choices));
    return kits.get(key);
}
