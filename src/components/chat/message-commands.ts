import type { ChatMessage, MessageAction } from '@pressrow/contract/chat.type';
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

/** Returns the two commands that a row offers as buttons and swipes. */
export function getQuickCommands({
  state,
  flagged,
}: ChatMessage): Record<'accept' | 'reject', MessageCommand> {
  if (state === 'pending') return { accept: 'approve', reject: 'hide' };
  if (state === 'live')
    return { accept: flagged ? 'unflag' : 'reply', reject: 'hide' };
  return { accept: 'restore', reject: 'delete' };
}

export function listCommands(
  message: ChatMessage,
  mayPromote: boolean,
): MessageCommand[] {
  const { accept, reject } = getQuickCommands(message);
  const commands = new Set([accept, reject]);
  if (message.state !== 'hidden') {
    commands.add('reply');
    if (mayPromote) commands.add('promote');
  }
  commands.add('delete');
  return message.fromPublisher
    ? [...commands]
    : [...commands, 'timeout', 'ban', 'banAll'];
}
