import { userInfo } from 'node:os';
import pg from 'pg';
import { SetupError } from './setup-error';

const NO_SUCH_DATABASE = '3D000';

export const databaseName = (url: URL): string =>
  decodeURIComponent(url.pathname.slice(1));

/** The database that DATABASE_URL names, or `pressrow_dev` where it names only a server. */
export function devDatabaseUrl({ DATABASE_URL }: NodeJS.ProcessEnv): URL {
  const url = URL.parse(DATABASE_URL || 'postgres://127.0.0.1:5432');
  if (!url?.protocol.startsWith('postgres')) {
    throw new SetupError(
      'DATABASE_URL must look like postgres://user:password@host:5432/pressrow_dev',
    );
  }
  url.username ||= process.env.PGUSER ?? userInfo().username;
  if (['', 'postgres'].includes(databaseName(url))) {
    url.pathname = '/pressrow_dev';
  }
  return url;
}

export async function query<Row extends pg.QueryResultRow>(
  url: URL,
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client({
    connectionString: url.href,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

async function createIfMissing(url: URL): Promise<void> {
  await query(url, 'SELECT').catch((error: pg.DatabaseError) => {
    if (error.code !== NO_SUCH_DATABASE) throw error;
    return query(
      new URL(`/postgres${url.search}`, url),
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName(url))}`,
    );
  });
}

/** Takes only a new or empty database, or one that it took before: the test logins must never reach a real one. */
export async function prepareDatabase(url: URL): Promise<void> {
  await createIfMissing(url).catch((error: NodeJS.ErrnoException) => {
    const answered =
      error instanceof pg.DatabaseError || error.message.startsWith('SASL');
    throw new SetupError(
      answered
        ? `PostgreSQL refused (${error.message}): set DATABASE_URL to postgres://user:password@${url.host}${url.pathname}, with a user who may create databases.`
        : `No PostgreSQL at ${url.host}: start it, or set DATABASE_URL to where it runs.`,
    );
  });
  const othersTables = await query(
    url,
    `SELECT FROM pg_stat_user_tables WHERE to_regclass('dev.seeds') IS NULL`,
  );
  if (othersTables.length > 0) {
    throw new SetupError(
      `The database "${databaseName(url)}" is already in use, so it gets no sample data: put a new name, such as ${databaseName(url)}_dev, in DATABASE_URL.`,
    );
  }
  await query(
    url,
    `CREATE SCHEMA IF NOT EXISTS dev;
     CREATE TABLE IF NOT EXISTS dev.seeds (name text PRIMARY KEY, result jsonb)`,
  );
}

/** Runs `seed` unless this database has had it, and gives what it gave. */
export async function seedOnce<Result>(
  url: URL,
  name: string,
  seed: () => Promise<Result>,
): Promise<Result> {
  const [done] = await query<{ result: Result }>(
    url,
    'SELECT result FROM dev.seeds WHERE name = $1',
    [name],
  );
  if (done) return done.result;
  const result = await seed();
  await query(url, 'INSERT INTO dev.seeds VALUES ($1, $2)', [
    name,
    JSON.stringify(result),
  ]);
  return result;
}
