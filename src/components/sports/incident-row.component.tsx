import { asChange } from '@pressrow/contract/live-list';
import type { Incident } from '@pressrow/contract/sports.type';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/src/components/ui/badge';
import { Button } from '@/src/components/ui/button';
import { Icon } from '@/src/components/ui/icon';
import { Text } from '@/src/components/ui/text';
import { useConsole } from '@/src/providers/console.provider';
import { useNewsroom } from '@/src/providers/newsroom.provider';
import {
  decideIncident,
  type IncidentDecision,
} from '@/src/service/sports.service';
import { useAsyncAction } from '@/src/store/useAsyncAction';
import { IncidentHeader } from './incident-header.component';

interface IncidentRowProps {
  incident: Incident;
  /** Disables Approve and Skip. */
  isLocked: boolean;
}

function DecisionButtons({ incident, isLocked }: IncidentRowProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useNewsroom().session;
  const { event, feed } = useConsole();
  const { isBusy, runAction } = useAsyncAction();
  const [lastDecision, setLastDecision] = useState<IncidentDecision>();

  function sendDecision(decision: IncidentDecision): Promise<void> {
    return runAction(async () => {
      setLastDecision(decision);
      const decidedIncident = await decideIncident(api, incident.id, decision);
      feed.apply([{ type: 'pbp.incident', ...asChange(decidedIncident) }]);
    });
  }

  return (
    <View className="flex-row gap-3">
      <Button
        variant="outline"
        size="small"
        label={t('sports.skip')}
        isBusy={isBusy && lastDecision === 'skip'}
        disabled={isLocked}
        className="grow"
        onPress={() => sendDecision('skip')}
      />
      <Button
        size="small"
        icon="check"
        label={t('sports.approve')}
        isBusy={isBusy && lastDecision === 'approve'}
        disabled={isLocked || event.status !== 'live'}
        className="grow"
        onPress={() => sendDecision('approve')}
      />
    </View>
  );
}

function DecisionResult({ state }: Pick<Incident, 'state'>): ReactNode {
  const { t } = useTranslation();
  const isPublished = state === 'published';
  const tone = isPublished ? 'primary' : 'muted';
  return (
    <View className="flex-row items-center gap-2">
      <Icon
        name={isPublished ? 'check-circle' : 'ban'}
        size={16}
        color={tone}
      />
      <Text variant="strong" tone={tone}>
        {t(`sports.states.${state}`)}
      </Text>
    </View>
  );
}

export const IncidentRow = memo(function IncidentRow({
  incident,
  isLocked,
}: IncidentRowProps): ReactNode {
  const { t } = useTranslation();
  const { id, state, text } = incident;
  return (
    <View
      role="article"
      className="gap-2.5 border-b border-line bg-surface p-4"
    >
      <IncidentHeader incident={incident}>
        {state === 'queued' && (
          <Badge
            tone="warning"
            icon="clock-o"
            label={t('sports.states.queued')}
          />
        )}
      </IncidentHeader>
      <Text tone={state === 'skipped' ? 'muted' : 'ink'}>{text}</Text>
      {state === 'queued' ? (
        // The key resets the busy state when the list recycles this row.
        <DecisionButtons key={id} incident={incident} isLocked={isLocked} />
      ) : (
        <DecisionResult state={state} />
      )}
    </View>
  );
});
