import type { FetchedItem, SourceCursor, SourceResult } from './network.type';

export interface ItemPage extends Omit<SourceResult, 'cursor'> {
  nextToken?: string;
}

type PageReader = (
  pageToken: string | undefined,
  itemCount: number,
) => Promise<ItemPage>;

const MAX_PAGES = 3;

/** Reads until the last page, an exhausted rate limit or `MAX_PAGES`. */
export async function readPages(readPage: PageReader): Promise<ItemPage> {
  let page = await readPage(undefined, 0);
  const items = [...page.items];
  for (
    let pageCount = 1;
    pageCount < MAX_PAGES && page.nextToken && !page.retryAfterMs;
    pageCount++
  ) {
    page = await readPage(page.nextToken, items.length);
    items.push(...page.items);
  }
  return { ...page, items };
}

function getPostedTime({ postedAt = '' }: FetchedItem): number {
  return Date.parse(postedAt) || 0;
}

/** For a source without a since-parameter: stops at the first page that reaches the previous read's newest item. */
export async function readNewPages(
  cursor: SourceCursor | null,
  readPage: PageReader,
): Promise<SourceResult> {
  const newestTime = Number(cursor?.newestTime ?? 0);
  const { items, retryAfterMs } = await readPages(
    async (pageToken, itemCount) => {
      const page = await readPage(pageToken, itemCount);
      const hasGap =
        cursor !== null &&
        page.items.every(item => getPostedTime(item) > newestTime);
      return hasGap ? page : { ...page, nextToken: undefined };
    },
  );
  return {
    items,
    retryAfterMs,
    cursor: {
      newestTime: String(Math.max(newestTime, ...items.map(getPostedTime))),
    },
  };
}

/** Searches every page, because a missed match would lead to a duplicate post. */
export async function findItemContaining(
  marker: string,
  readPage: (pageToken?: string) => Promise<ItemPage>,
): Promise<FetchedItem | undefined> {
  const seenTokens = new Set<string | undefined>();
  let pageToken: string | undefined;
  while (!seenTokens.has(pageToken)) {
    seenTokens.add(pageToken);
    const page = await readPage(pageToken);
    const match = page.items.find(item => item.text?.includes(marker));
    if (match) return match;
    pageToken = page.nextToken;
  }
  return undefined;
}
