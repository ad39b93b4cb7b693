import path from 'node:path';

// This file is in src/ and its bundle is in dist/, so the same relative paths work for both.
export const MIGRATIONS_DIRECTORY = path.join(
  import.meta.dirname,
  '../migrations',
);
export const EMBED_SCRIPT_PATH = path.join(
  import.meta.dirname,
  '../dist/embed.js',
);
