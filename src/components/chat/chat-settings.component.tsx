import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/src/components/ui/banner';
import { Sheet } from '@/src/components/ui/sheet';
import { useConsole } from '@/src/providers/console.provider';
import { BanList } from './ban-list.component';
import { ChatControlFields } from './chat-controls.component';
import { WordListSheet } from './word-list-sheet.component';

export type SettingsSheet = 'controls' | 'words' | 'bans' | null;

function RestrictionBanner({ onChange }: { onChange(): void }): ReactNode {
  const { t } = useTranslation();
  const { chatEnabled, chatControls, status } = useConsole().event;
  const action = { label: t('chat.status.change'), onPress: onChange };
  if (!chatEnabled)
    return <Banner tone="warning" message={t('chat.status.disabled')} />;
  if (status === 'ended') return null;
  if (chatControls.paused)
    return (
      <Banner
        tone="warning"
        icon="pause"
        message={t('chat.status.paused')}
        action={action}
      />
    );
  if (chatControls.slowModeSec === 0) return null;
  return (
    <Banner
      tone="muted"
      icon="clock-o"
      message={t('chat.status.slowMode', { count: chatControls.slowModeSec })}
      action={action}
    />
  );
}

function MountedSheet(
  props: PropsWithChildren<{ title: string; onClosed(): void }>,
): ReactNode {
  const [isOpen, setIsOpen] = useState(true);
  return <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} {...props} />;
}

/** Shows what now restricts readers, and the open settings sheet. */
export function ChatSettings({
  sheet,
  onChangeSheet,
}: {
  sheet: SettingsSheet;
  onChangeSheet(sheet: SettingsSheet): void;
}): ReactNode {
  const { t } = useTranslation();
  const clearSheet = (): void => onChangeSheet(null);
  return (
    <>
      <RestrictionBanner onChange={() => onChangeSheet('controls')} />
      {sheet === 'controls' && (
        <MountedSheet title={t('chat.controls.title')} onClosed={clearSheet}>
          <ChatControlFields />
        </MountedSheet>
      )}
      {sheet === 'bans' && (
        <MountedSheet title={t('chat.bans.title')} onClosed={clearSheet}>
          <BanList />
        </MountedSheet>
      )}
      {sheet === 'words' && <WordListSheet onClosed={clearSheet} />}
    </>
  );
}
