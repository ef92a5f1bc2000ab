import { getLocales } from 'expo-localization';

/** The codes of the owner's languages, the favourite first. */
export const deviceLanguages = () => getLocales().map((locale) => locale.languageCode);
