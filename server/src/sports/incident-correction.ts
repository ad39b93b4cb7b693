import type { ReaderLanguage } from '@pressrow/contract/event.type';
import { TEXT_LIMITS } from '@pressrow/contract/limits';
import type { Post, PostEdit } from '@pressrow/contract/post.type';
import { countCharacters } from '@pressrow/contract/text';
import type { AppContext } from '../context.type';
import type { EventTransaction } from '../live/live.type';
import { getPost } from '../posts/post.queries';
import { updatePost } from '../posts/post.service';
import type { IncidentRow } from './incident.queries';

/** An incident as the feed last described it. */
export type FeedIncident = Pick<IncidentRow, 'content' | 'isWithdrawn'>;

const WITHDRAWAL_NOTICES: Record<ReaderLanguage, string> = {
  en: 'This incident has been withdrawn and no longer stands.',
  es: 'Esta incidencia ha sido retirada y ya no es válida.',
  pt: 'Este lance foi retirado e já não é válido.',
  fr: 'Cette action a été retirée et n’est plus valable.',
  de: 'Dieses Ereignis wurde zurückgenommen und gilt nicht mehr.',
};

function getWithdrawalNotice(languageTag: string): string {
  const [language] = languageTag.split('-');
  return (
    WITHDRAWAL_NOTICES[language as ReaderLanguage] ?? WITHDRAWAL_NOTICES.en
  );
}

/** When both do not fit the limit, `text` replaces the earlier correction, which stays in the post's revisions. */
function appendCorrection({ correction }: Post, text: string): string {
  const combinedText = correction ? `${correction}\n${text}` : text;
  return countCharacters(combinedText) > TEXT_LIMITS.correction
    ? text
    : combinedText;
}

/** A body that a member has rewritten is kept, and `nextText` is shown beneath it as a correction. */
function buildTextEdit(
  post: Post,
  previousText: string,
  nextText: string,
): Pick<PostEdit, 'body' | 'correction'> {
  const isRewritten = post.body !== previousText && post.body !== nextText;
  return isRewritten
    ? { correction: appendCorrection(post, nextText) }
    : { body: nextText };
}

async function correctPost(
  context: AppContext,
  transaction: EventTransaction,
  { postId, content: previousContent }: IncidentRow,
  { content, isWithdrawn }: FeedIncident,
): Promise<void> {
  if (!postId) return;
  if (!isWithdrawn && content.text === previousContent.text) {
    // The post reads its minute, type and athlete from the incident's row.
    return transaction.restampRows('posts', [postId]);
  }
  const post = await getPost(context, transaction.db, postId);
  const edit = isWithdrawn
    ? {
        correction: appendCorrection(
          post,
          getWithdrawalNotice(transaction.event.language),
        ),
        // The list of key moments shows no corrections.
        keyMoment: false,
      }
    : buildTextEdit(post, previousContent.text, content.text);
  await updatePost(context, transaction, post, { ...edit, editorId: null });
}

/** Applies a correction or a withdrawal to an event's `incident` and to its post. */
export async function correctIncident(
  context: AppContext,
  transaction: EventTransaction,
  incident: IncidentRow,
  feedIncident: FeedIncident,
): Promise<void> {
  const { content, isWithdrawn } = feedIncident;
  const state =
    isWithdrawn && incident.state === 'queued' ? 'skipped' : incident.state;
  await transaction.db.execute(
    'UPDATE incidents SET content = $2, is_withdrawn = $3, state = $4, stamp = $5 WHERE id = $1',
    [incident.id, content, isWithdrawn, state, transaction.reserveStamps()],
  );
  await correctPost(context, transaction, incident, feedIncident);
}
