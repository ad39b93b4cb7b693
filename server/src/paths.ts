import path from 'node:path';

// The source is in server/src and its bundle in dist/bin. Both have a sibling `migrations` directory.
export const MIGRATIONS_DIRECTORY = path.join(
  import.meta.dirname,
  '../migrations',
);
/** Exists only in the build. */
export const EMBED_SCRIPT_PATH = path.join(import.meta.dirname, '../embed.js');
/** Exists only in the build. */
export const FEED_WORKER_PATH = path.join(
  import.meta.dirname,
  'feed-worker.js',
);
