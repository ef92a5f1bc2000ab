import { useContext } from 'react';
import { I18nContext } from 'react-i18next';
import { languageKit } from './languageKit.js';

/** `{ t, format, errorText, language }` of the nearest LanguageProvider; English outside one. */
export function useLanguage() {
    return useContext(I18nContext)?.i18n.kit ?? languageKit();
}
