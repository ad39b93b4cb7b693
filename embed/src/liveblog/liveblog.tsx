/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { ChatLayout } from '../chat/chat-layout';
import { LocaleContext, localeFor } from '../language/language';
import type { Edition } from '../live/edition';
import { LiveblogContext, type Shown } from './context';
import { Coverage } from './coverage';
import { Masthead } from './masthead';
import { Unavailable } from './unavailable';

interface Props extends Omit<Shown, 'edition'> {
  edition?: Edition;
  language: string;
  /** The reader's, most wanted first. */
  locales: readonly string[];
}

export function LiveblogView({
  edition,
  language,
  locales,
  ...shown
}: Props): VNode {
  return (
    <LocaleContext.Provider value={localeFor(language, locales)}>
      <div class={shown.hosted ? 'hosted' : undefined} lang={language}>
        {edition ? (
          <LiveblogContext.Provider value={{ ...shown, edition }}>
            <Masthead />
            <ChatLayout>
              <Coverage />
            </ChatLayout>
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
