import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import Joi from 'joi';
import type { LevelWithSilent } from 'pino';

type Network = 'TWITTER' | 'FACEBOOK' | 'INSTAGRAM' | 'YOUTUBE';
type NetworkCredentials = Partial<
  Record<`${Network}_CLIENT_${'ID' | 'SECRET'}`, string>
>;

export interface Settings extends NetworkCredentials {
  DATABASE_URL: string;
  /** Has no trailing slash. */
  PUBLIC_URL: string;
  SECRET: string;
  /** An absolute path. */
  MEDIA_DIR: string;
  SMTP_URL: string;
  MAIL_FROM: string;
  PORT: number;
  HOST?: string;
  TRUST_PROXY: number;
  LOG_LEVEL: LevelWithSilent;
  /** Lower-case host names or IP addresses. */
  FEED_ALLOW_HOSTS: string[];
  META_GRAPH_VERSION: string;
  SPORTS_FEED_KEY?: string;
  SUPPORT_EMAIL?: string;
}

const text = Joi.string().trim().empty('');
const nonNegativeInteger = Joi.number().integer().min(0).empty('');

const settingsSchema = Joi.object<Settings>({
  DATABASE_URL: text
    .pattern(/^postgres(ql)?:\/\//, 'start with postgres://')
    .required(),
  PUBLIC_URL: text
    .uri({ scheme: ['http', 'https'] })
    .replace(/\/+$/, '')
    .required(),
  SECRET: text.min(32).required(),
  MEDIA_DIR: text.custom((directory: string) => resolve(directory)).required(),
  SMTP_URL: text
    .pattern(/^smtps?:\/\//, 'start with smtp:// or smtps://')
    .required(),
  MAIL_FROM: text.pattern(/@/, 'contain an e-mail address').required(),
  PORT: nonNegativeInteger.port().default(4000),
  HOST: text,
  TRUST_PROXY: nonNegativeInteger.default(0),
  LOG_LEVEL: text
    .valid('debug', 'info', 'warn', 'error', 'silent')
    .default('info'),
  FEED_ALLOW_HOSTS: text
    .custom((hosts: string) =>
      hosts
        .toLowerCase()
        .split(/[\s,]+/)
        .filter(Boolean),
    )
    .default([]),
  META_GRAPH_VERSION: text
    .pattern(/^v\d+\.\d+$/, 'look like v25.0')
    .default('v25.0'),
  SPORTS_FEED_KEY: text,
  SUPPORT_EMAIL: text.email({ tlds: false, minDomainSegments: 1 }),
  TWITTER_CLIENT_ID: text,
  TWITTER_CLIENT_SECRET: text,
  FACEBOOK_CLIENT_ID: text,
  FACEBOOK_CLIENT_SECRET: text,
  INSTAGRAM_CLIENT_ID: text,
  INSTAGRAM_CLIENT_SECRET: text,
  YOUTUBE_CLIENT_ID: text,
  YOUTUBE_CLIENT_SECRET: text,
});

/** Validates `env`. The error names every invalid setting and never includes a value. */
export function parseSettings(env: NodeJS.ProcessEnv): Settings {
  const { value, error } = settingsSchema.validate(
    { ...env },
    {
      abortEarly: false,
      stripUnknown: true,
      errors: { wrap: { label: false } },
      messages: {
        'string.pattern.name': '{{#label}} must {{#name}}',
        'string.uriCustomScheme':
          '{{#label}} must start with https:// or http://',
      },
    },
  );
  if (error) {
    const lines = error.details.map(detail => `  ${detail.message}`);
    throw new Error(
      ['Invalid settings in the environment or .env:', ...lines].join('\n'),
    );
  }
  return value;
}

/** Reads the environment. Variables that it lacks come from `.env` in the working directory. */
export function loadSettings(): Settings {
  if (existsSync('.env')) process.loadEnvFile();
  return parseSettings(process.env);
}
