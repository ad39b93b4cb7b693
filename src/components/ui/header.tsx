import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconAction } from '@/src/types/ui.type';
import { IconButton } from './button';
import { Text } from './text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  action?: IconAction;
}

export function useIsAboveTabBar(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** Has a back button on every page that was pushed. */
export function Header({ title, subtitle, action }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState(state => state.routes[0]?.key === key);
  const canGoBack = !useIsAboveTabBar() && !isFirst;
  return (
    <View
      className="bg-header"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <View className="min-h-[56px] flex-row items-center gap-1 px-1.5 py-1">
        <View className="w-11">
          {canGoBack && (
            <IconButton
              variant="header"
              icon="arrow-left"
              label={t('common.back')}
              onPress={navigation.goBack}
            />
          )}
        </View>
        <View className="flex-1">
          <Text
            role="heading"
            variant="heading"
            tone="on-header"
            numberOfLines={1}
            className="text-center"
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text
              variant="label"
              tone="on-header"
              numberOfLines={1}
              className="text-center font-inter"
            >
              {subtitle}
            </Text>
          )}
        </View>
        <View className="w-11">
          {action && <IconButton variant="header" {...action} />}
        </View>
      </View>
    </View>
  );
}
