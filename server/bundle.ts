import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { bundleEmbed } from '@pressrow/embed/bundle';
import { build } from 'esbuild';
import packageJson from './package.json' with { type: 'json' };

/** Writes main.js, admin.js and embed.js to `outputDirectory`. They need only the packages under `dependencies`. */
export async function bundleServer(outputDirectory: string): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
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
  await writeFile(path.join(outputDirectory, 'embed.js'), await bundleEmbed());
}
