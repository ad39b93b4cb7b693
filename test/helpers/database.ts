import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

function getAdminUrl() {
  const url = new URL(process.env.DATABASE_URL || 'postgres://127.0.0.1:5432');
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = '/postgres';
  return url;
}

async function executeAsAdmin(sql: string) {
  const client = new pg.Client(getAdminUrl().href);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** Creates an empty database on the server that DATABASE_URL names, or on the local one. */
export async function createTestDatabase() {
  const name = `pressrow_test_${randomBytes(6).toString('hex')}`;
  await executeAsAdmin(`CREATE DATABASE ${name}`);
  const url = getAdminUrl();
  url.pathname = `/${name}`;
  return {
    url: url.href,
    drop: () => executeAsAdmin(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
