import { transformAsync } from '@babel/core';
import path from 'node:path';
import tailwindcss from 'tailwindcss';
import type { InlineConfig, Plugin } from 'vite';

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.jsx',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.jsx',
  '.mjs',
  '.js',
  '.json',
];
const jsx = { runtime: 'automatic', importSource: 'nativewind' } as const;
// React Native libraries ship JSX in .js files.
const rawJsx = { transform: { jsx }, moduleTypes: { '.js': 'jsx' } } as const;

function holdsWorklets(file: string, code: string): boolean {
  return file.includes('node_modules')
    ? /react-native-gesture-handler\/.*Reanimated/.test(file)
    : /from 'react-native-(reanimated|worklets|gesture-handler)/.test(code);
}

/** What Metro's Babel preset does on a phone. Without it, animations never move. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: /\.[jt]sx?$/ },
    async handler(code, file) {
      if (!holdsWorklets(file, code)) return null;
      const result = await transformAsync(code, {
        filename: file,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: file.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

/** Runs the app's own source in a browser. The one alias is the renderer. */
export function previewConfig(
  mode: 'development' | 'production',
): InlineConfig {
  const project = path.resolve(import.meta.dirname, '../..');
  return {
    configFile: false,
    envDir: false,
    mode,
    root: path.join(project, 'dev'),
    appType: 'mpa',
    logLevel: 'warn',
    clearScreen: false,
    plugins: [worklets],
    define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
      tsconfigPaths: true,
    },
    oxc: { jsx },
    css: {
      postcss: {
        plugins: [tailwindcss(path.join(project, 'tailwind.config.js'))],
      },
    },
    optimizeDeps: {
      rolldownOptions: {
        ...rawJsx,
        resolve: { extensions },
        plugins: [worklets],
      },
    },
    build: {
      // Readable stacks in a failed test matter more than size here.
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        ...rawJsx,
        input: ['index.html', 'open.html'].map(page =>
          path.join(import.meta.dirname, page),
        ),
        checks: { pluginTimings: false },
        onLog(level, log, report) {
          if (log.code !== 'MODULE_LEVEL_DIRECTIVE') report(level, log);
        },
      },
    },
  };
}
