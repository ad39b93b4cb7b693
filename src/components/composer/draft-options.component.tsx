import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/src/components/ui/chips';
import { confirmDiscard } from '@/src/components/ui/leave-guard';
import type { DraftEditor } from './useDraft';

interface DraftOptionsProps {
  editor: DraftEditor;
  /** When false, only the flags that are on are shown. */
  isExpanded: boolean;
}

const OPTIONAL_FIELDS = [
  { field: 'headline', icon: 'header' },
  { field: 'quoteBy', icon: 'quote-left' },
] as const;

const FLAGS = [
  { flag: 'pinned', icon: 'thumb-tack' },
  { flag: 'keyMoment', icon: 'star' },
] as const;

export function DraftOptions({
  editor,
  isExpanded,
}: DraftOptionsProps): ReactNode {
  const { t } = useTranslation();
  const { draft, updateDraft } = editor;

  async function toggleField(field: 'headline' | 'quoteBy'): Promise<void> {
    if (draft[field] && !(await confirmDiscard())) return;
    updateDraft({ [field]: draft[field] === null ? '' : null });
  }

  return (
    <View className="flex-row flex-wrap gap-x-2 px-4">
      {isExpanded &&
        OPTIONAL_FIELDS.map(({ field, icon }) => (
          <Chip
            key={field}
            icon={icon}
            label={t(`posts.options.${field}`)}
            isChosen={draft[field] !== null}
            onPress={() => toggleField(field)}
          />
        ))}
      {FLAGS.filter(({ flag }) => isExpanded || draft[flag]).map(
        ({ flag, icon }) => (
          <Chip
            key={flag}
            icon={icon}
            label={t(`posts.options.${flag}`)}
            isChosen={Boolean(draft[flag])}
            onPress={() => updateDraft({ [flag]: !draft[flag] })}
          />
        ),
      )}
    </View>
  );
}
