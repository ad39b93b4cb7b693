import { SECOND } from '@pressrow/contract/time';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';
import { useDevice } from '@/src/providers/device.provider';
import { useObserved } from '@/src/store/useObserved';
import type { Action } from '@/src/types/ui.type';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

interface ToastProps {
  type: 'success' | 'error';
  text1: string;
  /** A new object for each toast, so a repeated `text1` is announced again. */
  props: { action?: Action };
}

const DURATION_MS = 6 * SECOND;
/** Includes the time to hear the announcement and to move the focus to the action. */
const SCREEN_READER_DURATION_MS = 30 * SECOND;

function ToastContent({ type, text1, props }: ToastProps): ReactNode {
  const { t } = useTranslation();
  const { screenReader } = useDevice();
  const { action } = props;
  const isError = type === 'error';

  useEffect(() => {
    screenReader.announce(
      props.action
        ? t('common.toastWithAction', {
            message: text1,
            action: props.action.label,
          })
        : text1,
    );
  }, [props, screenReader, t, text1]);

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

function renderToast(toast: ToastProps): ReactNode {
  return <ToastContent {...toast} />;
}

const CONFIG = { success: renderToast, error: renderToast };

/** Shows what `showToast` and `showFailure` say, over the header's title and clear of its buttons. */
export function Toasts(): ReactNode {
  const { top } = useSafeAreaInsets();
  const hasScreenReader = useObserved(useDevice().screenReader.isEnabled);
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-[52px] bottom-0 items-center"
      style={{ top }}
    >
      <View pointerEvents="box-none" className="w-full max-w-md flex-1">
        <ToastManager
          config={CONFIG}
          duration={hasScreenReader ? SCREEN_READER_DURATION_MS : DURATION_MS}
          useModal={false}
          showProgressBar={false}
          topOffset={4}
        />
      </View>
    </View>
  );
}
