import { createContext } from 'preact';
import { useContext } from 'preact/hooks';
import type { Edition } from '../live/edition';
import type { Signal } from '../live/feed';
import type { Reading } from '../live/reading';

export interface Shown {
  edition: Edition;
  signal: Signal;
  /** Absent while the server renders, where plain links do the work. */
  reading?: Reading;
  /** On Pressrow's own page, rather than inside a publisher's. */
  hosted: boolean;
}

export const LiveblogContext = createContext<Shown | null>(null);

export function useLiveblog(): Shown {
  return useContext(LiveblogContext) as Shown;
}
