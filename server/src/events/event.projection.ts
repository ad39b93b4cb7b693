import type { EventRecord } from '@pressrow/contract/event.type';
import type { PublicEvent } from '@pressrow/contract/public.type';
import escapeHtml from 'escape-html';
import type { Settings } from '../platform/settings';

type DerivedFields = Pick<EventRecord, 'embedSnippet' | 'hostedUrl'>;

export interface EventRow extends Omit<EventRecord, keyof DerivedFields> {
  position: number;
  /** The organisation's name. */
  publisher: string;
}

function buildHostedUrl(
  { PUBLIC_URL }: Settings,
  { embedKey }: EventRow,
): string {
  return `${PUBLIC_URL}/live/${embedKey}`;
}

export function toEventRecord<Row extends EventRow>(
  settings: Settings,
  row: Row,
): Row & DerivedFields {
  const hostedUrl = buildHostedUrl(settings, row);
  const embedSnippet = [
    `<div data-pressrow="${row.embedKey}"><a href="${escapeHtml(hostedUrl)}">${escapeHtml(row.title)}</a></div>`,
    `<script async src="${escapeHtml(settings.PUBLIC_URL)}/embed.js"></script>`,
  ].join('\n');
  return { ...row, hostedUrl, embedSnippet };
}

export function toPublicEvent(settings: Settings, row: EventRow): PublicEvent {
  return {
    id: row.id,
    title: row.title,
    topic: row.topic,
    status: row.status,
    startsAt: row.startsAt,
    endsAt: row.endsAt,
    endedAt: row.endedAt,
    language: row.language,
    themeColor: row.themeColor,
    chatEnabled: row.chatEnabled,
    chatControls: {
      slowModeSec: row.chatControls.slowModeSec,
      paused: row.chatControls.paused,
    },
    embedKey: row.embedKey,
    pageUrl: row.pageUrl,
    hostedUrl: buildHostedUrl(settings, row),
    publisher: row.publisher,
    stamp: row.stamp,
  };
}
