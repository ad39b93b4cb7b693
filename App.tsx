import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmSheet } from '@/src/components/ui/confirm-sheet';
import { PendingState } from '@/src/components/ui/states';
import { Toasts } from '@/src/components/ui/toasts';
import { i18n } from '@/src/libs/i18n';
import { AppNavigator } from '@/src/navigations/AppNavigator';
import { AuthProvider } from '@/src/providers/auth.provider';
import { DeviceProvider } from '@/src/providers/device.provider';
import { NewsroomProvider } from '@/src/providers/newsroom.provider';
import { OutboxProvider } from '@/src/providers/outbox.provider';
import type { Device } from '@/src/types/device.type';

export default function App({ device }: { device: Device }): ReactNode {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <DeviceProvider value={device}>
            <StatusBar barStyle="light-content" />
            <View className="flex-1 bg-surface">
              <AuthProvider>
                <OutboxProvider Fallback={PendingState}>
                  <NewsroomProvider>
                    <AppNavigator />
                  </NewsroomProvider>
                </OutboxProvider>
              </AuthProvider>
            </View>
            <ConfirmSheet />
            <Toasts />
          </DeviceProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
