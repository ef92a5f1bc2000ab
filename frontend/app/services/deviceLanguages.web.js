// expo-localization also works out each locale's formats, and loading Intl's data for that slows every start.
export const deviceLanguages = () => navigator.languages.map((tag) => tag.split('-')[0]);
