import type {
  CrossPostNetwork,
  PostFields,
} from '@pressrow/contract/post.type';
import type { CrossPostPreview } from '@pressrow/contract/social.type';
import twitterText from 'twitter-text';
import { truncateText } from '../text-truncation';

type PostText = Pick<PostFields, 'headline' | 'body' | 'quoteBy'>;

const MAX_WEIGHTED_LENGTH = 280;
/** More than 140 of the longest emoji. `parseTweet` is slow on long input. */
const MAX_PARSED_LENGTH = 2500;

function joinPostText({ headline, body = '', quoteBy }: PostText): string {
  return [headline, quoteBy ? `${quoteBy}: “${body.trim()}”` : body.trim()]
    .filter(Boolean)
    .join('\n\n');
}

function appendLink(text: string, link: string): string {
  return text ? `${text}\n${link}` : link;
}

/** Shortens the post so that it fits X's weighted length together with `link`. A URL is kept whole or dropped. */
export function fitTwitterText(post: PostText, link: string): CrossPostPreview {
  // X counts after NFC, and rejects these three code points.
  const fullText = joinPostText(post)
    .normalize()
    .replace(/[\ufeff\ufffe\uffff]/g, '');
  const getWeight = (text: string): number =>
    twitterText.parseTweet(appendLink(text, link)).weightedLength;
  let text = truncateText(fullText, MAX_PARSED_LENGTH);
  // With the suffix moved to the front, the valid range ends where the text has to.
  const suffix = `…${link}\n`;
  let maxLength =
    twitterText.parseTweet(suffix + text).validRangeEnd + 1 - suffix.length;
  // A cut can turn the last word into a domain name, which weighs more.
  while (getWeight(text) > MAX_WEIGHTED_LENGTH && maxLength >= 0)
    text = truncateText(fullText, maxLength--);
  return {
    text,
    isTruncated: text !== fullText,
    weightedLength: getWeight(text),
    maxWeightedLength: MAX_WEIGHTED_LENGTH,
  };
}

export function buildCrossPostText(
  network: CrossPostNetwork,
  post: PostText,
  link: string,
): string {
  return appendLink(
    network === 'twitter'
      ? fitTwitterText(post, link).text
      : joinPostText(post),
    link,
  );
}
