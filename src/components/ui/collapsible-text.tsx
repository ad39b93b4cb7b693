import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import ViewMoreText from 'react-native-view-more-text';
import { useColors } from '@/src/libs/theme';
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

interface CollapsibleTextProps {
  text: string;
  maxLines: number;
}

function listNonBlankLines(text: string): string[] {
  return text.split('\n').filter(line => line.trim() !== '');
}

/** Omits blank lines while collapsed, because the ellipsis would stand alone on one. */
function MeasuredText({ text, maxLines }: CollapsibleTextProps): ReactNode {
  const { t } = useTranslation();
  const { ink } = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <ViewMoreText
      numberOfLines={maxLines}
      textStyle={{ color: ink }}
      afterExpand={() => setIsExpanded(true)}
      afterCollapse={() => setIsExpanded(false)}
      renderViewMore={onPress => renderToggle(t('common.showMore'), onPress)}
      renderViewLess={onPress => renderToggle(t('common.showLess'), onPress)}
    >
      <LinkedText
        text={isExpanded ? text : listNonBlankLines(text).join('\n')}
      />
    </ViewMoreText>
  );
}

/** Collapses `text` to `maxLines`, with a button to expand it. */
export function CollapsibleText({
  text,
  maxLines,
}: CollapsibleTextProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const estimatedLineCount = listNonBlankLines(text).reduce(
    (sum, line) => sum + Math.ceil(line.length / CHARACTERS_PER_LINE),
    0,
  );
  // The button takes almost two lines, so hiding a single line would save nothing.
  if (estimatedLineCount <= maxLines + 1) return <LinkedText text={text} />;
  // ViewMoreText measures only once, so a recycled row, a rotation or a new text size needs a new instance.
  return (
    <MeasuredText
      key={`${width}/${fontScale}/${text}`}
      text={text}
      maxLines={maxLines}
    />
  );
}
