import {
  CommonActions,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { resolveLinkRoute } from '@/src/libs/link-route';
import { useColors } from '@/src/libs/theme';
import { useDevice } from '@/src/providers/device.provider';
import { scopeOf, useSession } from '@/src/store/useSession';
import type { StackRoutes } from '@/src/types/route.type';
import { StackNavigator } from './StackNavigator';

function LinkedNavigationContainer(): ReactNode {
  const { links } = useDevice();
  const colors = useColors();
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    return links.subscribe(link => {
      const route = resolveLinkRoute(link);
      if (
        route &&
        navigationRef.getRootState()?.routeNames.includes(route.name)
      ) {
        navigationRef.dispatch(
          CommonActions.navigate(route.name, route.params, { pop: true }),
        );
      }
    });
  }, [isReady, links, navigationRef]);

  const themeColors = {
    primary: colors.primary,
    background: colors.surface,
    card: colors.surface,
    text: colors.ink,
    border: colors.line,
    notification: colors.danger,
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...DefaultTheme, colors: themeColors }}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <StackNavigator />
    </NavigationContainer>
  );
}

/** Remounts all screens when the server, the user or the organisation changes. */
export function AppNavigator(): ReactNode {
  return <LinkedNavigationContainer key={useSession(scopeOf)} />;
}
