import type { EventActor } from '../accounts/access';
import type { AppContext } from '../context.type';
import { getEventRecord } from '../events/event.queries';
import { listPosts } from './post.queries';

const EXPORT_PAGE_SIZE = 1000;

/** Yields the JSON text of `{event, posts}` one page at a time, so that memory does not grow with the event. */
export async function* generateEventExport(
  context: AppContext,
  actor: EventActor,
): AsyncIterable<string> {
  yield `{"event":${JSON.stringify(await getEventRecord(context, actor.eventId))},"posts":[`;
  let page = await listPosts(context, actor, { limit: EXPORT_PAGE_SIZE });
  yield page.items.map(post => `\n${JSON.stringify(post)}`).join(',');
  while (page.next) {
    page = await listPosts(context, actor, {
      limit: EXPORT_PAGE_SIZE,
      cursor: Number(page.next),
    });
    yield page.items.map(post => `,\n${JSON.stringify(post)}`).join('');
  }
  yield '\n]}\n';
}
