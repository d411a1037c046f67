/** English and German side by side, so that a text without both does not compile. */
export type Phrase = readonly [english: string, german: string];
export type Phrases = { readonly [key: string]: Phrase | Phrases };

export type Translated<T> = { [K in keyof T]: T[K] extends Phrase ? string : Translated<T[K]> };

const isPhrase = (entry: Phrase | Phrases): entry is Phrase => Array.isArray(entry);

export const inLanguage = (phrases: Phrases, side: 0 | 1): object =>
  Object.fromEntries(
    Object.entries(phrases).map(([key, entry]) => [
      key,
      isPhrase(entry) ? entry[side] : inLanguage(entry, side),
    ]),
  );
