import { randomBytes } from 'node:crypto';
import type { SocialNetwork } from '@pressrow/contract/social.type';

export interface NewStandInPost {
  network: SocialNetwork;
  /** The account, Page, channel or feed, in lower case and without @. */
  handle: string;
  text: string;
  id?: string;
  name?: string;
  postedAt?: string;
  photoCount?: number;
  isReply?: boolean;
  isSensitive?: boolean;
  isProtected?: boolean;
}

export type StandInPost = NewStandInPost &
  Required<Pick<NewStandInPost, 'id' | 'name' | 'postedAt'>>;

export interface PostStore {
  addPost(post: NewStandInPost): StandInPost;
  deletePost(id: string): boolean;
  findPost(id: string | undefined): StandInPost | undefined;
  /** Finds the post whose id is a path segment or a query value of `url`. */
  findPostInUrl(url: string): StandInPost | undefined;
  /** Newest first. */
  listPosts(network?: SocialNetwork, handle?: string): StandInPost[];
}

/** The account that the consent pages sign in as. */
export const OWN_ACCOUNT = {
  handle: 'harbourcourier',
  name: 'Harbour Courier',
};
const TWITTER_EPOCH_MS = 1288834974657;

/** Account ids encode the handle as digits, so that they need no storage. */
export function encodeAccountId(handle: string): string {
  return BigInt(`0x${Buffer.from(handle).toString('hex')}`).toString();
}

export function decodeAccountId(id: string): string {
  return /^\d+$/.test(id)
    ? Buffer.from(BigInt(id).toString(16), 'hex').toString()
    : id;
}

/** `token` is the offset of the page. */
export function slicePage(
  posts: StandInPost[],
  token: unknown,
  size: unknown,
): { page: StandInPost[]; nextToken?: string } {
  const startIndex = Number(token ?? 0);
  const endIndex = startIndex + Number(size);
  return {
    page: posts.slice(startIndex, endIndex),
    nextToken: endIndex < posts.length ? String(endIndex) : undefined,
  };
}

export function createPostStore(): PostStore {
  const postsById = new Map<string, StandInPost>();
  let sequence = 0n;

  function generateId(network: SocialNetwork, postedAt: string): string {
    if (network === 'twitter' || network === 'facebook')
      return String(
        (BigInt(Date.parse(postedAt) - TWITTER_EPOCH_MS) << 22n) + sequence++,
      );
    return randomBytes(6).toString('hex').slice(1);
  }

  return {
    addPost({ postedAt = new Date().toISOString(), ...fields }) {
      const post = {
        id: generateId(fields.network, postedAt),
        name: fields.handle,
        postedAt,
        ...fields,
      };
      postsById.set(post.id, post);
      return post;
    },
    deletePost: id => postsById.delete(id),
    findPost: (id = '') => postsById.get(id),
    findPostInUrl: url =>
      decodeURIComponent(url)
        .split(/[/?=&]/)
        .map(id => postsById.get(id))
        .find(Boolean),
    listPosts: (network, handle) =>
      [...postsById.values()]
        .filter(
          post =>
            (!network || post.network === network) &&
            (!handle || post.handle === handle),
        )
        .sort((a, b) => a.postedAt.localeCompare(b.postedAt))
        .reverse(),
  };
}
