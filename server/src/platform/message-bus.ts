import { randomUUID } from 'node:crypto';
import { SECOND } from '@pressrow/contract/time';
import pg from 'pg';
import { buildClientConfig, type Queryable } from './database';
import { startInterval, type StopTask } from './interval';
import type { Logger } from './logger';

/** Messages between server processes, over NOTIFY. Delivery is best effort, and a payload must be under 8,000 bytes. */
export interface MessageBus {
  /** A `topic` has one handler in each process. */
  subscribe<Payload>(
    topic: string,
    handler: (payload: Payload) => unknown,
  ): void;
  /** Call after the commit. Resolves once this process's handler has run, and never rejects. */
  publish(topic: string, payload: unknown): Promise<void>;
  startListening(): Promise<StopTask>;
}

const NOTIFY_CHANNEL = 'pressrow';

export function createMessageBus(
  databaseUrl: string,
  db: Queryable,
  logger: Logger,
): MessageBus {
  const processId = randomUUID();
  const handlers = new Map<string, (payload: never) => unknown>();
  let listenerClient: pg.Client | null = null;

  async function dispatchMessage(
    topic: string,
    payload: unknown,
  ): Promise<void> {
    try {
      await handlers.get(topic)?.(payload as never);
    } catch (err) {
      logger.warn({ err, topic }, 'Message handler failed');
    }
  }

  function handleNotification(notification: pg.Notification): void {
    // Any client of the database can send a NOTIFY, and an exception here would end the process.
    try {
      const { senderId, topic, payload } = JSON.parse(
        notification.payload ?? '',
      );
      if (senderId !== processId) void dispatchMessage(topic, payload);
    } catch (err) {
      logger.warn({ err }, 'Notification is not valid JSON');
    }
  }

  async function connectListener(): Promise<pg.Client> {
    const client = new pg.Client({
      ...buildClientConfig(databaseUrl),
      application_name: 'pressrow listener',
    });
    client.on('error', err => logger.warn({ err }, 'LISTEN connection lost'));
    client.on('notification', handleNotification);
    await client.connect();
    return client;
  }

  /** LISTEN is idempotent, so repeating it doubles as the connection's health check. */
  async function ensureListening(): Promise<void> {
    listenerClient ??= await connectListener();
    await listenerClient.query(`LISTEN ${NOTIFY_CHANNEL}`).catch(error => {
      void listenerClient?.end();
      listenerClient = null;
      throw error;
    });
  }

  return {
    subscribe: (topic, handler) => handlers.set(topic, handler),
    async publish(topic, payload) {
      const message = JSON.stringify({ senderId: processId, topic, payload });
      await Promise.allSettled([
        db.execute('SELECT pg_notify($1, $2)', [NOTIFY_CHANNEL, message]),
        dispatchMessage(topic, payload),
      ]);
    },
    async startListening() {
      await ensureListening();
      const stopHealthCheck = startInterval(
        2 * SECOND,
        logger,
        ensureListening,
      );
      return async () => {
        await stopHealthCheck();
        await listenerClient?.end();
      };
    },
  };
}
