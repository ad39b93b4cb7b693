import type { SocialRule } from '@pressrow/contract/social.type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpiredConnectionBanners } from '@/src/components/connections/expired-connection-banners.component';
import { useConnectionList } from '@/src/components/connections/useConnectionList';
import { Banner } from '@/src/components/ui/banner';
import { useIsWide } from '@/src/libs/theme';

/** On a tablet, the composer beside this pane shows the banners of the other networks. */
const READ_ONLY_NETWORKS = ['instagram', 'youtube'];

/** Shows at most one banner, so that the list keeps its room. */
export function SourceProblemBanner({
  rules,
  onOpenRules,
}: {
  rules: SocialRule[];
  onOpenRules(): void;
}): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const expiredNetworks = (useConnectionList()?.items ?? [])
    .filter(connection => connection.status === 'expired')
    .map(connection => connection.network);
  const failingSources = rules
    .flatMap(rule => rule.sourceStatuses)
    .filter(source => source.error);
  const isOnlyExpiry = failingSources.every(source =>
    expiredNetworks.some(network => network === source.network),
  );

  if (isOnlyExpiry) {
    const networks = expiredNetworks.filter(
      network => !isWide || READ_ONLY_NETWORKS.includes(network),
    );
    return <ExpiredConnectionBanners networks={networks.slice(0, 1)} />;
  }
  return (
    <Banner
      tone="muted"
      icon="exclamation-triangle"
      message={t('social.sourceProblems', {
        count: new Set(failingSources.map(source => source.key)).size,
      })}
      action={{ label: t('social.seeWhy'), onPress: onOpenRules }}
    />
  );
}
