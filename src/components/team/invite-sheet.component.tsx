import { INVITE_DAYS } from '@pressrow/contract/limits';
import { ROLES } from '@pressrow/contract/roles';
import { newInviteSchema } from '@pressrow/contract/team.schema';
import type { NewInvite, TeamMember } from '@pressrow/contract/team.type';
import { isBlank } from '@pressrow/contract/text';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/ui/button';
import { ChoiceChips } from '@/src/components/ui/chips';
import { Field } from '@/src/components/ui/field';
import { FormError, FormInput, useSchemaForm } from '@/src/components/ui/form';
import { EMAIL_INPUT_PROPS } from '@/src/components/ui/input';
import { confirmDiscard } from '@/src/components/ui/leave-guard';
import { Sheet } from '@/src/components/ui/sheet';
import { showToast } from '@/src/libs/toast';
import { useNewsroom } from '@/src/providers/newsroom.provider';
import { sendInvite } from '@/src/service/team.service';

interface InviteSheetProps {
  isOpen: boolean;
  onInvited(member: TeamMember): void;
  onClose(): void;
}

export function InviteSheet({
  isOpen,
  onInvited,
  onClose,
}: InviteSheetProps): ReactNode {
  const { t } = useTranslation();
  const { session, membership } = useNewsroom();
  const { control, formState, getValues, reset, submit } =
    useSchemaForm<NewInvite>({
      schema: newInviteSchema,
      defaultValues: { email: '', role: 'editor' },
      onSubmit: submitInvite,
    });
  const roleField = useController({ control, name: 'role' }).field;

  async function submitInvite(invite: NewInvite): Promise<void> {
    onInvited(await sendInvite(session.api, membership.orgId, invite));
    onClose();
    showToast(t('team.invite.sent', { email: invite.email }));
  }

  async function requestClose(): Promise<void> {
    if (isBlank(getValues('email')) || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('team.invite.title')}
      footer={
        <Button
          label={t('team.invite.send')}
          isBusy={formState.isSubmitting}
          onPress={submit}
        />
      }
      onClose={requestClose}
      onClosed={() => reset()}
    >
      <FormError control={control} />
      <FormInput
        control={control}
        name="email"
        label={t('auth.email')}
        hint={t('team.invite.emailHint', { days: INVITE_DAYS })}
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
      />
      <Field
        label={t('team.invite.role')}
        hint={t(`team.roleHints.${roleField.value}`)}
      >
        <ChoiceChips
          label={t('team.invite.role')}
          options={ROLES.map(value => ({
            value,
            label: t(`common.roles.${value}`),
          }))}
          value={roleField.value}
          onChange={roleField.onChange}
        />
      </Field>
    </Sheet>
  );
}
