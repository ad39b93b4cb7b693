import { requireString } from './network-request';
import type { PublishedPost, Publisher } from './network.type';
import { findItemContaining } from './paging';
import type { TwitterClient } from './twitter-client';
import { toTwitterPage, type TwitterPostList } from './twitter-posts';

interface CreatedResource {
  data: { id: string };
}

function toPublishedPost(externalId: string): PublishedPost {
  return { externalId, url: `https://x.com/i/status/${externalId}` };
}

export function createTwitterPublisher(callApi: TwitterClient): Publisher {
  return {
    async uploadPhoto(account, jpeg) {
      const form = new FormData();
      form.set('media_category', 'tweet_image');
      form.set('media', jpeg, 'photo.jpg');
      const { body } = await callApi<CreatedResource>(
        account,
        '/media/upload',
        { method: 'POST', form },
      );
      return requireString(body.data.id);
    },
    async createPost(account, { text, mediaIds }) {
      const { body } = await callApi<CreatedResource>(account, '/tweets', {
        method: 'POST',
        json: {
          text,
          media: mediaIds.length > 0 ? { media_ids: mediaIds } : undefined,
        },
      });
      return toPublishedPost(requireString(body.data.id));
    },
    async findPost(account, marker, since) {
      const item = await findItemContaining(marker, async pageToken =>
        toTwitterPage(
          await callApi<TwitterPostList>(
            account,
            `/users/${account.id}/tweets`,
            {
              query: {
                'post.fields': 'entities',
                start_time: since.toISOString().replace(/\.\d+/, ''),
                max_results: 100,
                pagination_token: pageToken,
              },
            },
          ),
        ),
      );
      return item && toPublishedPost(item.externalId);
    },
    deletePost: (account, externalId) =>
      callApi(account, `/tweets/${externalId}`, { method: 'DELETE' }),
  };
}
