interface DeviceDetails {
  appVersion: string;
  system: string;
  model: string;
}

export interface SupportAttachment {
  fileName: string | null;
  bytes: number;
  /** Signed, and valid for an hour. Fetch the message again for a new one. */
  url: string;
}

export interface SupportMessage {
  id: string;
  orgId: string;
  clientId: string | null;
  authorId: string;
  authorName: string;
  fromStaff: boolean;
  text: string;
  attachmentKey: string | null;
  attachment: SupportAttachment | null;
  device: Partial<DeviceDetails> | null;
  createdAt: string;
  position: number;
}

export interface NewSupportMessage {
  /** Repeating a `clientId` returns the first message and stores nothing. */
  clientId?: string;
  /** May be blank when there is an attachment. */
  text: string;
  /** The `objectKey` of a finished upload of kind `attachment`. */
  attachmentKey?: string;
  device?: Partial<DeviceDetails>;
}

/** An organisation's thread, as the staff inbox lists it. */
export interface SupportThreadSummary {
  /** Equal to `orgId`, because an organisation has one thread. */
  id: string;
  orgId: string;
  orgName: string;
  /** True while the last message is not from staff. */
  isWaiting: boolean;
  lastMessage: Pick<SupportMessage, 'authorName' | 'text' | 'createdAt'>;
  position: number;
}

export interface SupportNotice {
  type: 'support.message';
  data: SupportMessage;
}

export interface SupportSocketRequests {
  'support.send': NewSupportMessage;
}
