import express from 'express';
import {
  createLogger,
  createServer,
  mergeConfig,
  type InlineConfig,
  type Logger,
  type ViteDevServer,
} from 'vite';
import { DESK_PATH, MAILS_PATH } from '../page/page-api';
import { SETTINGS_PATH, type PreviewSettings } from '../preview/addresses';
import { previewConfig } from '../preview/vite-config';
import type { Mailbox } from './mailbox';
import type { Places } from './places';

/** The dev page goes on asking while the server restarts, which is no news. */
function loggerWithoutProxyErrors(): Logger {
  const logger = createLogger('warn', { allowClearScreen: false });
  return {
    ...logger,
    error(message, options) {
      if (!message.includes('proxy error')) logger.error(message, options);
    },
  };
}

/** Serves the dev page and the app, and reloads them when their code changes. */
export async function servePage(
  { page, server, standIns }: Places,
  mailbox: Mailbox,
  cacheDir: string,
): Promise<ViteDevServer> {
  const settings: PreviewSettings = { serverUrl: server.url };
  const config: InlineConfig = {
    cacheDir,
    customLogger: loggerWithoutProxyErrors(),
    server: {
      host: page.host,
      port: page.port,
      strictPort: true,
      proxy: { [DESK_PATH]: standIns.url },
      warmup: { clientFiles: ['./preview/main.ts', './page/main.tsx'] },
    },
    plugins: [
      {
        name: 'dev-page-routes',
        configureServer({ middlewares }) {
          middlewares.use(MAILS_PATH, mailbox.routes);
          middlewares.use(
            SETTINGS_PATH,
            express().use((_request, response) => response.json(settings)),
          );
        },
      },
    ],
  };
  const vite = await createServer(
    mergeConfig(previewConfig('development'), config),
  );
  return vite.listen();
}
