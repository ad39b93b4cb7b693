import { MIGRATIONS_DIRECTORY } from '../paths';
import { migrateDatabase } from '../platform/migrations';
import { createPlatform, createProductionOptions } from '../platform/platform';
import type { Platform } from '../platform/platform.type';
import { loadSettings } from '../platform/settings';

/** Migrates the database, runs `command`, and prints its result as one line of JSON. */
export async function runCommand(
  command: (platform: Platform) => Promise<object>,
): Promise<void> {
  const platform = createPlatform(
    createProductionOptions({ ...loadSettings(), LOG_LEVEL: 'silent' }),
  );
  try {
    await migrateDatabase(
      platform.settings.DATABASE_URL,
      MIGRATIONS_DIRECTORY,
      platform.logger,
    );
    console.log(JSON.stringify(await command(platform)));
  } finally {
    await platform.db.pool.end();
  }
}
