import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ViewMoreText from 'react-native-view-more-text';
import { LinkedText } from './linked-text';
import { Pressable } from './pressable';
import { Text } from './text';

/** Roughly what fits on one line of a phone. Shorter texts skip the measuring pass. */
const CHARACTERS_PER_LINE = 45;

function renderToggle(label: string, onPress: () => void): ReactElement {
  return (
    <Pressable className="justify-center self-start" onPress={onPress}>
      <Text variant="strong" tone="primary">
        {label}
      </Text>
    </Pressable>
  );
}

/** Collapses `text` to `maxLines`, with a button to expand it. */
export function CollapsibleText({
  text,
  maxLines,
}: {
  text: string;
  maxLines: number;
}): ReactNode {
  const { t } = useTranslation();
  const estimatedLineCount = text
    .split('\n')
    .reduce(
      (sum, line) => sum + Math.ceil((line.length + 1) / CHARACTERS_PER_LINE),
      0,
    );
  // The button takes two lines, so collapsing by less would save nothing.
  if (estimatedLineCount <= maxLines + 2) return <LinkedText text={text} />;
  return (
    // ViewMoreText measures only once, so a recycled row needs a new instance.
    <ViewMoreText
      key={text}
      numberOfLines={maxLines}
      renderViewMore={onPress => renderToggle(t('common.showMore'), onPress)}
      renderViewLess={onPress => renderToggle(t('common.showLess'), onPress)}
    >
      <LinkedText text={text} />
    </ViewMoreText>
  );
}
