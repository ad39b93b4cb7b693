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
  Settings: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  MagicLink: { email?: string; mailed?: MailedCode };
  AcceptInvite: { mailed?: MailedCode } | undefined;
  Organisations: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  EventForm: { eventId: string } | undefined;
  DeletedEvents: undefined;
  Console: { eventId: string; tab?: string };
  PostEditor: { row: TimelineRow };
  Outbox: undefined;
};

export type PageProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Route
>;

/** For `useNavigation<Navigation>()`. */
export type Navigation = PageProps<keyof StackRoutes>['navigation'];
