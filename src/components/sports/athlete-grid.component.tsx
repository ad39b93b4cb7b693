import type { Athlete } from '@pressrow/contract/sports.type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/src/components/ui/avatar';
import { Text } from '@/src/components/ui/text';

export function AthleteGrid({ athletes }: { athletes: Athlete[] }): ReactNode {
  const { t } = useTranslation();
  if (athletes.length === 0) {
    return (
      <Text variant="secondary" className="px-4 py-2">
        {t('calendar.noAthletes')}
      </Text>
    );
  }
  return (
    <View role="list" className="flex-row flex-wrap px-2">
      {athletes.map(athlete => (
        <View
          key={athlete.id}
          role="listitem"
          className="w-1/3 items-center gap-1 p-2"
        >
          <Avatar name={athlete.name} uri={athlete.headshotUrl} />
          <Text
            variant="label"
            tone="ink"
            numberOfLines={2}
            className="max-w-full text-center"
          >
            {athlete.name}
          </Text>
        </View>
      ))}
    </View>
  );
}
