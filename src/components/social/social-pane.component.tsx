import type { SocialItemFilter } from '@pressrow/contract/social.type';
import { SECOND } from '@pressrow/contract/time';
import { useCallback, useState, type ReactNode } from 'react';
import type { PaneProps } from '@/src/types/console.type';
import { AddItemSheet } from './add-item-sheet.component';
import { AutoPostBar } from './auto-post-bar.component';
import { ItemList } from './item-list.component';
import { RulesSheet } from './rules-sheet.component';
import { SourceProblemBanner } from './source-problem-banner.component';
import { StreamToolbar } from './stream-toolbar.component';
import { useSocialStatus } from './useSocialStatus';
import { useReportPaneVisibility } from './useUnseenItems';

const POLL_INTERVAL_MS = 10 * SECOND;
const RULES_POLL_INTERVAL_MS = 2 * SECOND;

export function SocialPane({ isVisible }: PaneProps): ReactNode {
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
  const openRules = useCallback(() => setOpenSheet('rules'), []);
  useReportPaneVisibility(isVisible);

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
        onFilterChange={setFilter}
        onOpenRules={openRules}
      />
      {/* These come and go by themselves, so they are below the list, where they do not move its rows. */}
      <SourceProblemBanner
        rules={status?.rules ?? []}
        onOpenRules={openRules}
      />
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
