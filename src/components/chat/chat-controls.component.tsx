import type { ChatControls } from '@pressrow/contract/event.type';
import { asChange } from '@pressrow/contract/live-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/src/components/ui/banner';
import { ChoiceChips } from '@/src/components/ui/chips';
import { Field } from '@/src/components/ui/field';
import { SwitchRow } from '@/src/components/ui/switch-row';
import { useConsole } from '@/src/providers/console.provider';
import { useMay, useNewsroom } from '@/src/providers/newsroom.provider';
import { saveChatControls } from '@/src/service/chat.service';
import { editEvent } from '@/src/service/event.service';
import { useSheetAction } from './useSheetAction';

interface ChatControl<Value> {
  /** The requested value while it is being saved, and otherwise the stored one. */
  value: Value;
  errorBanner: ReactNode;
  saveValue(value: Value): Promise<void>;
}

const SLOW_MODE_SECONDS = [0, 5, 15, 30, 60];

function useChatControl<Name extends keyof ChatControls>(
  name: Name,
): ChatControl<ChatControls[Name]> {
  const { api } = useNewsroom().session;
  const { event, feed } = useConsole();
  const storedValue = event.chatControls[name];
  const [requestedValue, setRequestedValue] = useState(storedValue);
  const { isBusy, errorBanner, runAction } = useSheetAction();
  return {
    value: isBusy ? requestedValue : storedValue,
    errorBanner,
    saveValue: value =>
      runAction(async () => {
        setRequestedValue(value);
        const savedEvent = await saveChatControls(api, event.id, {
          [name]: value,
        });
        feed.apply([{ type: 'event.updated', ...asChange(savedEvent) }]);
      }),
  };
}

export function ControlSwitch({
  name,
}: {
  name: Exclude<keyof ChatControls, 'slowModeSec'>;
}): ReactNode {
  const { t } = useTranslation();
  const { value, errorBanner, saveValue } = useChatControl(name);
  return (
    <>
      <SwitchRow
        label={t(`chat.controls.${name}`)}
        hint={t(`chat.controls.${name}Hint`)}
        value={value}
        onChange={saveValue}
      />
      {errorBanner}
    </>
  );
}

function PremoderationSwitch(): ReactNode {
  const { t } = useTranslation();
  const { api } = useNewsroom().session;
  const { event, feed } = useConsole();
  const { errorBanner, runAction } = useSheetAction();

  async function saveMode(isPremoderated: boolean): Promise<void> {
    const savedEvent = await editEvent(api, event.id, {
      moderationMode: isPremoderated ? 'pre' : 'post',
    });
    feed.apply([{ type: 'event.updated', ...asChange(savedEvent) }]);
  }

  return (
    <>
      <SwitchRow
        label={t('chat.controls.holdAll')}
        hint={t('chat.controls.holdAllHint')}
        value={event.moderationMode === 'pre'}
        onChange={value => runAction(() => saveMode(value))}
      />
      {errorBanner}
    </>
  );
}

export function ChatControlFields(): ReactNode {
  const { t } = useTranslation();
  const { event } = useConsole();
  const mayManage = useMay('events.manage');
  const slowMode = useChatControl('slowModeSec');
  const slowModeOptions = [
    ...new Set([...SLOW_MODE_SECONDS, slowMode.value]),
  ].map(seconds => ({
    value: seconds,
    label:
      seconds === 0
        ? t('chat.controls.off')
        : t('chat.controls.seconds', { count: seconds }),
  }));
  return (
    <>
      <ControlSwitch name="paused" />
      <Field
        label={t('chat.controls.slowMode')}
        hint={t('chat.controls.slowModeHint')}
      >
        <ChoiceChips
          label={t('chat.controls.slowMode')}
          options={slowModeOptions}
          value={slowMode.value}
          onChange={slowMode.saveValue}
        />
      </Field>
      {slowMode.errorBanner}
      {mayManage && <PremoderationSwitch />}
      <ControlSwitch name="holdFlagged" />
      <ControlSwitch name="holdNewReaders" />
      {!mayManage && event.moderationMode === 'pre' && (
        <Banner message={t('chat.controls.premoderated')} isInset />
      )}
    </>
  );
}
