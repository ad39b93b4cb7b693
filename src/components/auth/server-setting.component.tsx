import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/ui/button';
import { FormError, FormInput, useSchemaForm } from '@/src/components/ui/form';
import { VERBATIM } from '@/src/components/ui/input';
import { Sheet } from '@/src/components/ui/sheet';
import { useAuth } from '@/src/providers/auth.provider';
import { useDevice } from '@/src/providers/device.provider';
import { serverAddressSchema } from '@/src/schema/auth.schema';
import { useSession } from '@/src/store/useSession';

export function ServerSetting(): ReactNode {
  const { t } = useTranslation();
  const auth = useAuth();
  const { defaultServerUrl } = useDevice();
  const serverUrl = useSession(state => state.serverUrl);
  const [isOpen, setIsOpen] = useState(false);
  const { control, setValue, submit } = useSchemaForm({
    schema: serverAddressSchema,
    values: { serverUrl },
    async onSubmit(values) {
      await auth.changeServer(values.serverUrl);
      setIsOpen(false);
    },
  });

  function restoreDefault(): void {
    setValue('serverUrl', defaultServerUrl);
    void submit();
  }

  return (
    <>
      <Button
        variant="plain"
        size="small"
        icon="server"
        label={t('auth.server.current', {
          server: serverUrl.replace(/^https?:\/\//, ''),
        })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t('auth.server.title')}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t('common.save')} onPress={submit} />}
      >
        <FormInput
          control={control}
          name="serverUrl"
          label={t('auth.server.address')}
          hint={t('auth.server.hint')}
          inputMode="url"
          onSubmitEditing={submit}
          {...VERBATIM}
        />
        <FormError control={control} />
        {serverUrl !== defaultServerUrl && (
          <Button
            variant="ghost"
            label={t('auth.server.reset')}
            onPress={restoreDefault}
          />
        )}
      </Sheet>
    </>
  );
}
