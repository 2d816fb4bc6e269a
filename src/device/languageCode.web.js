// expo-localization would first load the browser's number formats, which slows the launch.
export const deviceLanguageCode = () => navigator.language.split('-')[0];
