import type {
  RulePreview,
  SocialRule,
  SocialStatus,
} from '@pressrow/contract/social.type';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnectionList } from '@/src/components/connections/useConnectionList';
import { Banner } from '@/src/components/ui/banner';
import { Button } from '@/src/components/ui/button';
import { ProgressBar } from '@/src/components/ui/progress-bar';
import { ScrollBody } from '@/src/components/ui/screen';
import { failureText } from '@/src/libs/i18n';
import { useMay } from '@/src/providers/newsroom.provider';
import { useAsyncAction } from '@/src/store/useAsyncAction';
import { RuleSummary } from './rule-summary.component';
import { useSocialService } from './useSocialService';

export type RulesView =
  | { name: 'list' | 'new' | 'settings' }
  | { name: 'edit'; rule: SocialRule }
  | { name: 'review'; rule: SocialRule; preview: RulePreview };

interface RuleListProps {
  status: SocialStatus;
  reload(): Promise<void>;
  onOpenView(view: RulesView): void;
  onOpenConnections(): void;
}

/** Returns whether this user could fix a source of `rules` by connecting its network. */
function useCanConnectSource(rules: SocialRule[]): boolean {
  const mayManage = useMay('connections.manage');
  const connections = useConnectionList();
  if (!mayManage || !connections) return false;
  const followedNetworks = rules
    .flatMap(rule => rule.sourceStatuses)
    .map(source => source.network);
  const connectedNetworks = connections.items
    .filter(({ status }) => status !== 'expired')
    .map(({ network }) => network);
  return connections.configuredNetworks.some(
    network =>
      followedNetworks.includes(network) &&
      !connectedNetworks.includes(network),
  );
}

export function RuleList({
  status: { rules, readCount, readBudget },
  reload,
  onOpenView,
  onOpenConnections,
}: RuleListProps): ReactNode {
  const { t } = useTranslation();
  const service = useSocialService();
  const canConnectSource = useCanConnectSource(rules);
  const [failure, setFailure] = useState<unknown>(null);
  const { runAction } = useAsyncAction(setFailure);

  /** Switching off takes effect at once. Switching on opens the review first. */
  async function switchAutoPost(
    rule: SocialRule,
    autoPost: boolean,
  ): Promise<void> {
    const { id, keywords, sources, sourcesOnly } = rule;
    setFailure(null);
    if (autoPost) {
      const preview = await service.previewRule({
        keywords,
        sources,
        sourcesOnly,
        autoPost,
      });
      onOpenView({ name: 'review', rule, preview });
    } else {
      await service.saveRule(id, { autoPost });
      await reload();
    }
  }

  return (
    <ScrollBody
      footer={
        <>
          {Boolean(failure) && (
            <Banner tone="danger" message={failureText(failure)} isInset />
          )}
          <Button
            icon="plus"
            label={t('social.rules.new')}
            onPress={() => onOpenView({ name: 'new' })}
          />
        </>
      }
    >
      {canConnectSource && (
        <Button
          variant="soft"
          size="small"
          icon="plug"
          label={t('social.rules.openConnections')}
          onPress={onOpenConnections}
        />
      )}
      {rules.map(rule => (
        <RuleSummary
          key={rule.id}
          rule={rule}
          onEdit={() => onOpenView({ name: 'edit', rule })}
          onAutoPostChange={autoPost =>
            runAction(() => switchAutoPost(rule, autoPost))
          }
        />
      ))}
      <ProgressBar
        label={t('social.settings.budgetUsed', { readCount, readBudget })}
        percent={
          readCount >= readBudget
            ? 100
            : Math.round((100 * readCount) / readBudget)
        }
      />
      <Button
        variant="outline"
        size="small"
        label={t('social.settings.title')}
        onPress={() => onOpenView({ name: 'settings' })}
      />
    </ScrollBody>
  );
}
