import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Usually an `Avatar`. */
  leading?: ReactNode;
  /** A pill, a badge or a value. A row that opens something has a chevron unless given this or `actions`. */
  trailing?: ReactNode;
  /** Buttons of their own, beside the row's tap area. */
  actions?: ReactNode;
  onPress?(): void;
}

/** Children go beneath the subtitle. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  actions,
  onPress,
  children,
}: PropsWithChildren<ListRowProps>): ReactNode {
  const className = `flex-1 flex-row items-center gap-3 py-3 pl-4 ${actions ? '' : 'pr-4'}`;
  const hasChevron = onPress && !actions && trailing === undefined;
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <Text variant="title" numberOfLines={4} className="leading-[22px]">
          {title}
        </Text>
        {Boolean(subtitle) && <Text variant="secondary">{subtitle}</Text>}
        {children}
      </View>
      {hasChevron ? <Icon name="angle-right" /> : trailing}
    </>
  );
  return (
    <View className="flex-row items-center border-b border-line bg-surface">
      {onPress ? (
        <Pressable
          feedback="fill"
          className={className}
          onPress={() => onPress()}
        >
          {content}
        </Pressable>
      ) : (
        <View className={className}>{content}</View>
      )}
      {actions && (
        <View className="flex-row items-center gap-1 pr-1.5">{actions}</View>
      )}
    </View>
  );
}

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="label"
      className="px-4 pb-1 pt-6 uppercase tracking-wider"
    >
      {children}
    </Text>
  );
}
