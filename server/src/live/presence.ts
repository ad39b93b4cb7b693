import { randomUUID } from 'node:crypto';
import type { Colleague, Presence } from '@pressrow/contract/change.type';
import { id } from '@pressrow/contract/field.schema';
import { SECOND } from '@pressrow/contract/time';
import Joi from 'joi';
import type { AppContext } from '../context.type';
import { startInterval } from '../platform/interval';
import { parseInput } from '../platform/validation';
import type { Channel } from './channel';
import type { ConsoleConnection } from './live.type';

const presenceRequestSchema = Joi.object<{ editingPostId: string | null }>({
  editingPostId: id.allow(null).default(null),
});

function getLocalPresence({ eventId, readers, consoles }: Channel): Presence {
  const members = [...consoles].map(({ actor, editingPostId }) => ({
    userId: actor.userId,
    name: actor.name,
    editingPostId,
  }));
  return { eventId, liveViewers: readers.countReaders(), members };
}

/** Sums the `rows` of all processes. A user with several devices is listed once. */
function mergePresence(eventId: string, rows: Presence[]): Presence {
  const membersByUserId = new Map<string, Colleague>();
  let liveViewers = 0;
  for (const row of rows) {
    if (row.eventId !== eventId) continue;
    liveViewers += row.liveViewers;
    for (const member of row.members) {
      if (!membersByUserId.get(member.userId)?.editingPostId)
        membersByUserId.set(member.userId, member);
    }
  }
  return { eventId, liveViewers, members: [...membersByUserId.values()] };
}

/** Shares this process's viewers and members through the `presence` table, and sends the totals to its consoles. */
export function registerPresence(context: AppContext): void {
  const { db, live, logger } = context;
  const processId = randomUUID();
  const lastSentJson = new WeakMap<ConsoleConnection, string>();

  async function storePresence(channels: Channel[]): Promise<void> {
    await db.execute(
      `WITH stored AS (
         INSERT INTO presence (event_id, process_id, viewer_count, members, expires_at)
         SELECT "eventId", $1, "liveViewers", members, now() + interval '5 seconds'
         FROM jsonb_to_recordset($2) AS local ("eventId" uuid, "liveViewers" integer, members jsonb)
         ON CONFLICT (event_id, process_id) DO UPDATE
           SET viewer_count = excluded.viewer_count, members = excluded.members, expires_at = excluded.expires_at
         RETURNING event_id)
       DELETE FROM presence
       WHERE process_id = $1 AND event_id NOT IN (SELECT event_id FROM stored)`,
      [processId, JSON.stringify(channels.map(getLocalPresence))],
    );
  }

  async function sendPresence(channels: Channel[]): Promise<void> {
    if (channels.length === 0) return;
    const rows = await db.queryRows<Presence>(
      `SELECT event_id AS "eventId", viewer_count AS "liveViewers", members FROM presence
       WHERE event_id = ANY($1) AND expires_at > now() ORDER BY process_id`,
      [channels.map(channel => channel.eventId)],
    );
    for (const channel of channels) {
      const presence = mergePresence(channel.eventId, rows);
      const json = JSON.stringify(presence);
      for (const connection of channel.consoles) {
        if (lastSentJson.get(connection) !== json)
          connection.sendChanges([{ type: 'presence', data: presence }]);
        lastSentJson.set(connection, json);
      }
    }
  }

  live.requestHandlers.set('presence', {
    permission: 'events.read',
    handleRequest(connection, data) {
      connection.editingPostId = parseInput(
        presenceRequestSchema,
        data,
      ).editingPostId;
    },
  });
  context.cleanupStatements.push(
    `DELETE FROM presence WHERE expires_at < least($1, now())`,
  );
  context.backgroundTasks.push(() => {
    const stopSync = startInterval(SECOND, logger, async () => {
      const channels = live.channels.listChannels();
      await storePresence(channels);
      await sendPresence(channels.filter(channel => channel.consoles.size > 0));
    });
    return async () => {
      await stopSync();
      await storePresence([]);
    };
  });
}
