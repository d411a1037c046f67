export const FONT_STACK = 'Noto Sans';

/** On phones the expo-font plugin in app.json builds the fonts into the app. */
export function loadFonts(): void {}
