import { loginSchema } from '@pressrow/contract/account.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { BrandMark } from '@/src/components/auth/brand-mark.component';
import { ServerSetting } from '@/src/components/auth/server-setting.component';
import { Banner } from '@/src/components/ui/banner';
import { Button } from '@/src/components/ui/button';
import { FormError, FormInput, useSchemaForm } from '@/src/components/ui/form';
import { EMAIL_INPUT_PROPS } from '@/src/components/ui/input';
import { Screen } from '@/src/components/ui/screen';
import { Text } from '@/src/components/ui/text';
import { useIsShortWindow } from '@/src/components/ui/useIsShortWindow';
import { useAuth } from '@/src/providers/auth.provider';
import { useSession } from '@/src/store/useSession';
import type { PageProps } from '@/src/types/route.type';

export function SignInPage({ navigation }: PageProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const auth = useAuth();
  const wasLost = useSession(state => state.wasLost);
  const isShortWindow = useIsShortWindow();
  const { control, formState, getValues, setFocus, submit } = useSchemaForm({
    schema: loginSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: auth.signIn,
  });
  return (
    <Screen>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow justify-center"
      >
        <View className="w-full max-w-md gap-4 self-center p-5">
          <View className="items-center gap-2 pb-2">
            {!isShortWindow && <BrandMark />}
            <Text role="heading" variant="display">
              {t('auth.product')}
            </Text>
            <Text variant="secondary" className="text-center">
              {t('auth.tagline')}
            </Text>
          </View>
          {wasLost && (
            <Banner tone="warning" isInset message={t('auth.lost')} />
          )}
          <FormInput
            control={control}
            name="email"
            label={t('auth.email')}
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('password')}
            {...EMAIL_INPUT_PROPS}
          />
          <FormInput
            control={control}
            name="password"
            label={t('auth.password')}
            secureTextEntry
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={submit}
          />
          <FormError control={control} />
          <Button
            label={t('auth.signIn')}
            isBusy={formState.isSubmitting}
            onPress={submit}
          />
          <Button
            variant="outline"
            icon="envelope-o"
            label={t('auth.magic.open')}
            onPress={() =>
              navigation.navigate('MagicLink', { email: getValues('email') })
            }
          />
          <View>
            <Button
              variant="ghost"
              label={t('auth.invite.accept')}
              onPress={() => navigation.navigate('AcceptInvite')}
            />
            <ServerSetting />
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}
