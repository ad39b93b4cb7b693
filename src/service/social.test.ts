import { expect } from 'vitest';
import { test as base } from '../../test/helpers/api-fixtures';
import { createMemoryDevice } from '../../test/helpers/memory-device';
import { createAuth } from './auth.service';
import { createSocialService } from './social.service';

const test = base.extend({
  async service({ server, newsroom }, use) {
    const auth = createAuth(createMemoryDevice(server.url));
    const { api } = await auth.signIn(newsroom.owner);
    const event = await newsroom.createLiveEvent();
    await use(createSocialService(api, { apply() {} }, event.id));
  },
});

test('undoing a mute removes a name that the server normalized', async ({
  service,
}) => {
  const addedNames = await service.muteAuthor('The “Wire”');
  const { mutedAuthors } = await service.unmuteAuthors(addedNames);
  expect(mutedAuthors).toEqual([]);
});

test('undoing a mute keeps an earlier mute of the same author', async ({
  service,
}) => {
  await service.updateSettings({ mutedAuthors: ['@gossip'] });
  const addedNames = await service.muteAuthor('@gossip');
  const { mutedAuthors } = await service.unmuteAuthors(addedNames);
  expect(mutedAuthors).toEqual(['@gossip']);
});
