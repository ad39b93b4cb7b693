import type { SocialSettings } from '@pressrow/contract/social.type';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/ui/button';
import { FormError, FormInput, useSchemaForm } from '@/src/components/ui/form';
import { VERBATIM } from '@/src/components/ui/input';
import { ScrollBody } from '@/src/components/ui/screen';
import { splitTerms } from '@/src/libs/social-terms';
import { socialSettingsFormSchema } from '@/src/schema/social.schema';
import { useSocialService } from './useSocialService';

interface SocialSettingsFormProps {
  settings: SocialSettings;
  onDirtyChange(isDirty: boolean): void;
  onSaved(): Promise<void>;
}

const FIELD_NAMES = ['mutedAuthors', 'mutedWords', 'readBudget'] as const;

export function SocialSettingsForm({
  settings,
  onDirtyChange,
  onSaved,
}: SocialSettingsFormProps): ReactNode {
  const { t } = useTranslation();
  const service = useSocialService();
  const { control, formState, submit } = useSchemaForm({
    schema: socialSettingsFormSchema,
    defaultValues: {
      mutedAuthors: settings.mutedAuthors.join(', '),
      mutedWords: settings.mutedWords.join(', '),
      readBudget: String(settings.readBudget),
    },
    onSubmit: ({ mutedAuthors, mutedWords, readBudget }) =>
      service
        .updateSettings({
          mutedAuthors: splitTerms(mutedAuthors),
          mutedWords: splitTerms(mutedWords),
          readBudget: Number(readBudget),
        })
        .then(onSaved),
  });
  useEffect(
    () => onDirtyChange(formState.isDirty),
    [formState.isDirty, onDirtyChange],
  );

  return (
    <ScrollBody
      footer={
        <>
          <FormError control={control} />
          <Button
            label={t('common.save')}
            isBusy={formState.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      {FIELD_NAMES.map(name => (
        <FormInput
          key={name}
          control={control}
          name={name}
          label={t(`social.settings.${name}`)}
          hint={t(`social.settings.${name}Hint`)}
          {...VERBATIM}
          {...(name === 'readBudget'
            ? { inputMode: 'numeric' }
            : { multiline: true })}
        />
      ))}
    </ScrollBody>
  );
}
