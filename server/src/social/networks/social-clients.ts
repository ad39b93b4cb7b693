import {
  CONNECTION_NETWORKS,
  type ConnectionNetwork,
} from '@pressrow/contract/connection.type';
import { createKeyedMutex } from '../../platform/concurrency';
import { createGuardedFetch } from '../../platform/guarded-fetch';
import type { PlatformOptions } from '../../platform/platform.type';
import { parseFeedDocument, type FeedParser } from '../feeds/feed-parser';
import {
  createFacebookAdapter,
  createFacebookPublisher,
} from './facebook.adapter';
import { createInstagramAdapter } from './instagram.adapter';
import { createLinkCheckers } from './link-checkers';
import { createMetaClient } from './meta-client';
import type { NetworkEndpoints } from './network-endpoints';
import type { ClientCredentials, SocialClients } from './network.type';
import { createTwitterClient } from './twitter-client';
import { createTwitterAdapter } from './twitter.adapter';
import { createTwitterPublisher } from './twitter.publisher';
import { createYouTubeAdapter } from './youtube.adapter';

export function createSocialClients(
  { settings, clock }: PlatformOptions,
  endpoints: NetworkEndpoints,
  parseFeed: FeedParser = parseFeedDocument,
): SocialClients {
  function getCredentials(network: ConnectionNetwork): ClientCredentials {
    const prefix = network.toUpperCase() as Uppercase<ConnectionNetwork>;
    return {
      clientId: settings[`${prefix}_CLIENT_ID`] ?? '',
      clientSecret: settings[`${prefix}_CLIENT_SECRET`] ?? '',
    };
  }

  const facebookClient = createMetaClient(
    endpoints,
    getCredentials('facebook'),
    settings.META_GRAPH_VERSION,
  );
  const instagramClient = createMetaClient(
    endpoints,
    getCredentials('instagram'),
    settings.META_GRAPH_VERSION,
  );
  const fetchGuarded = createGuardedFetch(settings.FEED_ALLOW_HOSTS);
  return {
    endpoints,
    configuredNetworks: CONNECTION_NETWORKS.filter(network =>
      Object.values(getCredentials(network)).every(Boolean),
    ),
    adapters: {
      twitter: createTwitterAdapter(
        endpoints,
        getCredentials('twitter'),
        clock,
      ),
      facebook: createFacebookAdapter(facebookClient),
      instagram: createInstagramAdapter(instagramClient),
      youtube: createYouTubeAdapter(
        endpoints,
        getCredentials('youtube'),
        clock,
      ),
    },
    publishers: {
      twitter: createTwitterPublisher(createTwitterClient(endpoints, clock)),
      facebook: createFacebookPublisher(facebookClient),
    },
    linkCheckers: createLinkCheckers(fetchGuarded, facebookClient),
    fetchGuarded,
    parseFeed,
    refreshMutex: createKeyedMutex(),
  };
}
