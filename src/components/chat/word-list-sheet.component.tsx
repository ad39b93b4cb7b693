import { CHAT_LIMITS } from '@pressrow/contract/chat.schema';
import type { WordLists } from '@pressrow/contract/flag.type';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/ui/button';
import { Input, VERBATIM } from '@/src/components/ui/input';
import { confirmDiscard } from '@/src/components/ui/leave-guard';
import { Sheet } from '@/src/components/ui/sheet';
import { PendingState } from '@/src/components/ui/states';
import { Text } from '@/src/components/ui/text';
import { parseWordList } from '@/src/libs/word-list';
import { useNewsroom } from '@/src/providers/newsroom.provider';
import { fetchWordLists, saveWordLists } from '@/src/service/chat.service';
import { useRequest } from '@/src/store/useRequest';
import { useSheetAction } from './useSheetAction';

const LIST_NAMES = ['blocked', 'allowed'] as const;
const ERROR_EXCERPT_LENGTH = 20;

export function WordListSheet({ onClosed }: { onClosed(): void }): ReactNode {
  const { t } = useTranslation();
  const {
    session: { api },
    membership: { orgId },
  } = useNewsroom();
  const [isOpen, setIsOpen] = useState(true);
  const [editedTexts, setEditedTexts] = useState<
    Partial<Record<keyof WordLists, string>>
  >({});
  const { data, failure, reload } = useRequest(
    useCallback(() => fetchWordLists(api, orgId), [api, orgId]),
  );
  const { isBusy, errorBanner, runAction } = useSheetAction();
  const editedLists: Partial<WordLists> = Object.fromEntries(
    Object.entries(editedTexts).map(([name, text]) => [
      name,
      parseWordList(text),
    ]),
  );
  const isEdited = Object.keys(editedLists).length > 0;

  function getFieldError(name: keyof WordLists): string | undefined {
    const max = CHAT_LIMITS.wordLength;
    const longEntry = editedLists[name]?.find(entry => entry.length > max);
    return (
      longEntry &&
      t('chat.words.tooLong', {
        start: longEntry.slice(0, ERROR_EXCERPT_LENGTH),
        max,
      })
    );
  }

  async function saveLists(): Promise<void> {
    await saveWordLists(api, orgId, editedLists);
    setIsOpen(false);
  }

  async function requestClose(): Promise<void> {
    if (!isEdited || (await confirmDiscard())) setIsOpen(false);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('chat.words.title')}
      onClose={requestClose}
      onClosed={onClosed}
      footer={
        <>
          {errorBanner}
          <Button
            label={t('common.save')}
            disabled={!isEdited || LIST_NAMES.some(getFieldError)}
            isBusy={isBusy}
            onPress={() => runAction(saveLists)}
          />
        </>
      }
    >
      <Text variant="secondary">{t('chat.words.intro')}</Text>
      {data ? (
        LIST_NAMES.map(name => (
          <Input
            key={name}
            multiline
            label={t(`chat.words.${name}`)}
            hint={t(`chat.words.${name}Hint`)}
            error={getFieldError(name)}
            value={editedTexts[name] ?? data[name].join(', ')}
            onChangeText={text =>
              setEditedTexts({ ...editedTexts, [name]: text })
            }
            {...VERBATIM}
          />
        ))
      ) : (
        <PendingState failure={failure} onRetry={reload} />
      )}
    </Sheet>
  );
}
