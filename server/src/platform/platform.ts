import { systemClock } from './clock';
import { createDatabase } from './database';
import { startJobRunner } from './job-runner';
import { createLogger } from './logger';
import { createMailJob } from './mail-queue';
import { createSmtpMailer } from './mailer';
import { createMessageBus } from './message-bus';
import type { Platform, PlatformOptions } from './platform.type';
import { RATE_LIMIT_CLEANUP_SQL } from './rate-limiter';
import type { Settings } from './settings';

export function createProductionOptions(settings: Settings): PlatformOptions {
  return {
    settings,
    mailer: createSmtpMailer(settings),
    clock: systemClock,
    logger: createLogger(settings.LOG_LEVEL),
    appLinkBase: 'pressrow://',
  };
}

export function createPlatform(options: PlatformOptions): Platform {
  const { settings, logger } = options;
  const db = createDatabase(settings.DATABASE_URL, logger);
  const bus = createMessageBus(settings.DATABASE_URL, db, logger);
  const platform: Platform = {
    ...options,
    db,
    bus,
    jobs: [],
    cleanupStatements: [RATE_LIMIT_CLEANUP_SQL],
    backgroundTasks: [bus.startListening, () => startJobRunner(platform)],
  };
  platform.jobs.push(createMailJob(platform));
  return platform;
}
