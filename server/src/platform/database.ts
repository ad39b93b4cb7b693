import { SECOND } from '@pressrow/contract/time';
import pg from 'pg';
import { HttpError } from './http-error';
import type { Logger } from './logger';

/** The pool or one transaction. `bigint` columns are returned as numbers. */
export interface Queryable {
  queryRows<Row>(sql: string, values?: unknown[]): Promise<Row[]>;
  /** Returns the first row, or undefined when there is none. `timeoutMs` replaces the pool's query timeout. */
  queryOptional<Row>(
    sql: string,
    values?: unknown[],
    timeoutMs?: number,
  ): Promise<Row | undefined>;
  /** Returns the first row, and throws when there is none. */
  queryOne<Row>(sql: string, values?: unknown[]): Promise<Row>;
  /** Returns the affected row count. */
  execute(sql: string, values?: unknown[]): Promise<number>;
}

export interface Database extends Queryable {
  pool: pg.Pool;
  runTransaction<Result>(
    callback: (db: Queryable) => Promise<Result>,
  ): Promise<Result>;
}

const POOL_SIZE = 10;
/** SQLSTATE prefixes for connection errors, exhausted resources, shutdowns and timeouts. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57|25P03)/;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

/** Rethrows a statement error unchanged, and any other `error` as a 503. */
export function rethrowDatabaseError(error: unknown): never {
  const isStatementError =
    error instanceof pg.DatabaseError &&
    error.severity !== 'FATAL' &&
    !UNAVAILABLE_SQLSTATE.test(error.code ?? '');
  if (isStatementError) throw error;
  throw new HttpError(
    503,
    'database_unavailable',
    'The server cannot reach its database. Try again shortly',
    {
      cause: error,
      retryAfterSec: 2,
    },
  );
}

export function buildClientConfig(databaseUrl: string): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    application_name: 'pressrow',
    types,
    keepAlive: true,
    connectionTimeoutMillis: 5 * SECOND,
    query_timeout: 20 * SECOND,
    // Releases an event's row lock when the process that holds it loses its network.
    idle_in_transaction_session_timeout: 30 * SECOND,
    // JIT compilation takes longer than any of these queries runs. The default `random_page_cost` of 4 suits
    // spinning disks, and makes PostgreSQL scan tens of thousands of rows to find a hundred by id.
    options: '-c jit=off -c random_page_cost=1.1',
  };
}

export function createPool(
  databaseUrl: string,
  maxConnections: number,
  logger: Logger,
): pg.Pool {
  const pool = new pg.Pool({
    ...buildClientConfig(databaseUrl),
    max: maxConnections,
  });
  pool.on('connect', client =>
    client.on('error', err => logger.warn({ err }, 'Database connection lost')),
  );
  // The client listener above logs these. Without a pool listener they would crash the process.
  pool.on('error', () => undefined);
  return pool;
}

function createQueryable(client: pg.Pool | pg.PoolClient): Queryable {
  function runQuery(
    sql: string,
    values?: unknown[],
    timeoutMs?: number,
  ): Promise<pg.QueryResult> {
    const query = { text: sql, values, query_timeout: timeoutMs };
    return client.query(query).catch(rethrowDatabaseError);
  }
  return {
    queryRows: async (sql, values) => (await runQuery(sql, values)).rows,
    queryOptional: async (sql, values, timeoutMs) =>
      (await runQuery(sql, values, timeoutMs)).rows[0],
    async queryOne(sql, values) {
      const [row] = (await runQuery(sql, values)).rows;
      if (!row) throw new Error(`Expected 1 row, received 0: ${sql}`);
      return row;
    },
    execute: async (sql, values) => (await runQuery(sql, values)).rowCount ?? 0,
  };
}

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = createPool(databaseUrl, POOL_SIZE, logger);
  return {
    ...createQueryable(pool),
    pool,
    async runTransaction(callback) {
      const client = await pool.connect().catch(rethrowDatabaseError);
      const db = createQueryable(client);
      let isConnectionBroken = false;
      try {
        await db.execute('BEGIN');
        const result = await callback(db);
        await db.execute('COMMIT');
        return result;
      } catch (error) {
        await db.execute('ROLLBACK').catch(() => {
          isConnectionBroken = true;
        });
        throw error;
      } finally {
        client.release(isConnectionBroken);
      }
    },
  };
}
