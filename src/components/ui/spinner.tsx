import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useColors, type ColorToken } from '@/src/libs/theme';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ColorToken;
}

export function Spinner({ size, color = 'primary' }: SpinnerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size={size}
      color={useColors()[color]}
    />
  );
}
