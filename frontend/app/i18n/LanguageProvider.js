import { I18nextProvider } from 'react-i18next';
import { languageKit } from './languageKit.js';

/** A change of props re-renders the words in the same pass and remounts nothing, so a half-filled form stays. */
export default function LanguageProvider({
    language = 'en', // 'en' or 'mr'
    digits = 'latin', // 'latin' or 'devanagari'
    currency_symbol = '₹', // '₹' or 'Rs.'
    children = null, // the app
}) {
    return <I18nextProvider i18n={languageKit({ language, digits, currency_symbol }).i18n}>{children}</I18nextProvider>;
}
