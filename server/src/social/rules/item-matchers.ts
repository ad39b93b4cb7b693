import type {
  SocialRuleInput,
  SocialSettings,
} from '@pressrow/contract/social.type';
import { createFlagger } from '../../chat/flags/flagger';
import { getWordLists } from '../../chat/word-list.queries';
import type { LockedEvent } from '../../live/live.type';
import type { Queryable } from '../../platform/database';
import { createWordMatcher } from '../../platform/word-matcher';
import type { ItemRow } from '../stream/item.projection';

type ItemPredicate<Field extends keyof ItemRow> = (
  item: Pick<ItemRow, Field>,
) => boolean;

export function createRuleMatcher({
  keywords,
  sources,
  sourcesOnly,
}: Omit<SocialRuleInput, 'autoPost'>): ItemPredicate<
  'network' | 'text' | 'authorHandle' | 'sourceKeys'
> {
  const findKeywords = createWordMatcher(keywords);
  const ruleSources = new Set(sources);
  return ({ network, text, authorHandle, sourceKeys }) => {
    // An account's post also belongs to that account's source when a search found it first.
    const authorKeys = authorHandle
      ? [`${network}:@${authorHandle.toLowerCase()}`]
      : [];
    const isFromSource = [...sourceKeys, ...authorKeys].some(key =>
      ruleSources.has(key),
    );
    if (sourcesOnly)
      return (
        isFromSource && (keywords.length === 0 || findKeywords(text).length > 0)
      );
    return isFromSource || findKeywords(text).length > 0;
  };
}

function normalizeAuthor(name: string): string {
  return name.replace(/^@/, '').normalize().toLowerCase();
}

export function createMuteMatcher({
  mutedAuthors,
  mutedWords,
}: SocialSettings): ItemPredicate<'text' | 'author' | 'authorHandle'> {
  const findMutedWords = createWordMatcher(mutedWords);
  const mutedNames = new Set(mutedAuthors.map(normalizeAuthor));
  return ({ text, author, authorHandle }) =>
    [author, authorHandle].some(
      name => name && mutedNames.has(normalizeAuthor(name)),
    ) || findMutedWords(text).length > 0;
}

/** Tests every text that a card shows, against the abuse rule and the organisation's blocked words. */
export async function loadAbuseMatcher(
  db: Queryable,
  { orgId, language }: Pick<LockedEvent, 'orgId' | 'language'>,
): Promise<ItemPredicate<'text' | 'author' | 'authorHandle' | 'mediaAlt'>> {
  const flagText = createFlagger(await getWordLists(db, orgId));
  return item =>
    [item.text, item.author, item.authorHandle, item.mediaAlt].some(
      text =>
        text &&
        flagText({ text, language }).some(
          ({ rule }) => rule === 'abuse' || rule === 'blocked-word',
        ),
    );
}
