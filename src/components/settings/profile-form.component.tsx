import type { Me, ProfileEdit } from '@pressrow/contract/account.type';
import { TEXT_LIMITS } from '@pressrow/contract/limits';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/src/components/ui/avatar';
import { Button } from '@/src/components/ui/button';
import { FormError, FormInput, useSchemaForm } from '@/src/components/ui/form';
import { useLeaveGuard } from '@/src/components/ui/leave-guard';
import { ScrollBody } from '@/src/components/ui/screen';
import { Text } from '@/src/components/ui/text';
import { showToast } from '@/src/libs/toast';
import { profileFormSchema } from '@/src/schema/profile-form.schema';
import { updateProfile } from '@/src/service/profile.service';
import type { Session } from '@/src/service/session.service';

interface ProfileFormProps {
  session: Session;
  me: Me;
}

/** `children` are rendered below the fields. */
export function ProfileForm({
  session,
  me,
  children,
}: PropsWithChildren<ProfileFormProps>): ReactNode {
  const { t } = useTranslation();
  const { control, formState, submit } = useSchemaForm<ProfileEdit>({
    schema: profileFormSchema,
    defaultValues: { name: me.name, currentPassword: '', password: '' },
    onSubmit: saveProfile,
  });
  const leavePage = useLeaveGuard(formState.isDirty);

  // `needsCurrentPassword` changes with time, so the stored account may be out of date.
  useEffect(() => void session.reloadAccount(), [session]);

  async function saveProfile(edit: ProfileEdit): Promise<void> {
    await updateProfile(session, edit);
    showToast(t('settings.profile.saved'));
    leavePage();
  }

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
      <View className="items-center gap-2 pt-2">
        <Avatar name={me.name} size="large" />
        <Text variant="secondary" className="max-w-full text-center">
          {me.email}
        </Text>
      </View>
      <FormInput
        control={control}
        name="name"
        label={t('settings.profile.name')}
        hint={t('settings.profile.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      {me.needsCurrentPassword && (
        <FormInput
          control={control}
          name="currentPassword"
          label={t('settings.profile.currentPassword')}
          hint={t('settings.profile.currentPasswordHint')}
          secureTextEntry
          autoComplete="current-password"
        />
      )}
      <FormInput
        control={control}
        name="password"
        label={t('settings.profile.newPassword')}
        hint={t('settings.profile.newPasswordHint', {
          min: TEXT_LIMITS.passwordMin,
        })}
        secureTextEntry
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
      {children}
    </ScrollBody>
  );
}
