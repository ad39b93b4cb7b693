// These types are stored on the device. A change must keep values from earlier releases readable.

export interface SupportFile {
  /** The file's name in `device.files`. */
  storedName: string;
  fileName: string;
  contentType: string;
  bytes: number;
}

export interface SupportDraft {
  text: string;
  file: SupportFile | null;
}

export interface QueuedSupportMessage extends SupportDraft {
  clientId: string;
  /** The server's media id for `file`, once its upload has started. */
  uploadId: string | null;
  /** The server's message after a permanent refusal. Only the user can retry such a message. */
  rejectionReason: string | null;
}
