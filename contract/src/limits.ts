const MB = 1024 * 1024;

/** Lengths in characters as people see them; see `countCharacters`. */
export const TEXT_LIMITS = {
  eventTitleMin: 3,
  eventTitle: 120,
  postBody: 5000,
  headline: 200,
  correction: 500,
  caption: 500,
  credit: 120,
  alt: 500,
  name: 80,
  passwordMin: 8,
  password: 200,
  readerName: 40,
  message: 500,
  supportMessage: 5000,
  search: 200,
} as const;

/** One character can hold any number of combining marks, so bytes are capped too. The longest emoji has 35. */
export const MAX_BYTES_PER_CHARACTER = 36;

export const MEDIA_LIMITS = {
  perPost: 10,
  photoBytes: 20 * MB,
  photoLongEdge: 2048,
  videoBytes: 200 * MB,
  videoSeconds: 180,
  videoShortEdge: 720,
  attachmentBytes: 10 * MB,
  pieceBytes: MB,
} as const;

export const PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;
export const CHANGES_PER_REPLY = 500;
/** A client further behind than this many replies starts again from first pages. */
export const MAX_REPLIES_BEHIND = 4;

export const REOPEN_HOURS = 24;
export const PURGE_AFTER_DAYS = 30;
export const INVITE_DAYS = 7;
export const MAGIC_LINK_MINUTES = 15;
