import { countCharacters } from '@pressrow/contract/text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Input, type InputProps } from '@/src/components/ui/input';
import { Text } from '@/src/components/ui/text';
import { DRAFT_TEXT_LIMITS, type DraftTextField } from '@/src/libs/post-draft';
import type { DraftEditor } from './useDraft';

interface DraftInputProps extends Partial<InputProps> {
  editor: DraftEditor;
  field: DraftTextField;
}

/** Accepts text over the field's limit and shows an error, so that a paste is never cut off. */
export function DraftInput({
  editor: { draft, updateDraft },
  field,
  ...props
}: DraftInputProps): ReactNode {
  const { t } = useTranslation();
  const value = draft[field] ?? '';
  const excessCount = countCharacters(value) - DRAFT_TEXT_LIMITS[field];
  return (
    <Input
      label={t(`posts.fields.${field}`)}
      value={value}
      error={
        excessCount > 0 ? t('posts.tooLong', { count: excessCount }) : undefined
      }
      onChangeText={text => updateDraft({ [field]: text })}
      {...props}
    />
  );
}

export function BodyCounter({ body }: { body: string }): ReactNode {
  const { t } = useTranslation();
  const characterCount = countCharacters(body);
  if (characterCount === 0) return null;
  const max = DRAFT_TEXT_LIMITS.body;
  return (
    <Text
      variant="label"
      tone={characterCount > max ? 'danger' : 'muted'}
      className="text-right"
    >
      {characterCount > max
        ? t('posts.tooLong', { count: characterCount - max })
        : t('posts.counter', { characterCount, max })}
    </Text>
  );
}
