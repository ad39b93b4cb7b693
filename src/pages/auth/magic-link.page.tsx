import {
  magicRequestSchema,
  magicVerifySchema,
} from '@pressrow/contract/account.schema';
import { MAGIC_LINK_MINUTES } from '@pressrow/contract/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormIntro } from '@/src/components/auth/form-intro.component';
import { Button } from '@/src/components/ui/button';
import { FormError, FormInput, useSchemaForm } from '@/src/components/ui/form';
import { EMAIL_INPUT_PROPS, VERBATIM } from '@/src/components/ui/input';
import { Screen, ScrollBody } from '@/src/components/ui/screen';
import { useAuth } from '@/src/providers/auth.provider';
import type { MailedCode, PageProps } from '@/src/types/route.type';

function RequestLinkForm({
  email,
  onSent,
}: {
  email: string;
  onSent(email: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const auth = useAuth();
  const { control, formState, submit } = useSchemaForm({
    schema: magicRequestSchema,
    defaultValues: { email },
    async onSubmit(values) {
      await auth.requestMagicLink(values.email);
      onSent(values.email);
    },
  });
  return (
    <ScrollBody
      footer={
        <Button
          label={t('auth.magic.send')}
          isBusy={formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <FormIntro
        icon="envelope-o"
        title={t('auth.magic.lead')}
        hint={t('auth.magic.hint')}
      />
      <FormInput
        control={control}
        name="email"
        label={t('auth.email')}
        onSubmitEditing={submit}
        {...EMAIL_INPUT_PROPS}
      />
      <FormError control={control} />
    </ScrollBody>
  );
}

interface VerifyCodeFormProps {
  email: string;
  mailed?: MailedCode;
  onRequestNewLink(): void;
}

function VerifyCodeForm({
  email,
  mailed,
  onRequestNewLink,
}: VerifyCodeFormProps): ReactNode {
  const { t } = useTranslation();
  const auth = useAuth();
  const { control, formState, submit } = useSchemaForm({
    schema: magicVerifySchema,
    defaultValues: { code: mailed?.code ?? '' },
    onSubmit: ({ code }) => auth.verifyMagicCode(code, mailed?.serverUrl),
  });
  return (
    <ScrollBody
      footer={
        <Button
          label={t('auth.signIn')}
          isBusy={formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <FormIntro
        icon="envelope-open-o"
        title={t(mailed ? 'auth.magic.mailedLead' : 'auth.magic.sentLead')}
        hint={t(mailed ? 'auth.magic.mailedHint' : 'auth.magic.sentHint', {
          email,
          minutes: MAGIC_LINK_MINUTES,
        })}
        linkServerUrl={mailed?.serverUrl}
      />
      <FormInput
        control={control}
        name="code"
        label={t('auth.magic.code')}
        autoComplete="one-time-code"
        onSubmitEditing={submit}
        {...VERBATIM}
      />
      <FormError control={control} />
      <Button
        variant="ghost"
        label={t('auth.magic.again')}
        onPress={onRequestNewLink}
      />
    </ScrollBody>
  );
}

export function MagicLinkPage({
  route: { params },
}: PageProps<'MagicLink'>): ReactNode {
  const { t } = useTranslation();
  const [email, setEmail] = useState(params.email ?? '');
  const [step, setStep] = useState<'request' | 'typed-code' | 'linked-code'>(
    params.mailed ? 'linked-code' : 'request',
  );

  function handleSent(sentEmail: string): void {
    setEmail(sentEmail);
    setStep('typed-code');
  }

  return (
    <Screen title={t('auth.magic.title')}>
      {step === 'request' ? (
        <RequestLinkForm email={email} onSent={handleSent} />
      ) : (
        <VerifyCodeForm
          email={email}
          mailed={step === 'linked-code' ? params.mailed : undefined}
          onRequestNewLink={() => setStep('request')}
        />
      )}
    </Screen>
  );
}
