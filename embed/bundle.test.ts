import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { bundleEmbed } from './bundle';

test('the script and its styles are at most 25 KB gzipped', async () => {
  expect(gzipSync(await bundleEmbed()).length).toBeLessThanOrEqual(25_000);
});
