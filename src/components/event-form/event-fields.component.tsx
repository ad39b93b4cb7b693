import { MODERATION_MODES, TOPICS } from '@pressrow/contract/event.type';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/src/components/ui/chips';
import { Field } from '@/src/components/ui/field';
import { FormInput } from '@/src/components/ui/form';
import { VERBATIM } from '@/src/components/ui/input';
import { SwitchRow } from '@/src/components/ui/switch-row';
import { LanguageField } from './language-field.component';
import { MatchFields, type MatchFieldsProps } from './match-fields.component';
import { ScheduleFields } from './schedule-fields.component';
import { ThemeColorField } from './theme-color-field.component';

export function EventFields({
  onSelectMatch,
  hasStarted,
  ...props
}: MatchFieldsProps & { hasStarted: boolean }): ReactNode {
  const { control, readOnly } = props;
  const { t } = useTranslation();
  const { field: topic } = useController({ control, name: 'topic' });
  const { field: chatEnabled } = useController({
    control,
    name: 'chatEnabled',
  });
  const { field: moderationMode } = useController({
    control,
    name: 'moderationMode',
  });
  return (
    <>
      <FormInput
        {...props}
        name="title"
        label={t('eventForm.title')}
        placeholder={t('eventForm.titleExample')}
        isWrapping
      />
      <Field label={t('eventForm.topic')}>
        <ChoiceChips
          label={t('eventForm.topic')}
          options={TOPICS.map(value => ({
            value,
            label: t(`events.topics.${value}`),
          }))}
          value={topic.value}
          disabled={readOnly}
          onChange={topic.onChange}
        />
      </Field>
      {topic.value === 'sports' && (
        <MatchFields {...props} onSelectMatch={onSelectMatch} />
      )}
      <ScheduleFields {...props} hasStarted={hasStarted} />
      <LanguageField {...props} />
      <SwitchRow
        label={t('eventForm.chat')}
        hint={t('eventForm.chatHint')}
        value={chatEnabled.value}
        disabled={readOnly}
        onChange={chatEnabled.onChange}
      />
      <Field
        label={t('eventForm.moderation')}
        hint={t(`eventForm.modes.${moderationMode.value}Hint`)}
      >
        <ChoiceChips
          label={t('eventForm.moderation')}
          options={MODERATION_MODES.map(value => ({
            value,
            label: t(`eventForm.modes.${value}`),
          }))}
          value={moderationMode.value}
          disabled={readOnly}
          onChange={moderationMode.onChange}
        />
      </Field>
      <ThemeColorField {...props} />
      <FormInput
        {...props}
        name="pageUrl"
        label={t('eventForm.pageUrl')}
        hint={t('eventForm.pageUrlHint')}
        inputMode="url"
        {...VERBATIM}
      />
    </>
  );
}
