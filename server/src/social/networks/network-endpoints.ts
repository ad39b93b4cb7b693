export const PRODUCTION_NETWORK_ENDPOINTS = {
  twitterWeb: 'https://x.com',
  twitterApi: 'https://api.x.com',
  twitterOembed: 'https://publish.x.com',
  twitterEmbed: 'https://platform.twitter.com',
  twitterShortLink: 'https://t.co',
  facebookWeb: 'https://www.facebook.com',
  facebookShortLink: 'https://fb.watch',
  instagramWeb: 'https://www.instagram.com',
  metaGraph: 'https://graph.facebook.com',
  googleAccounts: 'https://accounts.google.com',
  googleOAuth: 'https://oauth2.googleapis.com',
  youtubeApi: 'https://youtube.googleapis.com',
  youtubeWeb: 'https://www.youtube.com',
  youtubeEmbed: 'https://www.youtube-nocookie.com',
  redditWeb: 'https://www.reddit.com',
  redditEmbed: 'https://embed.reddit.com',
};

/** Base URLs without a trailing slash. The entry point provides them. */
export type NetworkEndpoints = typeof PRODUCTION_NETWORK_ENDPOINTS;
