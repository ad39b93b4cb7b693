import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { createWorkerLogger } from './job-runner';
import type { Logger } from './logger';

/** Applies the pending SQL files in `directory`. An advisory lock serializes processes that start together. */
export async function migrateDatabase(
  databaseUrl: string,
  directory: string,
  logger: Logger,
): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to DATABASE_URL: ${error.message || error.code}`,
    );
  });
  try {
    await client.query(`SELECT pg_advisory_lock(hashtext('pressrow.migrate'))`);
    const appliedMigrations = await runner({
      dbClient: client,
      dir: directory,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: message => logger.debug(message),
    });
    await runMigrations({
      connectionString: databaseUrl,
      logger: createWorkerLogger(logger),
    });
    for (const { name } of appliedMigrations)
      logger.info({ name }, 'Migration applied');
  } finally {
    await client.end();
  }
}
