import { findLinks } from '@pressrow/contract/find-links';
import type { CardTextRun } from '@pressrow/contract/social.type';
import { textRuns } from '@pressrow/contract/text-runs';
import twitterText from 'twitter-text';
import type { ItemLink, ShortLink } from '../networks/network.type';

interface CardText extends Pick<ItemLink, 'network' | 'permalink'> {
  text: string;
  shortLinks: ShortLink[];
}

/** `entityText` starts with its sign: @, # or $, or the full-width form of the first two. */
function buildTwitterEntityUrl(entityText: string): string {
  return /^[@＠]/.test(entityText)
    ? `https://x.com/${entityText.slice(1)}`
    : `https://x.com/search?q=${encodeURIComponent(entityText)}`;
}

/** Links the mentions, hashtags and cashtags of `text`, which must contain no URL. */
function linkTwitterEntities(text: string): CardTextRun[] {
  const ranges = [
    ...twitterText.extractMentionsWithIndices(text),
    ...twitterText.extractHashtagsWithIndices(text),
    ...twitterText.extractCashtagsWithIndices(text),
  ]
    .map(entity => entity.indices)
    .sort(([a], [b]) => a - b);
  const runs: CardTextRun[] = [];
  let index = 0;
  for (const [startIndex, endIndex] of ranges) {
    if (startIndex < index) continue;
    const entityText = text.slice(startIndex, endIndex);
    runs.push(
      { text: text.slice(index, startIndex) },
      { text: entityText, url: buildTwitterEntityUrl(entityText) },
    );
    index = endIndex;
  }
  runs.push({ text: text.slice(index) });
  return runs.filter(run => run.text !== '');
}

export function buildCardTextRuns({
  network,
  text,
  shortLinks,
  permalink,
}: CardText): CardTextRun[] {
  if (!text) return permalink ? [{ text: permalink, url: permalink }] : [];
  const urls = [
    ...findLinks(text),
    ...shortLinks.map(link => link.expandedUrl),
  ];
  return textRuns(text, urls).flatMap(run => {
    if (!run.isLink)
      return network === 'twitter'
        ? linkTwitterEntities(run.text)
        : { text: run.text };
    const shortLink = shortLinks.find(link => link.expandedUrl === run.text);
    return shortLink
      ? { text: shortLink.displayUrl, url: shortLink.shortUrl }
      : { text: run.text, url: run.text };
  });
}
