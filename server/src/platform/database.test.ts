import { expect } from 'vitest';
import { test } from '../../../test/helpers/api-fixtures';

test('timeoutMs replaces the query timeout of the pool', async ({ server }) => {
  await expect(
    server.db.queryOptional('SELECT pg_sleep(3)', [], 1),
  ).rejects.toMatchObject({ status: 503 });
});
