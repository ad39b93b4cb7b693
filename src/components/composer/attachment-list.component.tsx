import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { MediaThumbnail } from '@/src/components/media/media-thumbnail.component';
import { Icon } from '@/src/components/ui/icon';
import { Pressable } from '@/src/components/ui/pressable';
import type { Attachment } from '@/src/types/draft.type';
import { AttachmentSheet } from './attachment-sheet.component';
import type { DraftEditor } from './useDraft';

export function AttachmentList({
  editor: { draft, updateAttachments },
}: {
  editor: DraftEditor;
}): ReactNode {
  const { t } = useTranslation();
  const [selected, setSelected] = useState<Attachment | null>(null);
  return (
    <View>
      {draft.attachments.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 px-4 pt-3"
        >
          {draft.attachments.map((attachment, index) => (
            <Pressable
              key={attachment.id}
              aria-label={t('media.editAttachment', { number: index + 1 })}
              className="h-20 w-20 overflow-hidden rounded-xl"
              onPress={() => setSelected(attachment)}
            >
              <MediaThumbnail attachment={attachment} />
              <View className="absolute right-1 top-1 h-6 w-6 items-center justify-center rounded-full bg-black/60">
                <Icon
                  name={attachment.caption ? 'check' : 'pencil'}
                  size={12}
                  color="on-header"
                />
              </View>
            </Pressable>
          ))}
        </ScrollView>
      )}
      {selected && (
        <AttachmentSheet
          attachment={selected}
          onSave={text =>
            updateAttachments(attachments =>
              attachments.map(item =>
                item.id === selected.id ? { ...item, ...text } : item,
              ),
            )
          }
          onRemove={() =>
            updateAttachments(attachments =>
              attachments.filter(item => item.id !== selected.id),
            )
          }
          onClosed={() => setSelected(null)}
        />
      )}
    </View>
  );
}
