import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AcceptInvitePage } from '@/src/pages/auth/accept-invite.page';
import { MagicLinkPage } from '@/src/pages/auth/magic-link.page';
import { SignInPage } from '@/src/pages/auth/sign-in.page';
import { ConsolePage } from '@/src/pages/console.page';
import { DeletedEventsPage } from '@/src/pages/deleted-events.page';
import { EventFormPage } from '@/src/pages/event-form.page';
import { OrganisationsPage } from '@/src/pages/organisations.page';
import { OutboxPage } from '@/src/pages/outbox.page';
import { PostEditorPage } from '@/src/pages/post-editor.page';
import { ConnectionsPage } from '@/src/pages/connections.page';
import { TeamPage } from '@/src/pages/team.page';
import { EarningsPage } from '@/src/pages/earnings.page';
import { PayoutPage } from '@/src/pages/payout.page';
import { ProfilePage } from '@/src/pages/profile.page';
import { StaffInboxPage } from '@/src/pages/staff-inbox.page';
import { StaffThreadPage } from '@/src/pages/staff-thread.page';
import { useSession } from '@/src/store/useSession';
import type { StackRoutes } from '@/src/types/route.type';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

/** The first screen that is rendered is the initial one. */
export function StackNavigator(): ReactNode {
  const { session, membership } = useSession();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {membership && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="EventForm" component={EventFormPage} />
          <Stack.Screen name="DeletedEvents" component={DeletedEventsPage} />
          <Stack.Screen
            name="Console"
            component={ConsolePage}
            getId={({ params }) => params.eventId}
          />
          <Stack.Screen name="PostEditor" component={PostEditorPage} />
          <Stack.Screen name="Outbox" component={OutboxPage} />
          <Stack.Screen name="Connections" component={ConnectionsPage} />
          <Stack.Screen name="Team" component={TeamPage} />
          <Stack.Screen name="Earnings" component={EarningsPage} />
          <Stack.Screen name="Payout" component={PayoutPage} />
        </Stack.Group>
      )}
      {session ? (
        <Stack.Screen name="Organisations" component={OrganisationsPage} />
      ) : (
        <Stack.Screen name="SignIn" component={SignInPage} />
      )}
      {session && (
        <Stack.Group>
          <Stack.Screen name="Profile" component={ProfilePage} />
          <Stack.Screen name="StaffInbox" component={StaffInboxPage} />
          <Stack.Screen name="StaffThread" component={StaffThreadPage} />
        </Stack.Group>
      )}
      <Stack.Screen
        name="MagicLink"
        component={MagicLinkPage}
        getId={({ params }) => params.mailed?.code}
      />
      <Stack.Screen
        name="AcceptInvite"
        component={AcceptInvitePage}
        getId={({ params }) => params?.mailed?.code}
      />
    </Stack.Navigator>
  );
}
