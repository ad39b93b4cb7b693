import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useColors } from '@/src/libs/theme';
import { Text } from './text';

export function ProgressBar({
  label,
  percent,
}: {
  label: string;
  percent: number;
}): ReactNode {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-1"
    >
      <Text variant="label">{label}</Text>
      <Bar
        progress={percent / 100}
        width={null}
        borderWidth={0}
        color={colors.primary}
        unfilledColor={colors.line}
      />
    </View>
  );
}
