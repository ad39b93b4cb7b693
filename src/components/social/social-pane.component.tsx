import type { SocialItemFilter } from '@pressrow/contract/social.type';
import { SECOND } from '@pressrow/contract/time';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpiredConnectionBanners } from '@/src/components/connections/expired-connection-banners.component';
import { Banner } from '@/src/components/ui/banner';
import { useIsWide } from '@/src/libs/theme';
import { useConnections } from '@/src/store/useConnections';
import type { PaneProps } from '@/src/types/console.type';
import { AddItemSheet } from './add-item-sheet.component';
import { AutoPostBar } from './auto-post-bar.component';
import { ItemList } from './item-list.component';
import { RulesSheet } from './rules-sheet.component';
import { StreamToolbar } from './stream-toolbar.component';
import { useSocialStatus } from './useSocialStatus';
import { useReportPaneVisibility } from './useUnseenItems';

/** On a tablet, the composer beside this pane shows the banners of the other networks. */
const READ_ONLY_NETWORKS = ['instagram', 'youtube'] as const;
const POLL_INTERVAL_MS = 10 * SECOND;
const RULES_POLL_INTERVAL_MS = 2 * SECOND;

export function SocialPane({ isVisible }: PaneProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [filter, setFilter] = useState<SocialItemFilter>({ state: 'new' });
  const [openSheet, setOpenSheet] = useState<'rules' | 'link' | null>(null);
  const {
    data: status,
    failure,
    reload,
  } = useSocialStatus(
    isVisible,
    openSheet === 'rules' ? RULES_POLL_INTERVAL_MS : POLL_INTERVAL_MS,
  );
  const connections = useConnections(state => state.list)?.items ?? [];
  const openRules = useCallback(() => setOpenSheet('rules'), []);
  useReportPaneVisibility(isVisible);

  // An expired connection has a banner of its own.
  const expiredNetworks: string[] = connections
    .filter(connection => connection.status === 'expired')
    .map(({ network }) => network);
  const failingSources = status?.rules
    .flatMap(rule => rule.sourceStatuses)
    .filter(
      ({ error, network }) => error && !expiredNetworks.includes(network),
    );
  const failingCount = new Set(failingSources?.map(({ key }) => key)).size;

  return (
    <>
      <StreamToolbar
        filter={filter}
        onChange={setFilter}
        onAddLink={() => setOpenSheet('link')}
        onOpenRules={openRules}
      />
      <ItemList
        key={`${filter.state} ${filter.network}`}
        filter={filter}
        hasRules={status?.rules.length !== 0}
        onOpenRules={openRules}
      />
      {/* These come and go by themselves, so they are below the list, where they do not move its rows. */}
      <ExpiredConnectionBanners
        networks={isWide ? READ_ONLY_NETWORKS : undefined}
      />
      {failingCount > 0 && (
        <Banner
          tone="muted"
          icon="exclamation-triangle"
          message={t('social.sourceProblems', { count: failingCount })}
          action={{ label: t('social.seeWhy'), onPress: openRules }}
        />
      )}
      {status?.rules.some(rule => rule.autoPost) && (
        <AutoPostBar
          nextAutoPost={status.nextAutoPost}
          receivedAt={status.receivedAt}
          onChange={reload}
        />
      )}
      {openSheet === 'link' && (
        <AddItemSheet onClosed={() => setOpenSheet(null)} />
      )}
      {openSheet === 'rules' && (
        <RulesSheet
          status={status}
          failure={failure}
          reload={reload}
          onClosed={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
