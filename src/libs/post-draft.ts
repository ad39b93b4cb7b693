import { TEXT_LIMITS } from '@pressrow/contract/limits';
import type { PostMedia } from '@pressrow/contract/media.type';
import type { Post } from '@pressrow/contract/post.type';
import { countCharacters, isBlank } from '@pressrow/contract/text';
import type { Attachment, PostDraft } from '@/src/types/draft.type';

export const EMPTY_DRAFT: PostDraft = {
  body: '',
  headline: null,
  quoteBy: null,
  correction: null,
  attachments: [],
};

export const DRAFT_TEXT_LIMITS = {
  body: TEXT_LIMITS.postBody,
  headline: TEXT_LIMITS.headline,
  quoteBy: TEXT_LIMITS.name,
  correction: TEXT_LIMITS.correction,
};

export type DraftTextField = keyof typeof DRAFT_TEXT_LIMITS;

function toAttachment({
  id,
  kind,
  width,
  height,
  durationSec,
  caption,
  credit,
  alt,
  url,
  sizes,
}: PostMedia): Attachment {
  const remote = {
    url: url ?? '',
    thumbnailUrl: sizes.at(-1)?.url ?? url ?? '',
  };
  return {
    id,
    kind: kind === 'video' ? 'video' : 'photo',
    width,
    height,
    durationSec,
    caption,
    credit,
    alt,
    remote,
  };
}

export function toDraft({
  body,
  headline,
  quoteBy,
  correction,
  media,
}: Post): PostDraft {
  return {
    body,
    headline,
    quoteBy,
    correction,
    attachments: media.map(toAttachment),
  };
}

export function isDraftEmpty({ body, attachments }: PostDraft): boolean {
  return isBlank(body) && attachments.length === 0;
}

export function exceedsTextLimits(draft: PostDraft): boolean {
  const fields = Object.keys(DRAFT_TEXT_LIMITS) as DraftTextField[];
  return fields.some(
    field => countCharacters(draft[field] ?? '') > DRAFT_TEXT_LIMITS[field],
  );
}

/** Lists the attachments of `drafts` that are files on this device. */
export function listLocalAttachments(...drafts: PostDraft[]): Attachment[] {
  return drafts
    .flatMap(draft => draft.attachments)
    .filter(attachment => !attachment.remote);
}

/** Joins the text fields of `source` into paragraphs. */
export function joinPostText(source: Pick<PostDraft, DraftTextField>): string {
  return [source.headline, source.body, source.quoteBy, source.correction]
    .filter(Boolean)
    .join('\n\n');
}
