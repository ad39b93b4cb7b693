import type { RulePreview, SocialRule } from '@pressrow/contract/social.type';
import { useEffect, useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/ui/button';
import { FormError, FormInput, useSchemaForm } from '@/src/components/ui/form';
import { VERBATIM } from '@/src/components/ui/input';
import { ScrollBody } from '@/src/components/ui/screen';
import { SwitchRow } from '@/src/components/ui/switch-row';
import { failureText } from '@/src/libs/i18n';
import { formatSource } from '@/src/libs/social-terms';
import {
  ruleFormSchema,
  toRuleInput,
  type RuleForm,
} from '@/src/schema/social.schema';
import { useAsyncAction } from '@/src/store/useAsyncAction';
import { confirm } from '@/src/store/useConfirm';
import { AutoPostReview } from './auto-post-review.component';
import { useSocialService } from './useSocialService';

interface RuleEditorProps {
  /** Undefined for a new rule. */
  rule?: SocialRule;
  onDirtyChange(isDirty: boolean): void;
  onSaved(): Promise<void>;
}

const SWITCH_NAMES = ['sourcesOnly', 'autoPost'] as const;

export function RuleEditor({
  rule,
  onDirtyChange,
  onSaved,
}: RuleEditorProps): ReactNode {
  const { t } = useTranslation();
  const service = useSocialService();
  const [review, setReview] = useState<{
    form: RuleForm;
    preview: RulePreview;
  } | null>(null);

  async function saveRule(form: RuleForm): Promise<void> {
    // An untouched switch is not sent, so that saving cannot undo a colleague's Stop.
    const autoPost =
      form.autoPost === rule?.autoPost ? undefined : form.autoPost;
    await service.saveRule(rule?.id, { ...toRuleInput(form), autoPost });
    await onSaved();
  }

  const { control, formState, setError, submit, watch } = useSchemaForm({
    schema: ruleFormSchema,
    defaultValues: {
      keywords: rule?.keywords.join(', ') ?? '',
      sources: rule?.sources.map(formatSource).join('\n') ?? '',
      sourcesOnly: rule?.sourcesOnly ?? false,
      autoPost: rule?.autoPost ?? false,
    },
    async onSubmit(form) {
      if (!form.autoPost) return saveRule(form);
      setReview({
        form,
        preview: await service.previewRule(toRuleInput(form)),
      });
    },
  });
  const deletion = useAsyncAction(error =>
    setError('root', { message: failureText(error) }),
  );
  useEffect(
    () => onDirtyChange(formState.isDirty),
    [formState.isDirty, onDirtyChange],
  );

  async function confirmDelete(ruleId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('social.rules.deleteTitle'),
      message: t('social.rules.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed)
      await deletion.runAction(() => service.deleteRule(ruleId).then(onSaved));
  }

  if (review)
    return (
      <AutoPostReview
        preview={review.preview}
        onConfirm={() => saveRule(review.form)}
        onBack={() => setReview(null)}
      />
    );
  return (
    <ScrollBody
      footer={
        <>
          <FormError control={control} />
          <Button
            label={t(watch('autoPost') ? 'social.rules.review' : 'common.save')}
            isBusy={formState.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <FormInput
        control={control}
        name="keywords"
        label={t('social.rules.keywords')}
        placeholder={t('social.rules.keywordsExample')}
        hint={t('social.rules.keywordsHint')}
        {...VERBATIM}
      />
      <FormInput
        control={control}
        name="sources"
        label={t('social.rules.sources')}
        placeholder={t('social.rules.sourcesExample')}
        hint={t('social.rules.sourcesHint')}
        multiline
        {...VERBATIM}
      />
      {SWITCH_NAMES.map(name => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field }) => (
            <SwitchRow
              label={t(`social.rules.${name}`)}
              hint={t(`social.rules.${name}Hint`)}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      ))}
      {rule && (
        <Button
          variant="soft-danger"
          size="small"
          label={t('social.rules.delete')}
          isBusy={deletion.isBusy}
          onPress={() => confirmDelete(rule.id)}
        />
      )}
    </ScrollBody>
  );
}
