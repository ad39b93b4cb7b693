import { READER_LANGUAGES } from '@pressrow/contract/event.type';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/src/components/ui/chips';
import { Field } from '@/src/components/ui/field';
import { FormInput } from '@/src/components/ui/form';
import { VERBATIM } from '@/src/components/ui/input';
import type { EventFieldProps } from './event-form.type';

const LANGUAGE_OPTIONS = [...READER_LANGUAGES, 'other'] as const;

export function LanguageField({
  control,
  readOnly,
}: EventFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'language' });
  // Not derived from the value, because typing "pt-BR" passes through "pt".
  const [isCustom, setIsCustom] = useState(
    () => !READER_LANGUAGES.some(language => language === field.value),
  );

  function selectLanguage(option: string): void {
    setIsCustom(option === 'other');
    field.onChange(option === 'other' ? '' : option);
  }

  return (
    <>
      <Field label={t('eventForm.language')}>
        <ChoiceChips
          label={t('eventForm.language')}
          options={LANGUAGE_OPTIONS.map(value => ({
            value,
            label: t(`eventForm.languages.${value}`),
          }))}
          value={isCustom ? 'other' : field.value}
          disabled={readOnly}
          onChange={selectLanguage}
        />
      </Field>
      {isCustom && (
        <FormInput
          control={control}
          name="language"
          label={t('eventForm.languageCode')}
          hint={t('eventForm.languageCodeHint')}
          readOnly={readOnly}
          {...VERBATIM}
        />
      )}
    </>
  );
}
