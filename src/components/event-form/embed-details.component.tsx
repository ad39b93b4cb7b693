import type { EventRecord } from '@pressrow/contract/event.type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/src/components/ui/button';
import { Field } from '@/src/components/ui/field';
import { ScrollBody } from '@/src/components/ui/screen';
import { Text } from '@/src/components/ui/text';
import { copyText } from '@/src/libs/clipboard';
import { showFailure } from '@/src/libs/toast';
import { useDevice } from '@/src/providers/device.provider';

function CodeBlock({ children }: { children: string }): ReactNode {
  return (
    <View className="rounded-control bg-sunken p-4">
      <Text selectable variant="secondary" tone="ink">
        {children}
      </Text>
    </View>
  );
}

export function EmbedDetails({
  event: { embedSnippet, hostedUrl },
}: {
  event: EventRecord;
}): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  return (
    <ScrollBody>
      <Field
        label={t('eventForm.embed.snippet')}
        hint={t('eventForm.embed.snippetHint')}
      >
        <CodeBlock>{embedSnippet}</CodeBlock>
      </Field>
      <Button
        icon="copy"
        label={t('eventForm.embed.copySnippet')}
        onPress={() => copyText(device, embedSnippet)}
      />
      <Field
        label={t('eventForm.embed.hosted')}
        hint={t('eventForm.embed.hostedHint')}
      >
        <CodeBlock>{hostedUrl}</CodeBlock>
      </Field>
      <View className="flex-row gap-2">
        <Button
          variant="soft"
          className="flex-1"
          label={t('eventForm.embed.copyLink')}
          onPress={() => copyText(device, hostedUrl)}
        />
        <Button
          variant="outline"
          className="flex-1"
          label={t('eventForm.embed.open')}
          onPress={() => device.links.open(hostedUrl).catch(showFailure)}
        />
      </View>
    </ScrollBody>
  );
}
