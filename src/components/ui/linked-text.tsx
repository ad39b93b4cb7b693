import { findLinks } from '@pressrow/contract/find-links';
import { textRuns } from '@pressrow/contract/text-runs';
import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { showFailure } from '@/src/libs/toast';
import { useDevice } from '@/src/providers/device.provider';
import { Text } from './text';

/** Shows `text` exactly as typed, with its web addresses as links. */
export function LinkedText({
  text,
  ...props
}: ComponentProps<typeof Text> & { text: string }): ReactNode {
  const { links } = useDevice();
  const runs = useMemo(() => textRuns(text, findLinks(text)), [text]);
  return (
    <Text {...props}>
      {runs.map((run, index) =>
        run.isLink ? (
          <NativeText
            key={index}
            role="link"
            className="text-primary underline"
            onPress={() => links.open(run.text).catch(showFailure)}
          >
            {run.text}
          </NativeText>
        ) : (
          run.text
        ),
      )}
    </Text>
  );
}
