import { READER_LANGUAGES } from '@pressrow/contract/event.type';
import { createContext } from 'preact';
import { useContext } from 'preact/hooks';

/** Each phrase in the order of `READER_LANGUAGES`. `{}` stands for a value. */
export type Wording<Phrase extends string = string> = Record<
  Phrase,
  [en: string, es: string, pt: string, fr: string, de: string]
>;

export const LocaleContext = createContext('en');

function languageIndex(tag: string): number {
  const language = tag.toLowerCase().split('-')[0];
  return READER_LANGUAGES.findIndex(known => known === language);
}

/** The wording's language, in the reader's own variety of it, which decides how clocks and zones are written. */
export function localeFor(
  language: string,
  readerLocales: readonly string[],
): string {
  const index = Math.max(0, languageIndex(language));
  return (
    [...readerLocales, ...READER_LANGUAGES].find(
      locale => languageIndex(locale) === index,
    ) ?? 'en'
  );
}

export function useWording<Phrase extends string>(
  wording: Wording<Phrase>,
): (phrase: Phrase, value?: string | number) => string {
  const index = languageIndex(useContext(LocaleContext));
  return (phrase, value) =>
    (wording[phrase][index] ?? '').replace('{}', () => `${value}`);
}
