import { expect } from 'vitest';
import { test } from '../../../test/helpers/api-fixtures';

test('a notification that is not JSON is logged instead of thrown', async ({
  server,
}) => {
  await server.db.execute('NOTIFY pressrow');
  await expect
    .poll(() => server.logLines.join())
    .toContain('Notification is not valid JSON');
});
