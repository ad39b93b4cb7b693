import { may } from '@pressrow/contract/roles';
import type { AppContext } from '../context.type';
import type { ChangeSource } from '../live/live.type';
import { toPost, toPublicPost, type PostRow } from './post.projection';
import { buildPostQuery } from './post.queries';

export function createPostChangeSource(
  context: AppContext,
): ChangeSource<PostRow> {
  return {
    selectSql: buildPostQuery(context, 'event_id = $1'),
    everPublicSql: `state = 'published'`,
    toConsoleChange(row, role) {
      if (row.state === 'draft' && !may(role, 'posts.write')) return null;
      return {
        type: 'post.updated',
        stamp: row.stamp,
        data: row.isDeleted
          ? { id: row.id, removed: true }
          : toPost(context, row),
      };
    },
    toPublicChange(row) {
      if (row.state === 'draft') return null;
      return {
        type: 'post.updated',
        stamp: row.stamp,
        data: row.isPublic
          ? toPublicPost(context, row)
          : { id: row.id, removed: true },
      };
    },
  };
}
