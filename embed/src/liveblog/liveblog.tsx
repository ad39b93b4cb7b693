/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { useRef } from 'preact/hooks';
import { LocaleContext, localeFor } from '../language/language';
import type { Edition } from '../live/edition';
import { LiveblogContext, type Shown } from './context';
import { Coverage } from './coverage';
import { Masthead } from './masthead';
import { Unavailable } from './unavailable';

interface Props extends Omit<Shown, 'edition'> {
  edition?: Edition;
  /** The reader's, most wanted first. */
  locales?: readonly string[];
  /** Used until the event's own language is known. */
  pageLanguage?: string;
}

export function LiveblogView({
  edition,
  locales = [],
  pageLanguage = 'en',
  ...shown
}: Props): VNode {
  const language = useRef(pageLanguage);
  if (edition) language.current = edition.event.language;
  return (
    <LocaleContext.Provider value={localeFor(language.current, locales)}>
      <div class={shown.hosted ? 'hosted' : undefined} lang={language.current}>
        {edition ? (
          <LiveblogContext.Provider value={{ ...shown, edition }}>
            <Masthead />
            <Coverage />
          </LiveblogContext.Provider>
        ) : (
          <Unavailable
            signal={shown.signal}
            onRetry={shown.reading?.feed.connect}
          />
        )}
      </div>
    </LocaleContext.Provider>
  );
}
