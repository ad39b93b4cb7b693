import type { ChangesReply } from './change.type';
import { MAX_REPLIES_BEHIND } from './limits';

/** Everything after `since` and the stamp that it leads to, or null when it is too much and first pages should be loaded. */
export async function catchUp<Change>(
  since: number,
  changesSince: (stamp: number) => Promise<ChangesReply<Change>>,
): Promise<{ items: Change[]; stamp: number } | null> {
  const items: Change[] = [];
  let stamp = since;
  for (let replies = 0; replies < MAX_REPLIES_BEHIND; replies++) {
    const reply = await changesSince(stamp);
    items.push(...reply.items);
    stamp = reply.stamp;
    if (!reply.more) return { items, stamp };
  }
  return null;
}

export function changesOf<
  Change extends { type: string },
  Type extends Change['type'],
>(
  changes: readonly Change[],
  ...types: Type[]
): NoInfer<Change & { type: Type }>[] {
  return changes.filter((change): change is Change & { type: Type } =>
    types.some(type => type === change.type),
  );
}
