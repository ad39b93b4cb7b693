import type { Clock } from './clock';
import type { Database } from './database';
import type { StopTask } from './interval';
import type { Job } from './jobs';
import type { Logger } from './logger';
import type { Mailer } from './mailer';
import type { MessageBus } from './message-bus';
import type { Settings } from './settings';

/** Provided by the entry point. */
export interface PlatformOptions {
  settings: Settings;
  mailer: Mailer;
  clock: Clock;
  logger: Logger;
  /** The prefix of links into the app. A path such as `magic?code=…` is appended to it. */
  appLinkBase: string;
}

export interface Platform extends PlatformOptions {
  db: Database;
  bus: MessageBus;
  jobs: Job[];
  /** Statements that delete rows expired at time $1. They run once a minute. */
  cleanupStatements: string[];
  /** Each is called when the server starts, and the task it returns is stopped at shutdown. */
  backgroundTasks: (() => StopTask | Promise<StopTask>)[];
}
