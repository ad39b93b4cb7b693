import type { PropsWithChildren, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header, useIsAboveTabBar, type HeaderProps } from './header';

/** Keeps lines short enough to read on a tablet. */
export function Readable({ className = '', ...props }: ViewProps): ReactNode {
  return (
    <View
      className={`w-full max-w-readable self-center ${className}`}
      {...props}
    />
  );
}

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
  const Body = isFullWidth ? View : Readable;
  return (
    <View
      className="flex-1 bg-surface"
      style={{ paddingBottom: useIsAboveTabBar() ? 0 : bottom }}
    >
      {title === undefined ? (
        <View className="bg-header" style={{ height: top }} />
      ) : (
        <Header title={title} {...header} />
      )}
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, paddingLeft: left, paddingRight: right }}
      >
        <Body className="flex-1">{children}</Body>
      </KeyboardAvoidingView>
    </View>
  );
}

/** A scrolling column of fields. The footer stays in reach above the keyboard. */
export function ScrollBody({
  footer,
  children,
}: PropsWithChildren<{ footer?: ReactNode }>): ReactNode {
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled">
        <View className="gap-5 p-4">{children}</View>
      </ScrollView>
      {footer && (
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
