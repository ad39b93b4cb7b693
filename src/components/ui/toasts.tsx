import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';
import type { Action } from '@/src/types/ui.type';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

interface ToastProps {
  type: 'success' | 'error';
  text1: string;
  props: { action?: Action };
}

function drawToast({ type, text1, props: { action } }: ToastProps): ReactNode {
  const isError = type === 'error';
  return (
    <View
      role={isError ? 'alert' : 'status'}
      className="min-h-[48px] w-full flex-row items-center rounded-control border border-line bg-surface pl-4 shadow-md"
    >
      <Icon
        name={isError ? 'exclamation-circle' : 'check-circle'}
        color={isError ? 'danger' : 'primary'}
      />
      <Text variant="strong" className="flex-1 px-3 py-2">
        {text1}
      </Text>
      {action && (
        <Button
          variant="ghost"
          size="small"
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const CONFIG = { success: drawToast, error: drawToast };

/** Shows what `showToast` and `showFailure` say, over the header's title and clear of its buttons. */
export function Toasts(): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-[52px] bottom-0 items-center"
      style={{ top }}
    >
      <View pointerEvents="box-none" className="w-full max-w-md flex-1">
        <ToastManager
          config={CONFIG}
          useModal={false}
          showProgressBar={false}
          topOffset={4}
        />
      </View>
    </View>
  );
}
