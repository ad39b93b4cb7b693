import { TEXT_LIMITS } from '@pressrow/contract/limits';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './button';
import { Icon } from './icon';
import { VERBATIM } from './input';
import { TextBox } from './text-box';

const TYPING_PAUSE_MS = 250;

interface SearchFieldProps {
  label: string;
  autoFocus?: boolean;
  /** Gets the trimmed words once typing pauses. */
  onSearch(words: string): void;
}

export function SearchField({
  label,
  autoFocus,
  onSearch,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<string | null>(null);
  const search = useEffectEvent(onSearch);

  useEffect(() => {
    if (typed === null) return;
    const pause = setTimeout(() => search(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [typed]);

  return (
    <View className="flex-row items-center rounded-full bg-sunken pl-4">
      <Icon name="search" size={16} />
      <TextBox
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoFocus={autoFocus}
        enterKeyHint="search"
        maxLength={TEXT_LIMITS.search}
        value={typed ?? ''}
        className="min-h-[44px] flex-1 px-3"
        onChangeText={setTyped}
        {...VERBATIM}
      />
      {Boolean(typed) && (
        <IconButton
          icon="times-circle"
          label={t('common.clearSearch')}
          onPress={() => setTyped('')}
        />
      )}
    </View>
  );
}
