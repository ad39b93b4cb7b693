import type { Page } from './api.type';

export const TOPICS = ['sports', 'news', 'tech', 'finance', 'other'] as const;
export const EVENT_STATUSES = ['live', 'scheduled', 'ended'] as const;
export const MODERATION_MODES = ['pre', 'post'] as const;
export const PBP_MODES = ['off', 'auto', 'moderated'] as const;
/** The languages that the reader's wording comes in. An event in any other gets English wording. */
export const READER_LANGUAGES = ['en', 'es', 'pt', 'fr', 'de'] as const;

export type Topic = (typeof TOPICS)[number];
export type EventStatus = (typeof EVENT_STATUSES)[number];
export type ReaderLanguage = (typeof READER_LANGUAGES)[number];

export interface ChatControls {
  slowModeSec: number;
  paused: boolean;
  holdFlagged: boolean;
  holdNewReaders: boolean;
}

/** What the event form sets. */
export interface EventSettings {
  title: string;
  topic: Topic;
  startsAt: string;
  endsAt: string | null;
  language: string;
  chatEnabled: boolean;
  moderationMode: (typeof MODERATION_MODES)[number];
  pbpMode: (typeof PBP_MODES)[number];
  matchId: string | null;
  themeColor: string;
  /** The publisher's page that holds the snippet. Links back to the liveblog go there. */
  pageUrl: string | null;
}

export type NewEvent = Pick<EventSettings, 'title' | 'topic' | 'startsAt'> &
  Partial<EventSettings> & {
    /** A repeated `clientId` returns the event that it created, unchanged. */
    clientId?: string;
  };

/** The stored event, as `event.updated` carries it. */
export interface EventRecord extends EventSettings {
  id: string;
  orgId: string;
  status: EventStatus;
  endedAt: string | null;
  chatControls: ChatControls;
  embedKey: string;
  embedSnippet: string;
  hostedUrl: string;
  createdBy: string;
  createdAt: string;
  deletedAt: string | null;
  stamp: number;
}

/** An event as REST gives it to one member. */
export interface LiveEvent extends EventRecord {
  liveViewers: number;
  unreadChat: number;
}

/** The `?status=` of the events list. */
export type EventListName = EventStatus | 'deleted';

export interface EventPage extends Page<LiveEvent> {
  counts: Record<EventListName, number>;
}
