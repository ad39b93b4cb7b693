import { inviteAcceptanceSchema } from '@pressrow/contract/account.schema';
import type { InviteAcceptance } from '@pressrow/contract/account.type';
import { TEXT_LIMITS } from '@pressrow/contract/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormIntro } from '@/src/components/auth/form-intro.component';
import { Button } from '@/src/components/ui/button';
import { FormError, FormInput, useSchemaForm } from '@/src/components/ui/form';
import { VERBATIM } from '@/src/components/ui/input';
import { Screen, ScrollBody } from '@/src/components/ui/screen';
import { isRefusal } from '@/src/libs/failure';
import { useAuth } from '@/src/providers/auth.provider';
import { inviteProfileSchema } from '@/src/schema/auth.schema';
import type { PageProps } from '@/src/types/route.type';

export function AcceptInvitePage({
  route,
}: PageProps<'AcceptInvite'>): ReactNode {
  const { t } = useTranslation();
  const auth = useAuth();
  const mailed = route.params?.mailed;
  // Only the server knows whether the invited address already has an account.
  const [needsProfile, setNeedsProfile] = useState(false);

  async function acceptInvite(acceptance: InviteAcceptance): Promise<void> {
    try {
      await auth.acceptInvite(acceptance, mailed?.serverUrl);
    } catch (error) {
      if (!isRefusal(error, 422) || error.code !== 'profile_required')
        throw error;
      setNeedsProfile(true);
    }
  }

  const { control, formState, setFocus, submit } = useSchemaForm({
    schema: needsProfile ? inviteProfileSchema : inviteAcceptanceSchema,
    defaultValues: { code: mailed?.code ?? '', name: '', password: '' },
    onSubmit: acceptInvite,
  });
  const submitLabel = t(
    needsProfile ? 'auth.invite.join' : 'auth.invite.accept',
  );
  return (
    <Screen title={t('auth.invite.accept')}>
      <ScrollBody
        footer={
          <Button
            label={submitLabel}
            isBusy={formState.isSubmitting}
            onPress={submit}
          />
        }
      >
        <FormIntro
          icon={needsProfile ? 'user-o' : 'users'}
          title={t(
            needsProfile ? 'auth.invite.profileLead' : 'auth.invite.lead',
          )}
          hint={t(
            needsProfile ? 'auth.invite.profileHint' : 'auth.invite.hint',
          )}
          linkServerUrl={mailed?.serverUrl}
        />
        <FormInput
          control={control}
          name="code"
          label={t('auth.invite.code')}
          onSubmitEditing={submit}
          {...VERBATIM}
        />
        {needsProfile && (
          <>
            <FormInput
              control={control}
              name="name"
              label={t('auth.invite.name')}
              autoComplete="name"
              autoCapitalize="words"
              autoFocus
              enterKeyHint="next"
              onSubmitEditing={() => setFocus('password')}
            />
            <FormInput
              control={control}
              name="password"
              label={t('auth.invite.password')}
              hint={t('auth.invite.passwordHint', {
                min: TEXT_LIMITS.passwordMin,
              })}
              secureTextEntry
              autoComplete="new-password"
              onSubmitEditing={submit}
            />
          </>
        )}
        <FormError control={control} />
      </ScrollBody>
    </Screen>
  );
}
