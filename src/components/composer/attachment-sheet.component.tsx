import { mediaTextSchema } from '@pressrow/contract/post.schema';
import type { MediaWords } from '@pressrow/contract/media.type';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MediaThumbnail } from '@/src/components/media/media-thumbnail.component';
import { Button } from '@/src/components/ui/button';
import { FormInput, useSchemaForm } from '@/src/components/ui/form';
import { Sheet } from '@/src/components/ui/sheet';
import type { Attachment } from '@/src/types/draft.type';

interface AttachmentSheetProps {
  attachment: Attachment;
  onSave(text: MediaWords): void;
  onRemove(): void;
  onClosed(): void;
}

/** Edits an attachment's caption, credit and alt text. Closing the sheet saves them. */
export function AttachmentSheet({
  attachment,
  onSave,
  onRemove,
  onClosed,
}: AttachmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(true);
  const { caption, credit, alt } = attachment;
  const { control, submit } = useSchemaForm({
    schema: mediaTextSchema,
    defaultValues: { caption, credit, alt },
    async onSubmit(text) {
      onSave(text);
      setIsOpen(false);
    },
  });

  function removeAttachment(): void {
    onRemove();
    setIsOpen(false);
  }

  const footer = (
    <View className="flex-row gap-2">
      <Button
        variant="soft-danger"
        label={t('media.remove')}
        className="flex-1"
        onPress={removeAttachment}
      />
      <Button label={t('common.done')} className="flex-1" onPress={submit} />
    </View>
  );
  return (
    <Sheet
      isOpen={isOpen}
      title={t(`media.${attachment.kind}`)}
      footer={footer}
      onClose={submit}
      onClosed={onClosed}
    >
      <View className="h-44 overflow-hidden rounded-2xl">
        <MediaThumbnail attachment={attachment} resizeMode="contain" />
      </View>
      <FormInput
        control={control}
        name="caption"
        isWrapping
        label={t('media.caption')}
      />
      <FormInput control={control} name="credit" label={t('media.credit')} />
      <FormInput
        control={control}
        name="alt"
        isWrapping
        label={t('media.alt')}
        hint={t('media.altHint')}
      />
    </Sheet>
  );
}
