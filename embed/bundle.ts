import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build, transformSync, type Plugin } from 'esbuild';

/** A minifier leaves strings alone, so the CSS in each `*.styles.ts` is minified first. */
const minifyStyles: Plugin = {
  name: 'minify-styles',
  setup(bundler) {
    bundler.onLoad({ filter: /\.styles\.ts$/ }, async ({ path }) => ({
      loader: 'ts',
      contents: (await readFile(path, 'utf8')).replace(
        /\/\* css \*\/ `([^`$]*)`/g,
        (_literal, css: string) =>
          JSON.stringify(
            transformSync(css, { loader: 'css', minify: true }).code.trim(),
          ),
      ),
    }));
  },
};

/** The script that the snippet loads, styles included. */
export async function bundleEmbed(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL('src/main.ts', import.meta.url))],
    bundle: true,
    minify: true,
    format: 'iife',
    target: 'es2022',
    write: false,
    plugins: [minifyStyles],
  });
  return outputFiles.map(file => file.text).join('');
}
