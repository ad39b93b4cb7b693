import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Chip } from '@/src/components/ui/chips';
import { confirmDiscard } from '@/src/components/ui/leave-guard';
import type { DraftEditor } from './useDraft';

interface DraftOptionsProps {
  editor: DraftEditor;
  /** When false, only the flags that are on are shown. */
  isExpanded: boolean;
}

const OPTIONAL_FIELDS = ['headline', 'quoteBy'] as const;
const FLAGS = ['pinned', 'keyMoment'] as const;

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
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2 px-4"
    >
      {isExpanded &&
        OPTIONAL_FIELDS.map(field => (
          <Chip
            key={field}
            label={t(`posts.options.${field}`)}
            isChosen={draft[field] !== null}
            onPress={() => toggleField(field)}
          />
        ))}
      {FLAGS.filter(flag => isExpanded || draft[flag]).map(flag => (
        <Chip
          key={flag}
          label={t(`posts.options.${flag}`)}
          isChosen={Boolean(draft[flag])}
          onPress={() => updateDraft({ [flag]: !draft[flag] })}
        />
      ))}
    </ScrollView>
  );
}
