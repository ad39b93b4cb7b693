import { uploadPhoto } from './media';
import { createNewsroom } from './newsroom';
import { startTestServer } from './server';
import { TEXT_WITH_LINKS } from './sample-texts';

// Forked by the Jest tests, whose React Native environment cannot load the server.

const server = await startTestServer();
process.on('disconnect', () => server.close());

const newsroom = await createNewsroom(server);
const event = await newsroom.createLiveEvent({
  title: 'Cup final',
  topic: 'sports',
});
const { id: photoId } = await uploadPhoto(newsroom);
await newsroom.createPost(event, {
  headline: 'Kick-off',
  body: TEXT_WITH_LINKS,
  quoteBy: 'Ana Solt',
  pinned: true,
  media: [{ id: photoId }],
});
await newsroom.owner.delete(
  `/events/${(await newsroom.createEvent({ title: 'Cancelled derby' })).id}`,
);

process.send!({
  serverUrl: server.url,
  email: newsroom.owner.email,
  password: newsroom.owner.password,
});
