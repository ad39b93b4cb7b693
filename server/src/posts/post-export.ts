import { Readable } from 'node:stream';
import type { Post } from '@pressrow/contract/post.type';
import type { EventActor } from '../accounts/access';
import type { AppContext } from '../context.type';
import { getEventRecord } from '../events/event.queries';
import { findPost, listPosts } from './post.queries';

const EXPORT_PAGE_SIZE = 1000;

async function* generatePostPages(
  context: AppContext,
  actor: EventActor,
): AsyncIterable<Post[]> {
  const drafts = await context.db.queryRows<{ id: string }>(
    `SELECT id FROM posts WHERE event_id = $1 AND state = 'draft' AND deleted_at IS NULL`,
    [actor.eventId],
  );
  const remainingDraftIds = new Set(drafts.map(({ id }) => id));
  let cursor: number | undefined;
  do {
    const { items, next } = await listPosts(context, actor, {
      limit: EXPORT_PAGE_SIZE,
      cursor,
    });
    for (const { id } of items) remainingDraftIds.delete(id);
    if (items.length > 0) yield items;
    cursor = next ? Number(next) : undefined;
  } while (cursor !== undefined);
  // A draft that is published during the export moves above the cursor, so no page contains it.
  for (const draftId of remainingDraftIds) {
    const post = await findPost(context, context.db, draftId);
    if (post) yield [post];
  }
}

/** Yields the JSON text of `{event, posts}` one page at a time, so that memory does not grow with the event. */
export async function* generateEventExport(
  context: AppContext,
  actor: EventActor,
): AsyncIterable<string> {
  yield `{"event":${JSON.stringify(await getEventRecord(context, actor.eventId))},"posts":[`;
  let separator = '\n';
  // The stream reads ahead, so the database builds the next page while this one is serialized.
  const pages: AsyncIterable<Post[]> = Readable.from(
    generatePostPages(context, actor),
    { highWaterMark: 2 },
  );
  for await (const posts of pages) {
    yield separator + posts.map(post => JSON.stringify(post)).join(',\n');
    separator = ',\n';
  }
  yield '\n]}\n';
}
