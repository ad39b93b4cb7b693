import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EventMenu } from '@/src/components/events/event-menu.component';
import { ConnectionLine } from '@/src/components/ui/connection-line';
import { Screen } from '@/src/components/ui/screen';
import { useConsole } from '@/src/providers/console.provider';
import { useObserved } from '@/src/store/useObserved';
import {
  ConsolePanes,
  type ConsolePanesProps,
} from './console-panes.component';

/** Takes `children` as a prop, so that a new viewer count re-renders only the header. */
function ConsoleFrame({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { event, feed } = useConsole();
  const presence = useObserved(feed.presence);
  const isConnected = useObserved(feed.connection) === 'ready';
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const status = t(`events.status.${event.status}`);
  return (
    <Screen
      isFullWidth
      title={event.title}
      subtitle={
        presence && isConnected
          ? `${status} · ${t('events.watching', { count: presence.liveViewers })}`
          : status
      }
      action={{
        icon: 'ellipsis-v',
        label: t('console.menu'),
        onPress: () => setIsMenuOpen(true),
      }}
    >
      <ConnectionLine socket={feed} />
      {children}
      {isMenuOpen && (
        <EventMenu
          event={event}
          onClosed={() => setIsMenuOpen(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </Screen>
  );
}

export function ConsoleScreen(props: ConsolePanesProps): ReactNode {
  return (
    <ConsoleFrame>
      <ConsolePanes {...props} />
    </ConsoleFrame>
  );
}
