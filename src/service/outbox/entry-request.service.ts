import type { RowChange } from '@pressrow/contract/change.type';
import type {
  CreatedPost,
  Post,
  StaleEditBody,
} from '@pressrow/contract/post.type';
import { isRefusal, Refusal } from '@/src/libs/failure';
import type {
  FlagEntry,
  OutboxEntry,
  OutboxFailure,
  PostTarget,
  WriteEntry,
} from '@/src/types/outbox.type';
import type { Api } from '../api.service';
import { MediaError } from '../attachment.service';

export type PostChange = RowChange<'post.updated', Post>;

/** Maps a local attachment's id to the id of its upload. */
export type MediaIds = ReadonlyMap<string, string>;

const FLAG_PATHS = { pinned: 'pin', keyMoment: 'key-moment' };

/** A deletion is final, so it takes the highest stamp. */
function toRemoval(postId: string): PostChange {
  return {
    type: 'post.updated',
    stamp: Number.MAX_SAFE_INTEGER,
    data: { id: postId, removed: true },
  };
}

function toChange(post: CreatedPost): PostChange {
  return post.removed
    ? toRemoval(post.id)
    : { type: 'post.updated', stamp: post.stamp, data: post };
}

function sendWrite(
  api: Api,
  { target, write, requestId, createdAt }: WriteEntry,
  mediaIds: MediaIds,
): Promise<CreatedPost> {
  const { attachments, baseVersion, ...fields } = write.draft;
  const media = attachments.map(({ id, caption, credit, alt }) => ({
    id: mediaIds.get(id) ?? id,
    caption,
    credit,
    alt,
  }));
  const body = { ...fields, media, state: write.state };
  if (target.postId)
    return api.patch(`/posts/${target.postId}`, {
      ...body,
      version: target.version,
      editId: requestId,
    });
  return api.post(`/events/${target.eventId}/posts`, {
    ...body,
    clientId: target.clientId,
    createdAt: new Date(createdAt).toISOString(),
    sentAt: new Date().toISOString(),
  });
}

async function sendFlag(
  api: Api,
  { target, flag, value }: FlagEntry,
): Promise<PostChange | null> {
  try {
    return toChange(
      await api.request({
        method: value ? 'PUT' : 'DELETE',
        path: `/posts/${target.postId}/${FLAG_PATHS[flag]}`,
      }),
    );
  } catch (error) {
    // The post was deleted, so the flag no longer matters.
    if (isRefusal(error, 404)) return null;
    throw error;
  }
}

async function sendDelete(
  api: Api,
  { postId, eventId, clientId }: PostTarget,
): Promise<PostChange | null> {
  if (postId) await api.delete(`/posts/${postId}`);
  else await api.delete(`/events/${eventId}/posts`, { clientId });
  return postId ? toRemoval(postId) : null;
}

/** Sends `entry`, and returns the resulting change when the response identifies one. */
export async function sendEntryRequest(
  api: Api,
  entry: OutboxEntry,
  mediaIds: MediaIds,
): Promise<PostChange | null> {
  if (entry.type === 'write')
    return toChange(await sendWrite(api, entry, mediaIds));
  return entry.type === 'flag'
    ? sendFlag(api, entry)
    : sendDelete(api, entry.target);
}

export function toOutboxFailure(error: unknown): OutboxFailure {
  if (error instanceof Refusal) {
    return {
      code: error.code,
      message: error.message,
      currentPost: (error.body as Partial<StaleEditBody>).current,
    };
  }
  return {
    code: error instanceof MediaError ? error.code : 'upload_failed',
    message: null,
  };
}
