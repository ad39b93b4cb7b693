import { isBlank } from '@pressrow/contract/text';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { LinkedText } from '@/src/components/ui/linked-text';
import { Text } from '@/src/components/ui/text';

interface MessageBubbleProps {
  /** True for a message from the viewer's side of the thread, which is aligned right. */
  isOutgoing: boolean;
  authorLabel?: string;
  text: string;
  attachment: ReactNode;
}

/** `children` are rendered below the bubble. */
export function MessageBubble({
  isOutgoing,
  authorLabel,
  text,
  attachment,
  children,
}: PropsWithChildren<MessageBubbleProps>): ReactNode {
  return (
    <View
      role="article"
      className={`gap-1 py-1.5 ${isOutgoing ? 'items-end pl-12 pr-4' : 'items-start pl-4 pr-12'}`}
    >
      <View
        className={`max-w-full gap-1 rounded-2xl px-3.5 py-2.5 ${isOutgoing ? 'rounded-br bg-tint' : 'rounded-bl bg-sunken'}`}
      >
        {Boolean(authorLabel) && (
          <Text variant="label" tone={isOutgoing ? 'primary' : 'muted'}>
            {authorLabel}
          </Text>
        )}
        {!isBlank(text) && <LinkedText selectable text={text} />}
        {attachment}
      </View>
      {children}
    </View>
  );
}
