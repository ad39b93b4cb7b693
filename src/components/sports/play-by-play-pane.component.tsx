import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EventStatusBanner } from '@/src/components/console/event-status-banner.component';
import { Banner } from '@/src/components/ui/banner';
import { Button } from '@/src/components/ui/button';
import { ChoiceChips } from '@/src/components/ui/chips';
import { EmptyState } from '@/src/components/ui/states';
import { Text } from '@/src/components/ui/text';
import { useIsWide } from '@/src/libs/theme';
import { useConsole, useLiveList } from '@/src/providers/console.provider';
import { useMay } from '@/src/providers/newsroom.provider';
import {
  ALL_INCIDENTS_SOURCE,
  createReviewSource,
} from '@/src/service/sports.service';
import type { Navigation } from '@/src/types/route.type';
import type { Action } from '@/src/types/ui.type';
import { IncidentList } from './incident-list.component';

export function PlayByPlayPane(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { event } = useConsole();
  const mayManage = useMay('events.manage');
  const isWide = useIsWide();
  const [isReviewing, setIsReviewing] = useState(false);
  const list = useLiveList(
    useMemo(
      () => (isReviewing ? createReviewSource() : ALL_INCIDENTS_SOURCE),
      [isReviewing],
    ),
  );
  const hasMatch = event.matchId !== null;
  const isFollowing = hasMatch && event.pbpMode !== 'off';
  const hasIncidents = isReviewing || list.items?.length !== 0;

  function createEditAction(label: string): Action | undefined {
    if (!mayManage) return undefined;
    return {
      label,
      onPress: () => navigation.navigate('EventForm', { eventId: event.id }),
    };
  }

  if (!hasMatch && !hasIncidents) {
    return (
      <EmptyState
        icon="futbol-o"
        title={t('sports.noMatch')}
        hint={t('sports.noMatchHint')}
        action={createEditAction(t('sports.linkMatch'))}
      />
    );
  }

  const modeLabel = t(`sports.modes.${event.pbpMode}`);
  const modeAction = createEditAction(modeLabel);
  const emptyState = isReviewing ? (
    <EmptyState
      icon="check"
      title={t('sports.emptyQueue')}
      action={{
        label: t('sports.showAll'),
        onPress: () => setIsReviewing(false),
      }}
    />
  ) : (
    <EmptyState
      icon="futbol-o"
      title={t('sports.empty')}
      hint={t(`sports.emptyHints.${event.pbpMode}`)}
    />
  );
  return (
    <>
      {/* On a wide screen the Posts pane shows it. */}
      {!isWide && <EventStatusBanner />}
      {!isFollowing && (
        <Banner
          tone="warning"
          message={t(hasMatch ? 'sports.off' : 'sports.noMatch')}
          action={createEditAction(t('sports.changeMode'))}
        />
      )}
      <View className="flex-row items-center border-b border-line py-1">
        <View className="flex-1">
          <ChoiceChips
            isStrip
            label={t('sports.filter')}
            options={[
              { value: false, label: t('sports.all') },
              { value: true, label: t('sports.toReview') },
            ]}
            value={isReviewing}
            onChange={setIsReviewing}
          />
        </View>
        {isFollowing &&
          (modeAction ? (
            <Button
              variant="ghost"
              size="small"
              icon="sliders"
              {...modeAction}
            />
          ) : (
            <Text variant="secondary" className="px-4">
              {modeLabel}
            </Text>
          ))}
      </View>
      <IncidentList key={String(isReviewing)} list={list} empty={emptyState} />
    </>
  );
}
