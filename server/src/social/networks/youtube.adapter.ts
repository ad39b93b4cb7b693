import { MINUTE } from '@pressrow/contract/time';
import type { Clock } from '../../platform/clock';
import type { NetworkEndpoints } from './network-endpoints';
import { isNetworkError, NetworkError } from './network-error';
import { filterGone, requestVerifiedOembed } from './network-request';
import type {
  ClientCredentials,
  FetchedItem,
  ItemLink,
  NetworkAccount,
  VerifyingAdapter,
} from './network.type';
import { readNewPages, type ItemPage } from './paging';
import { createGoogleOAuth, createYouTubeClient } from './youtube-client';

interface Snippet {
  title: string;
  channelTitle?: string;
  publishedAt?: string;
  thumbnails?: { high?: { url: string } };
}

interface Video {
  id: string;
  snippet: Snippet;
  status?: { privacyStatus?: string };
}

interface PlaylistItem extends Omit<Video, 'id'> {
  contentDetails: { videoId: string; videoPublishedAt?: string };
}

const OEMBED_CONTROL_URL = 'https://www.youtube.com/watch?v=jNQXAC9IVRw';

function toItem(videoId: string, snippet: Snippet): FetchedItem {
  return {
    network: 'youtube',
    externalId: videoId,
    permalink: `https://www.youtube.com/watch?v=${videoId}`,
    author: snippet.channelTitle,
    text: snippet.title,
    mediaUrl: snippet.thumbnails?.high?.url,
    postedAt: snippet.publishedAt,
  };
}

export function createYouTubeAdapter(
  endpoints: NetworkEndpoints,
  credentials: ClientCredentials,
  clock: Clock,
): VerifyingAdapter {
  const listResources = createYouTubeClient(endpoints, clock);

  async function getUploadsPlaylistId(
    account: NetworkAccount,
    target: string,
  ): Promise<string> {
    const { items } = await listResources<{
      contentDetails: { relatedPlaylists: { uploads: string } };
    }>(account, 'channels', {
      part: 'contentDetails',
      [target.startsWith('@') ? 'forHandle' : 'id']: target,
    });
    if (!items?.[0]) throw new NetworkError('gone');
    return items[0].contentDetails.relatedPlaylists.uploads;
  }

  async function readPlaylistPage(
    account: NetworkAccount,
    playlistId: string,
    pageToken?: string,
  ): Promise<ItemPage> {
    try {
      const { items = [], nextPageToken } = await listResources<PlaylistItem>(
        account,
        'playlistItems',
        {
          part: 'snippet,contentDetails,status',
          playlistId,
          maxResults: 25,
          pageToken,
        },
      );
      return {
        // The connected channel's own playlist also lists its private and unlisted videos.
        items: items
          .filter(({ status }) => status?.privacyStatus === 'public')
          .map(({ snippet, contentDetails }) =>
            toItem(contentDetails.videoId, {
              ...snippet,
              publishedAt: contentDetails.videoPublishedAt,
            }),
          ),
        nextToken: nextPageToken,
      };
    } catch (error) {
      // A channel has no uploads playlist until its first video.
      if (isNetworkError(error, 'gone')) return { items: [] };
      throw error;
    }
  }

  async function listVisibleVideos(
    account: NetworkAccount,
    links: ItemLink[],
  ): Promise<Video[]> {
    const { items = [] } = await listResources<Video>(account, 'videos', {
      part: 'snippet,status',
      id: links.map(link => link.externalId).join(','),
    });
    return items.filter(({ status }) => status?.privacyStatus !== 'private');
  }

  async function lookUpWithoutToken(link: ItemLink): Promise<FetchedItem> {
    const { title, author_name, thumbnail_url } = await requestVerifiedOembed(
      endpoints.youtubeWeb,
      link.permalink,
      OEMBED_CONTROL_URL,
    );
    return {
      ...link,
      author: author_name,
      text: title,
      mediaUrl: thumbnail_url,
    };
  }

  return {
    oauth: createGoogleOAuth(endpoints, credentials, listResources),
    // One channel then uses 720 of the project's 10,000 daily quota units.
    pollIntervalMs: 2 * MINUTE,
    verifyIntervalMs: 5 * MINUTE,
    async readSource(account, { target, cursor }) {
      const playlistId =
        cursor?.playlistId ?? (await getUploadsPlaylistId(account, target));
      const result = await readNewPages(cursor, pageToken =>
        readPlaylistPage(account, playlistId, pageToken),
      );
      return { ...result, cursor: { ...result.cursor, playlistId } };
    },
    async lookUpLink(account, link) {
      if (!account) return lookUpWithoutToken(link);
      const [video] = await listVisibleVideos(account, [link]);
      if (!video) throw new NetworkError('gone');
      return toItem(video.id, video.snippet);
    },
    async findDeleted(account, links) {
      if (!account) return filterGone(links, lookUpWithoutToken);
      const videos = await listVisibleVideos(account, links);
      return links.filter(
        link => !videos.some(({ id }) => id === link.externalId),
      );
    },
  };
}
