import express from 'express';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { listen } from '../../../dev/listen';
import { SETTINGS_PATH } from '../../../dev/preview/addresses';

async function buildPreview(outDir: string) {
  const { build, mergeConfig } = await import('vite');
  const { previewConfig } = await import('../../../dev/preview/vite-config');
  await build(
    mergeConfig(previewConfig('production'), {
      build: { outDir, emptyOutDir: false },
    }),
  );
}

/** Serves the app to all of a run's workers. The first request builds it, so a run that never opens it never waits. */
export default async function hostPreview() {
  const folder = await mkdtemp(path.join(tmpdir(), 'pressrow-preview-'));
  let built: Promise<void> | undefined;

  const host = await listen(
    express()
      // Each device names its worker's server in a cookie, so one build serves them all.
      .get(SETTINGS_PATH, (request, response) => {
        const cookie = new URLSearchParams(request.headers.cookie);
        response.json({ serverUrl: cookie.get('serverUrl') });
      })
      .use((_request, response, next) => {
        (built ??= buildPreview(folder)).then(next, error =>
          response.status(500).type('text').send(String(error)),
        );
      })
      .use(express.static(folder)),
  );
  process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${host.port}`;

  return async () => {
    await host.close();
    await rm(folder, { recursive: true, force: true });
  };
}
