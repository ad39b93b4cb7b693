import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/src/components/ui/icon';
import { useColors } from '@/src/libs/theme';
import { CalendarPage } from '@/src/pages/calendar.page';
import { EventsPage } from '@/src/pages/events.page';
import { SettingsPage } from '@/src/pages/settings.page';
import { SupportPage } from '@/src/pages/support.page';
import { NotificationsProvider } from '@/src/providers/notifications.provider';
import { SupportProvider, useSupport } from '@/src/providers/support.provider';
import { useObserved } from '@/src/store/useObserved';
import type { TabRoutes } from '@/src/types/route.type';
import type { IconName } from '@/src/types/ui.type';

const Tab = createBottomTabNavigator<TabRoutes>();
const ICON_AREA_HEIGHT = 42;
const LABEL_HEIGHT = 16;

function createTabOptions(
  title: string,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} color={focused ? 'primary' : 'muted'} />
    ),
  };
}

function BottomTabs(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  // iOS does not scale tab labels: it shows its large content viewer instead.
  const labelHeight = LABEL_HEIGHT * (Platform.OS === 'ios' ? 1 : fontScale);
  const unreadCount = useObserved(useSupport().unreadReplies);
  const unreadOptions = unreadCount > 0 && {
    tabBarBadge: unreadCount,
    tabBarBadgeStyle: {
      color: colors['on-primary'],
      fontFamily: 'Inter-SemiBold',
      fontSize: 12,
    },
    tabBarAccessibilityLabel: t('support.unreadTab', { count: unreadCount }),
  };
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: {
          fontFamily: 'Inter-SemiBold',
          fontWeight: 'normal',
          fontSize: 12,
        },
        tabBarStyle: { height: ICON_AREA_HEIGHT + labelHeight + bottom },
      }}
    >
      <Tab.Screen
        name="Events"
        component={EventsPage}
        options={createTabOptions(t('events.title'), 'newspaper-o')}
      />
      <Tab.Screen
        name="Calendar"
        component={CalendarPage}
        options={createTabOptions(t('calendar.title'), 'calendar')}
      />
      <Tab.Screen
        name="Support"
        component={SupportPage}
        options={{
          ...createTabOptions(t('support.tab'), 'life-ring'),
          ...unreadOptions,
        }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsPage}
        options={createTabOptions(t('settings.title'), 'cog')}
      />
    </Tab.Navigator>
  );
}

export function TabNavigator(): ReactNode {
  return (
    <NotificationsProvider>
      <SupportProvider>
        <BottomTabs />
      </SupportProvider>
    </NotificationsProvider>
  );
}
