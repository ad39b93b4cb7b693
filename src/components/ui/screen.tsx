import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header, useIsAboveTabBar, type HeaderProps } from './header';
import { useIsShortWindow } from './useIsShortWindow';

interface ScreenProps extends Partial<HeaderProps> {
  /** Fills a tablet's width, for a page that lays out its own panes. */
  isFullWidth?: boolean;
}

/** A page under its header, clear of the notch, the home bar and the keyboard. */
export function Screen({
  title,
  isFullWidth,
  children,
  ...header
}: PropsWithChildren<ScreenProps>): ReactNode {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const hasGutters = !isFullWidth && !isShortWindow && title !== undefined;
  const paddingBottom = useIsAboveTabBar() ? 0 : bottom;
  return (
    <View className="flex-1 bg-surface" style={{ paddingBottom }}>
      {title === undefined ? (
        <View className="bg-header" style={{ height: top }} />
      ) : (
        <Header title={title} {...header} />
      )}
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, paddingLeft: left, paddingRight: right }}
      >
        <View className="flex-1 items-center bg-sunken">
          <View
            className={`w-full flex-1 bg-surface ${hasGutters ? 'max-w-readable' : ''}`}
          >
            {children}
          </View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

/**
 * A scrolling column of fields. On a phone, `footer` stays above the keyboard. It follows the last field on a tablet,
 * and scrolls with the fields in a short window, where it would leave no room for them.
 */
export function ScrollBody({
  footer,
  children,
}: PropsWithChildren<{ footer?: ReactNode }>): ReactNode {
  const isShortWindow = useIsShortWindow();
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" className="md:grow-0">
        <View className="gap-5 p-4">{children}</View>
        {footer && isShortWindow && (
          <View className="gap-2 px-4 pb-4">{footer}</View>
        )}
      </ScrollView>
      {footer && !isShortWindow && (
        <View className="gap-2 border-t border-line px-4 py-3">{footer}</View>
      )}
    </>
  );
}

/**
 * Stays mounted while hidden, so that it keeps its scroll offset and its typed text. It also keeps its layout:
 * under `display: none` FlashList measures every row as 0 px high, renders them all and loads every page.
 */
export function KeptPane({
  isVisible,
  className = '',
  children,
}: PropsWithChildren<{ isVisible: boolean; className?: string }>): ReactNode {
  return (
    <View
      aria-hidden={!isVisible}
      collapsable={false}
      pointerEvents={isVisible ? 'auto' : 'none'}
      className={
        isVisible
          ? `flex-1 ${className}`
          : 'absolute inset-0 opacity-0 web:invisible'
      }
    >
      {children}
    </View>
  );
}
