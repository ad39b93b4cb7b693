import { cp, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { bundleEmbed } from '@pressrow/embed/bundle';
import { build } from 'esbuild';
import packageJson from './package.json' with { type: 'json' };

/** Writes a deployable package to `outputDirectory`. The workspaces are bundled in, so it needs only `npm install`. */
export async function bundleServer(outputDirectory: string): Promise<void> {
  const { devDependencies, ...manifest } = packageJson;
  const scripts = { serve: 'node bin/main.js', admin: 'node bin/admin.js' };
  await rm(outputDirectory, { recursive: true, force: true });
  await build({
    absWorkingDir: import.meta.dirname,
    entryPoints: {
      main: 'src/main.ts',
      admin: 'src/admin/main.ts',
      'feed-worker': 'src/social/feeds/feed-worker.ts',
    },
    outdir: path.join(outputDirectory, 'bin'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
  });
  await writeFile(path.join(outputDirectory, 'embed.js'), await bundleEmbed());
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify({ ...manifest, scripts }, null, 2),
  );
  await cp(
    path.join(import.meta.dirname, 'migrations'),
    path.join(outputDirectory, 'migrations'),
    { recursive: true },
  );
  // `npm install` keeps the locked versions that the manifest needs, and prunes the rest.
  await cp(
    path.join(import.meta.dirname, '../package-lock.json'),
    path.join(outputDirectory, 'package-lock.json'),
  );
}
