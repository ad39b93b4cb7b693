import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { bundleEmbed } from '@pressrow/embed/bundle';
import { build } from 'esbuild';
import packageJson from './package.json' with { type: 'json' };
import { EMBED_SCRIPT_PATH } from './src/paths';

const outputDirectory = path.dirname(EMBED_SCRIPT_PATH);

await rm(outputDirectory, { recursive: true, force: true });
// The workspaces are bundled in, so a deployment needs only the packages under `dependencies`.
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: { main: 'src/main.ts', admin: 'src/admin/main.ts' },
  outdir: outputDirectory,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(packageJson.dependencies),
});
await writeFile(EMBED_SCRIPT_PATH, await bundleEmbed());
