import { findLinks } from '@pressrow/contract/find-links';
import type { CardTextRun } from '@pressrow/contract/social.type';
import { textRuns } from '@pressrow/contract/text-runs';
import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { showFailure } from '@/src/libs/toast';
import { useDevice } from '@/src/providers/device.provider';
import { Text } from './text';

function linkUrls(text: string): CardTextRun[] {
  return textRuns(text, findLinks(text)).map(run => ({
    text: run.text,
    url: run.isLink ? run.text : undefined,
  }));
}

interface LinkedTextProps extends ComponentProps<typeof Text> {
  text: string;
  /** Shown instead of `text`, when the server has already split it into links. */
  runs?: CardTextRun[];
}

/** Shows `text` exactly as typed, with its web addresses as links. */
export function LinkedText({
  text,
  runs,
  ...props
}: LinkedTextProps): ReactNode {
  const { links } = useDevice();
  const shownRuns = useMemo(() => runs ?? linkUrls(text), [runs, text]);
  return (
    <Text {...props}>
      {shownRuns.map(({ text: runText, url }, index) =>
        url ? (
          <NativeText
            key={index}
            role="link"
            className="text-primary underline"
            onPress={() => links.open(url).catch(showFailure)}
          >
            {runText}
          </NativeText>
        ) : (
          runText
        ),
      )}
    </Text>
  );
}
