import { getUrlNetwork } from '@pressrow/contract/social-host';
import {
  SOCIAL_LIMITS,
  type SocialSettings,
  type SocialStatus,
} from '@pressrow/contract/social.type';
import type { AppContext } from '../../context.type';
import { runEventTransaction } from '../../live/event-transaction';
import { toSocialItem, type ItemRow } from '../stream/item.projection';
import { queryNewestItems, updateItemState } from '../stream/item.queries';
import { parseTypedUrl } from '../stream/typed-url';
import {
  NEXT_QUEUED_ITEM_SQL,
  refreshAutoPostQueue,
} from './auto-post.service';
import { createMuteMatcher } from './item-matchers';
import { getSocialSettings, listRules } from './rule.queries';
import { normalizeTerms } from './rule.service';

export async function getSocialStatus(
  context: AppContext,
  eventId: string,
): Promise<SocialStatus> {
  const { db, clock } = context;
  const [{ nextAutoPostAt, ...settings }, rules, nextItem] = await Promise.all([
    getSocialSettings(db, eventId),
    listRules(db, eventId),
    db.queryOptional<ItemRow & { queuedCount: number }>(
      `SELECT *, (SELECT count(*) FROM social_items WHERE event_id = $1 AND is_queued) AS "queuedCount"
       FROM (${NEXT_QUEUED_ITEM_SQL}) item`,
      [eventId],
    ),
  ]);
  const dueInMs = Math.max(0, nextAutoPostAt.getTime() - clock.now().getTime());
  return {
    ...settings,
    rules,
    nextAutoPost: nextItem
      ? {
          item: toSocialItem(context, nextItem),
          queuedCount: nextItem.queuedCount,
          dueInMs,
        }
      : null,
  };
}

/** Converts a pasted profile URL to its @name, and leaves any other name as it is. */
function toAuthorName(text: string): string {
  const url = parseTypedUrl(text);
  const accountName =
    url &&
    getUrlNetwork(url.href) !== 'news' &&
    /^\/@?([^/]+)/.exec(url.pathname)?.[1];
  return accountName ? `@${accountName}` : text;
}

/** A new mute also dismisses the matching items that are already in the stream. */
export function updateSocialSettings(
  context: AppContext,
  eventId: string,
  changes: Partial<SocialSettings>,
): Promise<void> {
  return runEventTransaction(context, eventId, async transaction => {
    const { db, now } = transaction;
    const previous = await getSocialSettings(db, eventId);
    const { mutedAuthors, mutedWords, readBudget } = {
      ...previous,
      ...changes,
    };
    const next = {
      mutedAuthors: normalizeTerms(mutedAuthors.map(toAuthorName)),
      mutedWords: normalizeTerms(mutedWords),
      readBudget,
    };
    await db.execute(
      'UPDATE social_settings SET muted_authors = $2, muted_words = $3, read_budget = $4 WHERE event_id = $1',
      [eventId, next.mutedAuthors, next.mutedWords, readBudget],
    );
    if (readBudget > previous.readBudget)
      await db.execute(
        `UPDATE social_sources SET due_at = $2, error = NULL WHERE event_id = $1 AND network = 'twitter' AND error IS NOT NULL`,
        [eventId, now],
      );

    const wasMuted = createMuteMatcher(previous);
    const isMuted = createMuteMatcher(next);
    const { rows } = await queryNewestItems(db, eventId, {
      state: 'new',
      limit: SOCIAL_LIMITS.bulkItems,
    });
    const newlyMutedRows = rows.filter(row => isMuted(row) && !wasMuted(row));
    await updateItemState(
      transaction,
      newlyMutedRows.map(({ id }) => id),
      'dismissed',
    );
    await refreshAutoPostQueue(transaction);
  });
}
