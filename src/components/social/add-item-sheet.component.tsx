import type { SocialItem } from '@pressrow/contract/social.type';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/src/components/ui/banner';
import { Button } from '@/src/components/ui/button';
import { FormError, FormInput, useSchemaForm } from '@/src/components/ui/form';
import { VERBATIM } from '@/src/components/ui/input';
import { confirmDiscard } from '@/src/components/ui/leave-guard';
import { Sheet } from '@/src/components/ui/sheet';
import { showToast } from '@/src/libs/toast';
import { useDevice } from '@/src/providers/device.provider';
import { addItemFormSchema } from '@/src/schema/social.schema';
import { SocialCardBox } from './social-card.component';
import { useSocialService } from './useSocialService';

interface AddItemSheetProps {
  /** Without it, the sheet first asks for a link. */
  initialItem?: SocialItem;
  initialBody?: string;
  onAdded?(): void;
  onClosed(): void;
}

/** Shows an item as readers will see it, and adds it with the editor's words. Opens when mounted. */
export function AddItemSheet({
  initialItem,
  initialBody = '',
  onAdded,
  onClosed,
}: AddItemSheetProps): ReactNode {
  const { t } = useTranslation();
  const { clipboard } = useDevice();
  const service = useSocialService();
  const [isOpen, setIsOpen] = useState(true);
  const [item, setItem] = useState(initialItem);
  const { control, formState, getValues, setValue, submit } = useSchemaForm({
    schema: addItemFormSchema,
    defaultValues: { url: '', body: initialBody },
    async onSubmit({ url, body }) {
      if (!item) return setItem(await service.importLink(url));
      await service.addItem(item, body);
      onAdded?.();
      setIsOpen(false);
      showToast(t('social.item.added'));
    },
  });
  const isAlreadyAdded = item?.state === 'added';

  async function pasteLink(): Promise<void> {
    setValue('url', await clipboard.read().catch(() => ''));
    await submit();
  }

  async function closeSheet(): Promise<void> {
    if (getValues('body') === initialBody || (await confirmDiscard()))
      setIsOpen(false);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t(item ? 'social.item.addToBlog' : 'social.link.title')}
      onClose={closeSheet}
      onClosed={onClosed}
      footer={
        <>
          <FormError control={control} />
          {isAlreadyAdded ? (
            <Banner
              icon="check"
              message={t('social.item.alreadyAdded')}
              isInset
            />
          ) : (
            <Button
              label={t(item ? 'social.item.addToBlog' : 'social.link.find')}
              isBusy={formState.isSubmitting}
              onPress={submit}
            />
          )}
        </>
      }
    >
      {item ? (
        <>
          {!isAlreadyAdded && (
            <FormInput
              key="body"
              control={control}
              name="body"
              label={t('social.link.words')}
              multiline
            />
          )}
          <SocialCardBox card={item} />
        </>
      ) : (
        <>
          <FormInput
            key="url"
            control={control}
            name="url"
            label={t('social.link.field')}
            hint={t('social.link.hint')}
            inputMode="url"
            onSubmitEditing={submit}
            {...VERBATIM}
          />
          <Button
            variant="soft"
            icon="clipboard"
            label={t('social.link.paste')}
            onPress={pasteLink}
          />
        </>
      )}
    </Sheet>
  );
}
