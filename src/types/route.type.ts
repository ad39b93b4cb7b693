import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { TimelineRow } from '@/src/libs/timeline-rows';

/** What a mailed link holds. */
export interface MailedCode {
  code: string;
  serverUrl: string;
}

export type TabRoutes = {
  Events: undefined;
  Calendar: undefined;
  Support: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  MagicLink: { email?: string; mailed?: MailedCode };
  AcceptInvite: { mailed?: MailedCode } | undefined;
  Organisations: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Edits `eventId`, or creates an event, optionally for the match `matchId`. */
  EventForm:
    | { eventId?: string; matchId?: string; tab?: 'details' | 'embed' }
    | undefined;
  DeletedEvents: undefined;
  Console: { eventId: string; tab?: string };
  PostEditor: { row: TimelineRow };
  Outbox: undefined;
  /** `callback` is the query of the link that returns from a network's consent page. */
  Connections: { callback?: Partial<Record<string, string>> } | undefined;
  Team: undefined;
  Earnings: undefined;
  Payout: undefined;
  Profile: undefined;
  StaffInbox: undefined;
  StaffThread: { orgId: string; orgName: string };
};

export type PageProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Route
>;

/** For `useNavigation<Navigation>()`. */
export type Navigation = PageProps<keyof StackRoutes>['navigation'];
