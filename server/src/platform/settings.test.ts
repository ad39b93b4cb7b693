import { expect, test } from 'vitest';
import { parseSettings } from './settings';

const VALID_ENV = {
  DATABASE_URL: 'postgres://db.example/pressrow',
  PUBLIC_URL: 'https://live.example/',
  SECRET: 's'.repeat(32),
  MEDIA_DIR: '/srv/media',
  SMTP_URL: 'smtp://mail.example',
  MAIL_FROM: 'Pressrow <desk@example.com>',
};

test.for(Object.keys(VALID_ENV))('an empty environment reports %s', name => {
  expect(() => parseSettings({})).toThrow(`${name} is required`);
});

test('optional settings have defaults', () => {
  expect(parseSettings({ ...VALID_ENV, PORT: '' })).toMatchObject({
    PORT: 4000,
    TRUST_PROXY: 0,
    FEED_ALLOW_HOSTS: [],
  });
});

test('the trailing slash of PUBLIC_URL is removed', () => {
  expect(parseSettings(VALID_ENV).PUBLIC_URL).toBe('https://live.example');
});

test('a short SECRET is rejected', () => {
  expect(() => parseSettings({ ...VALID_ENV, SECRET: 'short' })).toThrow(
    'SECRET length must be at least 32',
  );
});
