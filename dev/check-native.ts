import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

interface Dependencies<Each> {
  dependencies: Record<string, Each>;
}

/** Where Gradle and Xcode find the compiler. */
const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;
/** A class name becomes a key only in the style sheet that NativeWind compiles. */
const COMPILED_CLASS = /"bg-surface":\s*\{/;
const NEVER_SHIPPED = /^(dev|test|bench)\/|^(src|contract)\/.*\.test\./;

const output = mkdtempSync(join(tmpdir(), 'pressrow-native-'));

function run(program: string, args: string[]): string {
  return execFileSync(program, args, {
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

function reactNative(
  command: string,
  options: Record<string, string> = {},
): string {
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  return run('node_modules/.bin/react-native', [command, ...flags]);
}

function refuseAny(fault: string, found: string[]): void {
  if (found.length > 0) throw new Error(`${fault}: ${found.join(', ')}`);
}

function checkAutolinking(): string {
  const manifest: Dependencies<string> = JSON.parse(
    readFileSync('package.json', 'utf8'),
  );
  const linked: Dependencies<{ platforms: Record<Platform, unknown> }> =
    JSON.parse(reactNative('config'));
  const libraries = Object.keys(manifest.dependencies).filter(name =>
    existsSync(`node_modules/${name}/android`),
  );
  for (const platform of PLATFORMS) {
    refuseAny(
      `Not linked on ${platform}`,
      libraries.filter(name => !linked.dependencies[name]?.platforms[platform]),
    );
  }
  return `${libraries.length} libraries on both platforms`;
}

function checkCodegen(platform: Platform): string {
  const outputPath = join(output, `${platform}-codegen`);
  reactNative('codegen', { platform, outputPath });
  const headers = readdirSync(outputPath, {
    recursive: true,
    encoding: 'utf8',
  }).filter(name => name.endsWith('.h'));
  if (headers.length === 0) throw new Error('Codegen wrote no header.');
  return `${headers.length} headers`;
}

function checkBundle(platform: Platform): string {
  const bundle = join(output, `${platform}.js`);
  reactNative('bundle', {
    platform,
    dev: 'false',
    // As in a release build, which leaves minifying to Hermes.
    minify: 'false',
    'max-workers': '2',
    'entry-file': 'index.js',
    'bundle-output': bundle,
    'sourcemap-output': `${bundle}.map`,
    'assets-dest': join(output, `${platform}-assets`),
  });

  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bundle}.map`, 'utf8'),
  );
  refuseAny(
    'The bundle holds files that must not ship',
    sources
      .map(source => relative('.', source))
      .filter(source => NEVER_SHIPPED.test(source)),
  );
  if (!COMPILED_CLASS.test(readFileSync(bundle, 'utf8'))) {
    throw new Error(
      'The bundle holds no compiled styles. Check metro.config.js and tailwind.config.js.',
    );
  }

  run(HERMESC, ['-O', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);
  const megabytes = (statSync(`${bundle}.hbc`).size / 1e6).toFixed(1);
  return `${sources.length} modules, ${megabytes} MB of Hermes bytecode`;
}

function report(name: string, check: () => string): void {
  process.stdout.write(`${name}: `);
  console.log(check());
}

try {
  report('autolinking', checkAutolinking);
  // In turn, because starting Metro empties the compiled styles of every platform.
  for (const platform of PLATFORMS) {
    report(`${platform} codegen`, () => checkCodegen(platform));
    report(`${platform} bundle`, () => checkBundle(platform));
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
} finally {
  rmSync(output, { recursive: true });
}
