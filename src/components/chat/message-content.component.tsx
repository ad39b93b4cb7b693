import type { ChatMessage } from '@pressrow/contract/chat.type';
import type { FlagReason } from '@pressrow/contract/flag.type';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/src/components/ui/badge';
import { Text } from '@/src/components/ui/text';
import { i18n } from '@/src/libs/i18n';

function formatFlagReason(
  { rule, match }: FlagReason,
  reportCount: number,
): string {
  const label = i18n.t(`chat.flags.${rule}`, { count: reportCount });
  // A link is plain to see in the text, and can be hundreds of characters long.
  return match && rule !== 'link'
    ? i18n.t('chat.flags.withMatch', { rule: label, match })
    : label;
}

/** Returns the latest decision and who made it, or the state of a message that has none. */
export function formatMessageStatus({
  state,
  decision,
  decidedByName,
}: ChatMessage): string {
  return decision
    ? i18n.t(`chat.decisions.${decision}`, { name: decidedByName })
    : i18n.t(`chat.states.${state}`);
}

export function ContextLine({ children }: { children: string }): ReactNode {
  return (
    <Text
      variant="label"
      numberOfLines={1}
      className="max-w-full shrink font-inter"
    >
      {children}
    </Text>
  );
}

/** A message's bubble, under the post or message that it answers, and above its flags. */
export function MessageContent({
  message,
}: {
  message: ChatMessage;
}): ReactNode {
  const { postId, postExcerpt, replyTo, fromPublisher, flagReasons } = message;
  return (
    <View className="items-start gap-1">
      {postId !== null && (
        <ContextLine>
          {postExcerpt
            ? i18n.t('chat.row.onPost', { excerpt: postExcerpt })
            : i18n.t('chat.row.onPostWithoutText')}
        </ContextLine>
      )}
      {replyTo && (
        <ContextLine>{i18n.t('chat.row.replyTo', { ...replyTo })}</ContextLine>
      )}
      <View
        className={`max-w-full overflow-hidden rounded-2xl rounded-tl-md px-3 py-1.5 ${fromPublisher ? 'bg-primary' : 'bg-sunken'}`}
      >
        <Text
          tone={fromPublisher ? 'on-primary' : 'ink'}
          className="leading-[22px]"
        >
          {message.text}
        </Text>
      </View>
      {flagReasons.length > 0 && (
        <View className="max-w-full flex-row flex-wrap gap-1">
          {flagReasons.map((reason, index) => (
            <Badge
              key={index}
              icon="flag"
              tone={message.flagged ? 'warning' : 'muted'}
              label={formatFlagReason(reason, message.reportCount)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
