import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './button';

/** Floats over a list that holds still. Put it after the list, in the same view. */
export function NewPill({
  count,
  label,
  edge = 'top',
  onPress,
}: {
  count: number;
  /** Replaces "3 new". */
  label?: string;
  /** Use `bottom` where the first row must stay readable. */
  edge?: 'top' | 'bottom';
  onPress(): void;
}): ReactNode {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <View
      pointerEvents="box-none"
      className={`absolute inset-x-0 items-center ${edge === 'top' ? 'top-2' : 'bottom-3'}`}
    >
      <Button
        size="small"
        icon="arrow-up"
        label={label ?? t('common.newCount', { count })}
        className="shadow-md"
        onPress={onPress}
      />
    </View>
  );
}
