import type { ChatMessage, MessageAction } from '@pressrow/contract/chat.type';
import type { EventRecord } from '@pressrow/contract/event.type';
import { i18n } from '@/src/libs/i18n';
import type { IconAction } from '@/src/types/ui.type';

/** The actions that have a button. The others are reached through Undo. */
export type DecisionCommand = Exclude<MessageAction, 'unapprove' | 'reflag'>;
export type MessageCommand =
  DecisionCommand | 'reply' | 'promote' | 'timeout' | 'ban' | 'banAll';

const COMMAND_STYLES: Record<
  MessageCommand,
  Pick<IconAction, 'icon' | 'isDestructive'>
> = {
  approve: { icon: 'check' },
  unflag: { icon: 'check' },
  restore: { icon: 'undo' },
  reply: { icon: 'reply' },
  promote: { icon: 'quote-left' },
  hide: { icon: 'eye-slash', isDestructive: true },
  delete: { icon: 'trash', isDestructive: true },
  timeout: { icon: 'clock-o', isDestructive: true },
  ban: { icon: 'ban', isDestructive: true },
  banAll: { icon: 'globe', isDestructive: true },
};

export function toIconAction(
  command: MessageCommand,
  onPress: () => void,
): IconAction {
  return {
    ...COMMAND_STYLES[command],
    label: i18n.t(`chat.actions.${command}`),
    onPress,
  };
}

export function isChatOpen({ chatEnabled, status }: EventRecord): boolean {
  return chatEnabled && status !== 'ended';
}

/** Returns the commands that a row offers as buttons and swipes. */
export function getQuickCommands(
  { state, flagged }: ChatMessage,
  canReply: boolean,
): { accept?: MessageCommand; reject: MessageCommand } {
  if (state === 'pending') return { accept: 'approve', reject: 'hide' };
  if (state !== 'live') return { accept: 'restore', reject: 'delete' };
  if (flagged) return { accept: 'unflag', reject: 'hide' };
  return { accept: canReply ? 'reply' : undefined, reject: 'hide' };
}

export function listCommands(
  message: ChatMessage,
  { canReply, canPromote }: Record<'canReply' | 'canPromote', boolean>,
): MessageCommand[] {
  const { accept, reject } = getQuickCommands(message, canReply);
  const commands = new Set(accept ? [accept, reject] : [reject]);
  if (message.state !== 'hidden') {
    if (canReply) commands.add('reply');
    if (canPromote) commands.add('promote');
  }
  commands.add('delete');
  return message.fromPublisher
    ? [...commands]
    : [...commands, 'timeout', 'ban', 'banAll'];
}
