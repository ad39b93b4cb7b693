import type { EventRecord } from '@pressrow/contract/event.type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Button } from '@/src/components/ui/button';
import { Field } from '@/src/components/ui/field';
import { ScrollBody } from '@/src/components/ui/screen';
import { Text } from '@/src/components/ui/text';
import { copyText } from '@/src/libs/clipboard';
import { showFailure } from '@/src/libs/toast';
import { useDevice } from '@/src/providers/device.provider';

const MONOSPACE_FONT = {
  fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
};

function CodeBlock({ children }: { children: string }): ReactNode {
  return (
    <View className="rounded-control bg-sunken p-4">
      <Text
        selectable
        variant="label"
        tone="ink"
        className="leading-5"
        style={MONOSPACE_FONT}
      >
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
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="soft"
          className="grow"
          label={t('eventForm.embed.copyLink')}
          onPress={() => copyText(device, hostedUrl)}
        />
        <Button
          variant="outline"
          className="grow"
          label={t('eventForm.embed.open')}
          onPress={() => device.links.open(hostedUrl).catch(showFailure)}
        />
      </View>
    </ScrollBody>
  );
}
