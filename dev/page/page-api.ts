/** What the dev page asks of `npm run dev`. */
export const MAILS_PATH = '/api/mails';
export const DESK_PATH = '/api/desk';

export interface DevMail {
  id: string;
  to: string;
  subject: string;
  text: string;
}

export interface ControlState {
  /** PUT here, under `DESK_PATH`, to work it. */
  path: string;
  label: string;
  /** Null for a button. */
  on: boolean | null;
  /** What came of its last use. */
  note: string;
}

export interface ControlGroup {
  name: string;
  controls: ControlState[];
}

export interface Desk {
  serverUrl: string;
  siteUrl: string;
  groups: ControlGroup[];
}
