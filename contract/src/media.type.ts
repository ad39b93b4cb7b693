export const MEDIA_KINDS = ['photo', 'video', 'attachment'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export interface MediaRef {
  id: string;
  kind: MediaKind;
  objectKey: string;
  width: number;
  height: number;
  durationSec: number | null;
  bytes: number;
  receivedBytes: number;
  uploadState: 'pending' | 'uploading' | 'done' | 'failed';
  /** Absolute, once done. */
  url: string | null;
  /** A photo's smaller copies, narrowest first. */
  sizes: { width: number; url: string }[];
}

export interface Upload extends MediaRef {
  uploadUrl: string;
}

export interface NewUpload {
  orgId: string;
  kind: MediaKind;
  contentType: string;
  bytes: number;
  /** What an attachment is saved as. */
  fileName?: string;
}

export interface MediaWords {
  caption: string;
  credit: string;
  alt: string;
}

export type PostMedia = MediaRef & MediaWords;
export type PostMediaInput = { id: string } & Partial<MediaWords>;
